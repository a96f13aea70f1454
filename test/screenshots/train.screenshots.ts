import { test, type Page } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';

async function openTrainTab(page: Page, scenarios: string[] = []) {
  await openPreview(page, scenarios);
  await openTab(page, 'Train');
}

async function toggleEquipment(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

test('first session', async ({ page }) => {
  await openTrainTab(page);
  await captureScreen(page, 'train', 'empty', { narrow: true });
  await pressButton(page, 'Session builder');
  await captureScreen(page, 'session-builder', 'default', { narrow: true });
  await page.getByTestId('time-ruler').click({ position: { x: 312, y: 15 } });
  await page.getByRole('radio', { name: /^Push/ }).click();
  await pressButton(page, 'Generate');
  await captureScreen(page, 'generated-session', 'shorter', { narrow: true });
});

test('no match', async ({ page }) => {
  await openTrainTab(page);
  await pressButton(page, 'Session builder');
  await pressButton(page, 'A specific muscle');
  await captureScreen(page, 'session-builder', 'muscles');
  await page.getByRole('radio', { name: /^Neck/ }).click();
  await toggleEquipment(page, ['Bodyweight', 'Dumbbell', 'Barbell', 'Machine', 'Cable', 'Band']);
  await pressButton(page, 'Generate');
  await captureScreen(page, 'session-builder', 'no-match', { narrow: true });
});

test('session with history and an injury', async ({ page }) => {
  await openTrainTab(page, ['demo', 'routines', 'knee-injury']);
  await captureScreen(page, 'train', 'filled');
  await pressButton(page, 'Session builder');
  await page.getByRole('radio', { name: /^Upper/ }).click();
  await toggleEquipment(page, ['Machine', 'Cable', 'Kettlebell']);
  await captureScreen(page, 'session-builder', 'injury');
  await pressButton(page, 'Generate');
  await captureScreen(page, 'generated-session', 'filled');
  await page
    .getByRole('button', { name: /^Edit / })
    .first()
    .click();
  await page.getByLabel('Max reps').fill('2');
  await captureScreen(page, 'generated-session', 'invalid-targets', { narrow: true });
});

test('routines', async ({ page }) => {
  await openTrainTab(page, ['routines', 'knee-injury']);
  await pressButton(page, /^Saturday legs/);
  await captureScreen(page, 'routine', 'cautions', { narrow: true });
  await pressButton(page, 'Back');
  await pressButton(page, 'New routine');
  await captureScreen(page, 'routine', 'empty');
});

test('close my week', async ({ page }) => {
  await openTrainTab(page, ['demo']);
  await pressButton(page, 'Close my week');
  await captureScreen(page, 'close-week', 'filled');
});

test('close my week with every target met', async ({ page }) => {
  await openTrainTab(page, ['demo', 'no-weekly-minimums']);
  await pressButton(page, 'Close my week');
  await captureScreen(page, 'close-week', 'complete');
});
