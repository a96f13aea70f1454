import { test, type Page } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, pressButton } from '@test/browser/openPreview';

async function openLibrary(page: Page, scenarios: string[]) {
  await openPreview(page, scenarios);
  await pressButton(page, 'Search exercises');
}

async function searchExercises(page: Page, query: string) {
  await page.getByRole('searchbox').last().fill(query);
}

test('Library', async ({ page }) => {
  await openLibrary(page, ['knee-injury', 'custom-exercises']);
  await captureScreen(page, 'library', 'all', { narrow: true });
  await pressButton(page, 'Muscle');
  await captureScreen(page, 'library', 'muscle-options');
  await page.getByRole('radio', { name: 'Quads' }).click();
  await searchExercises(page, 'squat');
  await captureScreen(page, 'library', 'filtered');
  await searchExercises(page, 'zercher');
  await captureScreen(page, 'library', 'no-match', { narrow: true });
  await pressButton(page, 'Archived exercises');
  await captureScreen(page, 'library', 'archived');
});

test('Exercise detail and history', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openLibrary(page, ['demo', 'knee-injury']);
  await searchExercises(page, 'back squat');
  await pressButton(page, /^Back squat/);
  await captureScreen(page, 'exercise-detail', 'caution', { narrow: true });
  await pressButton(page, 'Show end position');
  await page.getByRole('radio', { name: 'Mistakes' }).click();
  await captureScreen(page, 'exercise-detail', 'mistakes');
  await pressButton(page, 'View history');
  await captureScreen(page, 'exercise-history', 'filled', { narrow: true });
});

test('custom exercise', async ({ page }) => {
  await openLibrary(page, ['custom-exercises']);
  await searchExercises(page, 'belt window');
  await pressButton(page, /^Belt squat on/);
  await captureScreen(page, 'exercise-detail', 'custom', { narrow: true });
  await pressButton(page, 'View history');
  await captureScreen(page, 'exercise-history', 'empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Options for/);
  await captureScreen(page, 'custom-exercise', 'menu');
  await pressButton(page, 'Edit exercise');
  await page.getByLabel('Name', { exact: true }).fill('Back squat');
  await captureScreen(page, 'custom-exercise', 'duplicate-name', { narrow: true });
  await page.getByLabel('Steps (optional)').scrollIntoViewIfNeeded();
  await captureScreen(page, 'custom-exercise', 'optional-fields');
});

test('merging an imported exercise', async ({ page }) => {
  await openLibrary(page, ['custom-exercises']);
  await searchExercises(page, 'competition grip');
  await pressButton(page, /^Bench \(competition/);
  await captureScreen(page, 'exercise-detail', 'imported');
  await pressButton(page, 'Merge into…');
  await searchExercises(page, 'bench');
  await pressButton(page, /^Bench press/);
  await captureScreen(page, 'custom-exercise', 'merge');
});

test('pickers', async ({ page }) => {
  await openLibrary(page, ['demo', 'knee-injury', 'custom-exercises']);
  await searchExercises(page, 'back squat');
  await pressButton(page, /^Back squat/);
  await pressButton(page, 'Add to current workout');
  await pressButton(page, 'Swap Back squat');
  await captureScreen(page, 'exercise-swap', 'alternatives');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add exercise');
  await page.getByRole('checkbox', { name: / · / }).nth(1).click();
  await page.getByRole('checkbox', { name: / · / }).nth(3).click();
  await captureScreen(page, 'exercise-picker', 'recent', { narrow: true });
  await searchExercises(page, 'belt');
  await captureScreen(page, 'exercise-picker', 'custom', { narrow: true });
});
