import { test, type Page } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';

async function openRunner(page: Page, scenarios: string[]) {
  await openPreview(page, scenarios);
  await pressButton(page, 'Resume');
}

async function chooseExerciseAction(page: Page, exerciseName: string, action: string) {
  await pressButton(page, `${exerciseName} options`);
  await pressButton(page, action);
}

test('a workout in progress', async ({ page }) => {
  await openPreview(page, ['demo', 'active-workout']);
  await page.getByText('Resume your workout?').waitFor();
  await captureScreen(page, 'runner', 'resume-prompt');
  await pressButton(page, 'Resume');
  await captureScreen(page, 'runner', 'resting', { narrow: true });

  await page.getByLabel('Bench press set 2 weight').fill('112.5');
  await pressButton(page, 'Log set');
  await page.getByLabel('Bench press set 4 weight').fill('9000');
  await captureScreen(page, 'runner', 'record-and-invalid');
  await pressButton(page, 'Open Pull-up');
  await captureScreen(page, 'runner', 'collapsed-invalid');

  await pressButton(page, 'Minimise workout');
  await captureScreen(page, 'runner', 'docked-bar', { narrow: true });
  await openTab(page, 'Train');
  await pressButton(page, /empty workout/i);
  await captureScreen(page, 'runner', 'conflict', { narrow: true });
});

test('menus and tools', async ({ page }) => {
  await openRunner(page, ['demo', 'active-workout']);
  await pressButton(page, 'Bench press set 3 options');
  await page.getByRole('radio', { name: '8.5' }).click();
  await captureScreen(page, 'runner', 'set-menu', { narrow: true });
  await pressButton(page, 'Done');
  await pressButton(page, 'Bench press options');
  await captureScreen(page, 'runner', 'exercise-menu');
  await pressButton(page, 'Rest, unit and pinned note');
  await captureScreen(page, 'runner', 'exercise-settings', { narrow: true });
  await pressButton(page, 'Done');
  await chooseExerciseAction(page, 'Bench press', 'Plate calculator');
  await page.getByLabel('Target weight').fill('143');
  await captureScreen(page, 'runner', 'plates', { narrow: true });
  await pressButton(page, 'Use 142.5 kg');
  await chooseExerciseAction(page, 'Bench press', 'Add warm-up sets');
  await pressButton(page, 'Log set');
  await pressButton(page, 'Log set');
  await captureScreen(page, 'runner', 'many-sets');
  await pressButton(page, 'Workout options');
  await pressButton(page, 'Rest alerts');
  await captureScreen(page, 'runner', 'rest-alerts');
  await pressButton(page, 'Done');
  await pressButton(page, 'Finish');
  await captureScreen(page, 'runner', 'finish');
});

test('a first workout with long names', async ({ page }) => {
  await openRunner(page, ['knee-injury', 'long-workout']);
  await captureScreen(page, 'runner', 'first-time-superset', { narrow: true });
  await page.getByLabel(/set 1 weight/).fill('2204.55');
  await captureScreen(page, 'runner', 'large-weight', { narrow: true });
  await pressButton(page, 'Open Plank');
  await pressButton(page, 'Start countdown');
  await captureScreen(page, 'runner', 'timed-set');
  await page.evaluate('fakeServices.keyValueStore.failWritesAfter(0)');
  await pressButton(page, 'Stop and log the time held');
  await captureScreen(page, 'runner', 'save-error', { narrow: true });
});

test('an empty workout', async ({ page }) => {
  await openRunner(page, ['empty-workout']);
  await captureScreen(page, 'runner', 'empty');
});

test('a workout left open', async ({ page }) => {
  await openPreview(page, ['demo', 'idle-workout']);
  await page.getByText('Resume your workout?').waitFor();
  await captureScreen(page, 'runner', 'resume-idle', { narrow: true });
});
