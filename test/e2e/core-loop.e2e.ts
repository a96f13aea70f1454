import { expect, test, type Page } from '@playwright/test';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';

/** Five taps and the typed weight, from a fresh install. */
async function logFirstSet(page: Page) {
  await openPreview(page);
  await pressButton(page, /^Build/);
  await pressButton(page, 'Generate');
  await pressButton(page, 'Start');
  await page.getByLabel(/ set 1 weight$/).click();
  await page.keyboard.type('100');
  await pressButton(page, 'Log set');
}

async function finishWorkout(page: Page) {
  await pressButton(page, 'Finish');
  await pressButton(page, /^Finish/);
  await pressButton(page, 'Done');
}

test('a generated session goes from the Map to the Log', async ({ page }) => {
  await logFirstSet(page);

  await finishWorkout(page);

  await expect(page.getByRole('tab', { name: 'Log', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Full body.*3 records/ })).toBeVisible();
});

test('a logged set lowers readiness on the Map', async ({ page }) => {
  await logFirstSet(page);
  await finishWorkout(page);

  await openTab(page, 'Map');

  await expect(page.getByRole('button', { name: /readiness 9\d/i }).first()).toBeVisible();
});

test('a reload offers to resume the workout with its set', async ({ page }) => {
  await logFirstSet(page);

  await page.reload();

  await expect(page.getByText(/1 of \d+ sets saved/)).toBeVisible();
});
