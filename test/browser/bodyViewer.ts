import type { Page } from '@playwright/test';
import { selectOption } from './openPreview';

/** Opens the 3D view. Positions are in view heights from the top of the figure's axis. */
export async function openBodyViewer(page: Page) {
  await selectOption(page, '3D');
  const canvas = page.getByRole('img', { name: '3D body' });
  await canvas.waitFor();
  const box = (await canvas.boundingBox())!;

  async function movePointer(x: number, y: number) {
    await page.mouse.move(box.x + box.width / 2 + x * box.height, box.y + y * box.height);
  }

  /** Rests before the release, so that no inertia follows. */
  async function dragFigure(dragX: number) {
    const [startX, y] = [box.x + box.width / 2 - dragX / 2, box.y + box.height * 0.6];
    await page.mouse.move(startX, y);
    await page.mouse.down();
    await page.mouse.move(startX + dragX, y, { steps: 6 });
    await page.waitForTimeout(300);
    await page.mouse.move(startX + dragX, y + 1);
    await page.mouse.up();
  }

  return { canvas, movePointer, dragFigure };
}
