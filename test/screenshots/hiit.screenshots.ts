import { test, type Page } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';

async function openCircuits(page: Page, scenarios: string[] = []) {
  await openPreview(page, scenarios);
  await openTab(page, 'Train');
  await pressButton(page, 'HIIT circuits');
}

async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function advanceClock(page: Page, durationMs: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs);
  await page.waitForTimeout(1000);
}

test('editing circuits', async ({ page }) => {
  await openCircuits(page, ['knee-injury']);
  await pressButton(page, /Tabata/);
  await captureScreen(page, 'hiit-editor', 'template', { narrow: true });
  await fillField(page, 'Work', '301');
  await captureScreen(page, 'hiit-editor', 'invalid');
  await fillField(page, 'Name', 'Saturday morning garage conditioning, the long version');
  await fillField(page, 'Work', '300');
  await fillField(page, 'Rounds', '2');
  await page.getByRole('button', { name: 'Add exercise' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hiit-editor', 'warnings');
  await pressButton(page, 'Save a copy');
  await captureScreen(page, 'hiit-circuits', 'list', { narrow: true });
  await pressButton(page, 'New circuit');
  await captureScreen(page, 'hiit-editor', 'new');
});

test('running a circuit', async ({ page }) => {
  await openCircuits(page);
  await pressButton(page, /Kettlebell power/);
  await pressButton(page, 'Start');
  await advanceClock(page, 245_000);
  await captureScreen(page, 'hiit-clock', 'work', { narrow: true });
  await pressButton(page, 'Skip');
  await captureScreen(page, 'hiit-clock', 'rest');
  await pressButton(page, 'End');
  await captureScreen(page, 'hiit-clock', 'end-prompt');
  await page.evaluate(() => globalThis.fakeServices.keyValueStore.failWritesAfter(0));
  await pressButton(page, 'End circuit');
  await captureScreen(page, 'hiit-clock', 'save-failed', { narrow: true });
  await page.evaluate(() => globalThis.fakeServices.keyValueStore.allowWrites());
  await pressButton(page, 'Try again');
  await captureScreen(page, 'summary', 'hiit');
});

test('the longest circuit, paused', async ({ page }) => {
  await openCircuits(page, ['knee-injury']);
  await pressButton(page, /Dumbbell conditioning/);
  await fillField(page, 'Work', '300');
  await fillField(page, 'Rounds', '20');
  await pressButton(page, 'Start');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'hiit-clock', 'paused', { narrow: true });
});
