import fc from 'fast-check';
import { MUSCLES } from '@/content/muscles';
import { getMinMapHeight, layOutMap } from '@/screens/map/calloutLayout';

const TOLERANCE = 0.001;

/** The room for the map on phones from 320 to 430 points wide, at any supported text size. */
const layouts = fc
  .record({
    side: fc.constantFrom('front', 'back'),
    width: fc.integer({ min: 280, max: 390 }),
    extraHeight: fc.integer({ min: 0, max: 340 }),
    fontScale: fc.constantFrom(1, 1.15, 1.3),
  })
  .map(({ side, width, extraHeight, fontScale }) => {
    const height = getMinMapHeight(fontScale) + extraHeight;
    return { height, ...layOutMap(side, { width, height, fontScale }) };
  });

function checkLayouts(check) {
  fc.assert(fc.property(layouts, check), { seed: 1, numRuns: 300 });
}

it.each(['front', 'back'])('has one callout for each muscle of the %s', side => {
  const { callouts } = layOutMap(side, { width: 350, height: 470, fontScale: 1 });

  const expectedIds = Object.values(MUSCLES)
    .filter(muscle => muscle.views.includes(side))
    .map(muscle => muscle.id);
  expect(callouts.map(callout => callout.muscleId).sort()).toEqual(expectedIds.sort());
});

it('never overlaps two callouts', () => {
  checkLayouts(({ callouts }) => {
    for (const column of ['left', 'right']) {
      const rows = callouts.filter(callout => callout.column === column);
      const gaps = rows.slice(1).map((row, index) => row.top - rows[index].top - row.height);
      expect(Math.min(...gaps)).toBeGreaterThan(-TOLERANCE);
    }
  });
});

it('keeps every callout inside the map', () => {
  checkLayouts(({ callouts, height }) => {
    expect(callouts[0].top).toBeGreaterThanOrEqual(0);
    expect(callouts.at(-1).top + callouts.at(-1).height).toBeLessThan(height + TOLERANCE);
  });
});
