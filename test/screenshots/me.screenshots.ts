import { test, type Page } from '@playwright/test';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, openTab, pressButton } from '@test/browser/openPreview';

async function openMe(page: Page, scenarios: string[] = []) {
  await openPreview(page, scenarios);
  await openTab(page, 'Me');
}

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

test('first use', async ({ page }) => {
  await openMe(page);
  await captureScreen(page, 'me', 'empty', { narrow: true });
  await pressButton(page, /^Sleep/);
  await captureScreen(page, 'health-samples', 'empty');
  await pressButton(page, 'Add sleep');
  await fillField(page, 'Hours asleep', '7.5');
  await captureScreen(page, 'sample-editor', 'sleep');
  await pressButton(page, 'Close');
  await captureScreen(page, 'sample-editor', 'discard');
});

test('samples', async ({ page }) => {
  await openMe(page, ['health-samples', 'knee-injury']);
  await captureScreen(page, 'me', 'filled', { narrow: true });
  await pressButton(page, /Resting HR/);
  await captureScreen(page, 'health-samples', 'imported', { narrow: true });
  await pressButton(page, /^Today/);
  await captureScreen(page, 'sample-editor', 'imported');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'lb' }).click();
  await pressButton(page, 'Add bodyweight');
  await fillField(page, 'Weight', '9000');
  await captureScreen(page, 'sample-editor', 'invalid');
  await fillField(page, 'Weight', '1100.25');
  await pressButton(page, 'Save');
  await captureScreen(page, 'me', 'large-numbers', { narrow: true });
  await pressButton(page, /^Bodyweight/);
  await captureScreen(page, 'health-samples', 'bodyweight');
});

test('injuries and units', async ({ page }) => {
  await openMe(page, ['knee-injury']);
  await pressButton(page, /^Left knee/);
  await captureScreen(page, 'injury-editor', 'filled', { narrow: true });
  await pressButton(page, 'Close');
  await pressButton(page, 'Resolve Left knee');
  await pressButton(page, 'Show resolved (1)');
  await captureScreen(page, 'me', 'resolved-injury');
  await pressButton(page, 'Units');
  await captureScreen(page, 'me', 'unit-picker');
});

test('health import', async ({ page }) => {
  await openMe(page);
  const states = {
    denied: { grantedMetrics: [] },
    unavailable: { availability: 'unavailable' },
    partial: { availability: 'available', grantedMetrics: ['bodyweight', 'restingHr'] },
  };
  for (const [state, overrides] of Object.entries(states)) {
    await page.evaluate(
      values => void Object.assign(globalThis.fakeServices.healthSource, values),
      overrides,
    );
    await page.getByRole('switch', { name: /Import health data/ }).click();
    await page.getByRole('switch', { name: 'Share anonymous usage' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'me', `health-${state}`);
  }
});

test('volume targets and privacy', async ({ page }) => {
  await openMe(page);
  await pressButton(page, /^Weekly volume targets/);
  await pressButton(page, /^Chest/);
  await fillField(page, 'Minimum sets', '24');
  await captureScreen(page, 'volume-targets', 'invalid', { narrow: true });
  await fillField(page, 'Minimum sets', '14');
  await pressButton(page, 'Save');
  await captureScreen(page, 'volume-targets', 'custom', { narrow: true });
  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy and licences');
  await captureScreen(page, 'privacy', 'top');
  await page.getByText('Licence texts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy', 'licences');
  await pressButton(page, /^Licence texts/);
  await pressButton(page, /^@expo-google-fonts/);
  await captureScreen(page, 'licences', 'expanded', { narrow: true });
});
