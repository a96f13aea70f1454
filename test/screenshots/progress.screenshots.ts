import { test } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';

test('empty progress', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress', 'empty');
  await pressButton(page, 'Records');
  await captureScreen(page, 'records', 'empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Body and health');
  await captureScreen(page, 'health-trends', 'empty');
  await pressButton(page, 'Back');
  await page.getByText('How this is calculated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress', 'weak-points-locked');
  await pressButton(page, /^How this is calculated/);
  await captureScreen(page, 'calculations', 'default');
});

test('charts and weak points', async ({ page }) => {
  await openPreview(page, ['demo']);
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress', 'filled', { narrow: true });
  await pressButton(page, 'Time range, 3 months');
  await page.getByRole('radio', { name: 'All time' }).click();
  await page.getByRole('radio', { name: 'Volume' }).last().click();
  await page.getByRole('slider').click({ position: { x: 120, y: 60 } });
  await captureScreen(page, 'progress', 'touched');
  await page.getByText('How this is calculated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress', 'weak-points');
  await pressButton(page, /^Exercise,/);
  await captureScreen(page, 'progress', 'exercise-picker');
});

test('volume, health and records', async ({ page }) => {
  await openPreview(page, ['demo']);
  await openTab(page, 'Progress');
  await pressButton(page, 'All 18');
  await captureScreen(page, 'weekly-volume', 'filled', { narrow: true });
  await pressButton(page, 'Back');
  await pressButton(page, 'Body and health');
  await captureScreen(page, 'health-trends', 'filled');
  await pressButton(page, 'Back');
  await pressButton(page, 'Records');
  await captureScreen(page, 'records', 'filled');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'records', 'no-match');
});

test('one point with large numbers', async ({ page }) => {
  await openPreview(page, ['unusual-workouts']);
  await openTab(page, 'Progress');
  await pressButton(page, 'Records');
  await page.getByRole('searchbox').fill('leg press');
  await pressButton(page, /^Leg press/);
  await captureScreen(page, 'exercise-progress', 'one-point', { narrow: true });
});
