import { test } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';

test('empty log and a past workout', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Log');
  await captureScreen(page, 'log', 'empty', { narrow: true });
  await pressButton(page, 'Thursday 21 January');
  await captureScreen(page, 'log', 'empty-day');
  await pressButton(page, 'Add a workout');
  await captureScreen(page, 'workout-editor', 'empty');
});

test('filled log and its calendar', async ({ page }) => {
  await openPreview(page, ['demo']);
  await openTab(page, 'Log');
  await captureScreen(page, 'log', 'filled', { narrow: true });
  await pressButton(page, 'Go to a date');
  await captureScreen(page, 'log', 'calendar', { narrow: true });
  await pressButton(page, 'Tuesday 5 January, trained');
  await captureScreen(page, 'log', 'filtered');
  await pressButton(page, /^Upper A/);
  await captureScreen(page, 'workout-detail', 'filled');
});

test('unusual workouts and the editor', async ({ page }) => {
  await openPreview(page, ['unusual-workouts']);
  await openTab(page, 'Log');
  await captureScreen(page, 'log', 'long-content', { narrow: true });
  await pressButton(page, /^Lunch circuit/);
  await captureScreen(page, 'workout-detail', 'hiit');
  await pressButton(page, 'Back');
  await pressButton(page, /^Imported legs/);
  await captureScreen(page, 'workout-detail', 'no-duration');
  await pressButton(page, 'Back');
  await pressButton(page, /^Saturday heavy/);
  await captureScreen(page, 'workout-detail', 'long-content', { narrow: true });
  await page.getByText('Superset 1').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'workout-detail', 'superset');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'workout-editor', 'filled', { narrow: true });
  await page
    .getByLabel(/set 1 weight$/)
    .first()
    .fill('9000');
  await captureScreen(page, 'workout-editor', 'invalid');
});

test('summary with many records', async ({ page }) => {
  await openPreview(page, ['demo', 'record-workout']);
  await pressButton(page, 'Resume');
  await captureScreen(page, 'runner', 'all-done');
  await page.clock.setSystemTime('2027-01-23T12:15:00Z');
  await pressButton(page, 'Finish workout');
  await page.getByText('Workout done').waitFor();
  await captureScreen(page, 'workout-summary', 'many-records', { narrow: true });
  await pressButton(page, /^Show all \d+ records/);
  await captureScreen(page, 'workout-summary', 'all-records');
});

test('summary with records', async ({ page }) => {
  await openPreview(page, ['demo']);
  await openTab(page, 'Log');
  await pressButton(page, /^Upper B · Sun 17 Jan/);
  await pressButton(page, 'Repeat');
  await page
    .getByLabel(/set 1 weight$/)
    .first()
    .fill('102.5');
  await page
    .getByLabel(/set 1 reps$/)
    .first()
    .fill('9');
  for (const tick of (
    await page
      .getByLabel(/ done$/)
      .and(page.getByRole('checkbox'))
      .all()
  ).slice(0, 3)) {
    await tick.click();
  }
  await page.clock.setSystemTime('2027-01-23T11:35:00Z');
  await pressButton(page, 'Finish');
  await pressButton(page, /^Finish/);
  await page.getByText('Workout done').waitFor();
  await page
    .getByLabel(/^54 min, /)
    .getByText('54', { exact: true })
    .waitFor();
  await captureScreen(page, 'workout-summary', 'records', { narrow: true });
  await pressButton(page, 'Add note');
  await captureScreen(page, 'workout-summary', 'note');
});
