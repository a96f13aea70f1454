import { test, type Page } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';

async function openTrainTab(page: Page, scenarios: string[]) {
  await openPreview(page, scenarios);
  await openTab(page, 'Train');
}

test('choosing a program', async ({ page }) => {
  await openTrainTab(page, ['knee-injury']);
  await pressButton(page, 'Training programs');
  await captureScreen(page, 'programs', 'list', { narrow: true });
  await pressButton(page, /Full body/);
  await captureScreen(page, 'program-detail', 'caution', { narrow: true });
  await page.getByText('About this program').scrollIntoViewIfNeeded();
  await captureScreen(page, 'program-detail', 'weekly-sets');
});

test('an active program', async ({ page }) => {
  await openTrainTab(page, ['demo', 'program-active']);
  await captureScreen(page, 'train', 'program', { narrow: true });
  await pressButton(page, 'Program options');
  await captureScreen(page, 'train', 'program-options');
  await pressButton(page, 'Cancel');
  await pressButton(page, /Week\s3\sof\s8/);
  await captureScreen(page, 'program-detail', 'active');
});

test('a program that starts later', async ({ page }) => {
  await openTrainTab(page, ['program-upcoming', 'knee-injury']);
  await pressButton(page, 'Training programs');
  await captureScreen(page, 'programs', 'upcoming', { narrow: true });
  await pressButton(page, /Dumbbells at home/);
  await pressButton(page, 'Start program');
  await captureScreen(page, 'program-detail', 'abandon-prompt', { narrow: true });
});

test('completing a program', async ({ page }) => {
  await openTrainTab(page, ['program-last-day', 'knee-injury']);
  await pressButton(page, 'Review');
  await captureScreen(page, 'program-detail', 'last-day');
  await pressButton(page, 'Skip day');
  await pressButton(page, 'Back');
  await captureScreen(page, 'train', 'program-complete');
});
