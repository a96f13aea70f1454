import { expect, test, type Page } from '@playwright/test';
import { openBodyViewer } from '@test/browser/bodyViewer';
import { openPreview, selectOption } from '@test/browser/openPreview';

/** Returns a function that reads how many WebGL draw calls the page has made. */
async function countDrawCalls(page: Page) {
  await page.addInitScript(() => {
    const { drawElements } = WebGL2RenderingContext.prototype;
    globalThis.drawCallCount = 0;
    WebGL2RenderingContext.prototype.drawElements = function (...parameters) {
      globalThis.drawCallCount += 1;
      drawElements.apply(this, parameters);
    };
  });
  return () => page.evaluate(() => globalThis.drawCallCount);
}

test('rotating the model and tapping the biceps opens the Biceps sheet', async ({ page }) => {
  await openPreview(page, ['no-map-hint']);
  const { canvas, movePointer, dragFigure } = await openBodyViewer(page);
  const initialImage = await canvas.screenshot();

  await dragFigure(-60);
  expect(await canvas.screenshot()).not.toEqual(initialImage);
  await movePointer(0.062, 0.29);
  await page.mouse.down();
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Biceps' })).toBeVisible();
});

test('a drag that starts and ends on a muscle selects nothing', async ({ page }) => {
  await openPreview(page, ['no-map-hint']);
  const { dragFigure } = await openBodyViewer(page);

  await dragFigure(50);
  await page.waitForTimeout(500);

  await expect(page.getByText('Best exercises')).toBeHidden();
});

test('an idle model draws nothing', async ({ page }) => {
  const getDrawCallCount = await countDrawCalls(page);
  await openPreview(page, ['no-map-hint']);
  await openBodyViewer(page);
  await expect.poll(getDrawCallCount).toBeGreaterThan(0);
  const initialCount = await getDrawCallCount();

  await page.waitForTimeout(1000);

  expect(await getDrawCallCount()).toBe(initialCount);
});

test('the viewer and the model load only when 3D is opened', async ({ page }) => {
  const viewerUrls: string[] = [];
  page.on('request', request => {
    if (/BodyViewer|\.glb/.test(request.url())) viewerUrls.push(request.url());
  });
  await openPreview(page, ['no-map-hint']);
  await page.getByText('18 of 18 muscles ready').waitFor();
  expect(viewerUrls).toHaveLength(0);

  await openBodyViewer(page);

  expect(viewerUrls).toHaveLength(2);
});

test('without WebGL the Map says so and returns to the front view', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openPreview(page, ['no-map-hint']);

  await selectOption(page, '3D');

  await expect(page.getByText(/The 3D body couldn’t be shown/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Front' })).toBeChecked();
});

test('draws the model on an engine with no FinalizationRegistry', async ({ page }) => {
  await page.addInitScript(() => delete globalThis.FinalizationRegistry);
  const readDrawCallCount = await countDrawCalls(page);
  await openPreview(page, ['no-map-hint']);

  await openBodyViewer(page);

  await expect.poll(readDrawCallCount).toBeGreaterThan(0);
});
