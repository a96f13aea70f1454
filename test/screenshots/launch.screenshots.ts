import { test } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, openTab } from '@test/browser/openPreview';

test('data from a newer version', async ({ page }) => {
  await openPreview(page, ['newer-format']);
  await page.getByText('Update Sinew to continue').waitFor();
  await captureScreen(page, 'launch', 'newer-format', { narrow: true });
});

test('damaged record', async ({ page }) => {
  await openPreview(page, ['demo', 'damaged-record']);
  await page.getByText('Some data couldn’t be read').waitFor();
  await captureScreen(page, 'launch', 'damaged-record', { narrow: true });
});

test('repaired store', async ({ page }) => {
  await openPreview(page, ['demo', 'no-map-hint', 'emptied-store']);
  await page.getByText('Your data was repaired').waitFor();
  await captureScreen(page, 'launch', 'repaired', { narrow: true });
});

test('unexpected error', async ({ page }) => {
  await openPreview(page, ['demo']);
  await page.getByText('Muscle map').waitFor();
  await page.evaluate(() => {
    globalThis.fakeServices.keyValueStore.getString = key => {
      throw new Error(`Simulated failure to read key "${key}"`);
    };
  });
  await openTab(page, 'Progress');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'launch', 'unexpected-error', { narrow: true });
});
