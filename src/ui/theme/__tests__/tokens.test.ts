import { darkColors, lightColors } from '../tokens';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_SURFACES = ['background', 'surface', 'surfaceSubtle'];
const INVERSE_SURFACES = ['surfaceInverse', 'surfaceInverseInset'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [...PAGE_SURFACES, 'surfaceInset', 'segmentSelected', 'accentSubtle', 'errorSubtle'],
  textSecondary: [...PAGE_SURFACES, 'surfaceInset', 'accentSubtle'],
  accentText: [...PAGE_SURFACES, 'accentSubtle'],
  error: [...PAGE_SURFACES, 'errorSubtle', 'accentSubtle'],
  readinessHighText: PAGE_SURFACES,
  readinessMediumText: PAGE_SURFACES,
  readinessLowText: PAGE_SURFACES,
  textInverse: INVERSE_SURFACES,
  textInverseSecondary: INVERSE_SURFACES,
  accentOnInverse: INVERSE_SURFACES,
  textOnAccent: ['accent'],
  textOnControlSelected: ['controlSelected'],
};
const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map(background => [text, background]),
);

test('the contrast formula gives the reference ratio of #767676 on white', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_scheme, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
