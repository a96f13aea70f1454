// Renders assets/identity/mark.svg to the icon and splash images that app.config.ts names.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { darkColors, lightColors } from '@/ui/theme/tokens';
import playwrightConfig from '../playwright.config';

type IdentityImage = {
  name: string;
  size: number;
  /** The side of the mark's view box, as a fraction of `size`. */
  markScale: number;
  color: string;
  background?: string;
};

const IDENTITY_DIRECTORY = path.join(__dirname, '../assets/identity');

/** Keeps the mark inside Android's safe circle, which is 66 of the layer's 108 dp wide. */
const ADAPTIVE_SCALE = 0.5;

const IMAGES: IdentityImage[] = [
  {
    name: 'icon',
    size: 1024,
    markScale: 0.76,
    color: darkColors.accent,
    background: lightColors.surfaceInverse,
  },
  { name: 'adaptive-icon', size: 1024, markScale: ADAPTIVE_SCALE, color: darkColors.accent },
  { name: 'monochrome-icon', size: 1024, markScale: ADAPTIVE_SCALE, color: 'white' },
  { name: 'notification-icon', size: 96, markScale: 1, color: 'white' },
  { name: 'splash-light', size: 512, markScale: 1, color: lightColors.accent },
  { name: 'splash-dark', size: 512, markScale: 1, color: darkColors.accent },
];

async function renderImages(): Promise<void> {
  const mark = readFileSync(path.join(IDENTITY_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const { name, size, markScale, color, background = 'none' } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; }
      body { color: ${color}; background: ${background}; }
      svg { width: ${size * markScale}px; }
    </style>${mark}`);
    const outputPath = path.join(IDENTITY_DIRECTORY, `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderImages();
