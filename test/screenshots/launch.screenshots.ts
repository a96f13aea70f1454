import { test } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview } from '@test/browser/openPreview';

test('data from a newer version', async ({ page }) => {
  await openPreview(page, ['newer-format']);
  await page.getByText('Update Sinew to continue').waitFor();
  await captureScreen(page, 'launch', 'newer-format', { narrow: true });
});

test('damaged record', async ({ page }) => {
  await openPreview(page, ['demo', 'damaged-record']);
  await page.getByText('Some data couldn’t be read').waitFor();
  await captureScreen(page, 'launch', 'damaged-record');
});
