import type { Page } from '@playwright/test';
import { setSafeAreaInsets } from './openPreview';

const SETTLING_TIME_MS = 350;

async function saveScreenshot(page: Page, name: string, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // The browser reports a media change with its next frame, which a busy machine delays.
  await page.evaluate('new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)))');
  await page.waitForTimeout(SETTLING_TIME_MS);
  await page.screenshot({ path: `.artifacts/screenshots/${name}--${colorScheme}.png` });
}

/** Saves the page in both themes. With `narrow`, also on a phone 320 pt wide. */
export async function captureScreen(
  page: Page,
  screen: string,
  state: string,
  { narrow = false } = {},
) {
  await saveScreenshot(page, `${screen}--${state}`, 'dark');
  await saveScreenshot(page, `${screen}--${state}`, 'light');
  if (narrow) {
    await setSafeAreaInsets(page, { top: 20, bottom: 0 });
    await page.setViewportSize({ width: 320, height: 568 });
    await captureScreen(page, screen, `${state}-320`);
    await setSafeAreaInsets(page, { top: 47, bottom: 34 });
    await page.setViewportSize({ width: 390, height: 844 });
  }
}
