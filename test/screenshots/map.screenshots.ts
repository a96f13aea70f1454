import { test, type Route } from '@playwright/test';
import { openBodyViewer } from '@test/browser/bodyViewer';
import { captureScreen } from '@test/browser/captureScreen';
import { openPreview, pressButton, selectOption } from '@test/browser/openPreview';

test('first launch', async ({ page }) => {
  await openPreview(page);
  await page.getByText('18 of 18 muscles ready').waitFor();
  await captureScreen(page, 'map', 'first-launch', { narrow: true });
  await pressButton(page, /^Neck,/);
  await captureScreen(page, 'muscle', 'untrained');
  await selectOption(page, 'Compound');
  await captureScreen(page, 'muscle', 'no-match');
});

test('both sides and both modes', async ({ page }) => {
  await openPreview(page, ['demo', 'no-map-hint']);
  await page.getByText('Most recovered focus').waitFor();
  await captureScreen(page, 'map', 'front', { narrow: true });
  await selectOption(page, 'Back');
  await captureScreen(page, 'map', 'back');
  await selectOption(page, 'Volume');
  await captureScreen(page, 'map', 'volume', { narrow: true });
});

test('injury and short sleep', async ({ page }) => {
  await openPreview(page, ['demo', 'no-map-hint', 'knee-injury', 'short-sleep']);
  await page.getByText('Near an injury').waitFor();
  await captureScreen(page, 'map', 'cautions');
  await pressButton(page, /^Quads,/);
  await captureScreen(page, 'muscle', 'caution', { narrow: true });
  await pressButton(page, /^What lowers readiness/);
  await captureScreen(page, 'muscle', 'fatigue');
});

test('3D body', async ({ page }) => {
  await openPreview(page, ['demo', 'no-map-hint']);
  const { movePointer, dragFigure } = await openBodyViewer(page);
  await captureScreen(page, 'map-3d', 'front');
  await movePointer(0.04, 0.57);
  await page.mouse.down();
  await captureScreen(page, 'map-3d', 'pressed');
  await page.mouse.up();
  await pressButton(page, 'Close');
  await dragFigure(-115);
  await captureScreen(page, 'map-3d', 'side');
  await dragFigure(-145);
  await captureScreen(page, 'map-3d', 'back');
  await pressButton(page, 'Reset view');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'map-3d', 'zoomed');
  await pressButton(page, 'Reset view');
  await selectOption(page, 'Volume');
  await captureScreen(page, 'map-3d', 'volume', { narrow: true });
});

test('3D body that fails to load', async ({ page }) => {
  await openPreview(page, ['demo', 'no-map-hint']);
  const modelRoute = new Promise<Route>(resolve => void page.route('**/*.glb', resolve));
  await selectOption(page, '3D');
  await page.getByText('Loading the 3D body').waitFor();
  await captureScreen(page, 'map-3d', 'loading');
  await (await modelRoute).abort();
  await page.getByText(/^The 3D body couldn’t be shown/).waitFor();
  await captureScreen(page, 'map-3d', 'failure');
});

test('large phone', async ({ page }) => {
  await page.setViewportSize({ width: 430, height: 932 });
  await openPreview(page, ['demo', 'no-map-hint']);
  await page.getByText('Most recovered focus').waitFor();
  await captureScreen(page, 'map', 'front-430');
});

test('program day, then its workout in progress', async ({ page }) => {
  await openPreview(page, ['demo', 'no-map-hint', 'program-active']);
  await page.getByText('Muscle map').waitFor();
  await captureScreen(page, 'map', 'program');
  await pressButton(page, 'Start');
  await pressButton(page, 'Minimise workout');
  await captureScreen(page, 'map', 'workout', { narrow: true });
});
