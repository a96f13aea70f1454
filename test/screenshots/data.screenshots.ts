import { test, type Page } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';
import { readFileSync } from 'node:fs';

const UNTIDY_CSV = [
  readFileSync('test/fixtures/import/strong-comma.csv', 'utf8').trim(),
  ...[
    'Slow Barbell Bench Press,1,80,5,0,0',
    'Slow Barbell Bench Press,2,80,5,0,0',
    'Kneeling Single-Arm Landmine Press With A Pause At The Top,1,20,8,0,0',
    'Running,1,0,0,5,1800',
    ...['8x', 'heavy', 'n/a', '?'].map(weight => `Squat (Barbell),1,${weight},5,0,0`),
  ].map(row => `2026-10-02 18:00:00,Mixed,1h,${row},,,`),
].join('\n');

async function chooseFile(page: Page, buttonName: string, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await chooser
  ).setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('import', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Me');
  await pressButton(page, /^Import workouts/);
  await captureScreen(page, 'import', 'empty', { narrow: true });

  await chooseFile(page, 'Choose a file', 'Date,Exercise,Weight,Reps\n03/02/2026,Squat,100,5');
  await page.getByText('This file can’t be used').waitFor();
  await captureScreen(page, 'import', 'refused');

  await chooseFile(page, 'Choose another file', UNTIDY_CSV);
  await page.getByText('From Strong', { exact: true }).waitFor();
  await captureScreen(page, 'import', 'preview', { narrow: true });
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await pressButton(page, /^Match Slow/);
  await page.mouse.wheel(0, 900);
  await captureScreen(page, 'import', 'matches', { narrow: true });

  await pressButton(page, /^Choose .*Kneeling/);
  await captureScreen(page, 'import', 'match-picker', { narrow: true });
  await pressButton(page, 'Close');

  await page.evaluate(() => globalThis.fakeServices.keyValueStore.failWritesAfter(0));
  await pressButton(page, 'Import 4 workouts');
  await captureScreen(page, 'import', 'failed');
  await page.evaluate(() => globalThis.fakeServices.keyValueStore.allowWrites());

  await pressButton(page, 'Import 4 workouts');
  await page.getByText('Imported from Strong').waitFor();
  await captureScreen(page, 'import', 'report', { narrow: true });

  await pressButton(page, 'Back');
  await pressButton(page, /^Import workouts/);
  await captureScreen(page, 'import', 'past-imports');
  await chooseFile(page, 'Choose a file', UNTIDY_CSV);
  await page.getByText('Nothing new in this file').waitFor();
  await captureScreen(page, 'import', 'nothing-new');
});

/** Delays the timers between the import's slices, so that its progress can be captured. */
function delayImmediateTimers() {
  const { setTimeout } = window;
  Object.assign(window, {
    setTimeout: (callback, delayMs = 1500) => setTimeout(callback, delayMs),
  });
}

test('a long import', async ({ page }) => {
  const rows = Array.from({ length: 900 }, (_, index) => {
    const date = new Date(Date.UTC(2024, 0, 1 + index)).toISOString().slice(0, 10);
    return `${date} 18:00:00,Legs,1h,Squat (Barbell),1,100,5,0,0,,,`;
  });
  await openPreview(page);
  await openTab(page, 'Me');
  await pressButton(page, /^Import workouts/);
  await chooseFile(page, 'Choose a file', [UNTIDY_CSV.split('\n')[0], ...rows].join('\n'));
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await page.evaluate(delayImmediateTimers);
  await pressButton(page, 'Import 900 workouts');
  await captureScreen(page, 'import', 'progress');
});

test('restore and delete', async ({ page }) => {
  await openPreview(page, ['demo']);
  await openTab(page, 'Me');
  await pressButton(page, 'Delete all data');
  await captureScreen(page, 'delete-all', 'empty', { narrow: true });
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'me', 'export-reminder');

  await pressButton(page, 'Restore a backup');
  await captureScreen(page, 'restore', 'empty');
  await chooseFile(
    page,
    'Choose a file',
    readFileSync('test/fixtures/format-1/export.json', 'utf8'),
  );
  await page.getByText('To be added').waitFor();
  await captureScreen(page, 'restore', 'preview', { narrow: true });
});
