import { expect, test } from '@playwright/test';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';

const LONG_PRESS_MS = 600;

test('dragging a handle reorders a routine', async ({ page }) => {
  await openPreview(page, ['routines']);
  await openTab(page, 'Train');
  await pressButton(page, /^Hotel room push/);
  const handles = page.getByRole('button', { name: /^Move / });
  await handles.first().hover();
  const { x, y, width, height } = await handles.nth(1).boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + width / 2, y + height * 0.75, { steps: 12 });
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.up();

  await expect(handles.nth(1)).toHaveAccessibleName('Move Push-up');
});
