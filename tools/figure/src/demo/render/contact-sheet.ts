import sharp, { type OverlayOptions } from 'sharp';
import { RENDER_SETTINGS } from '../settings';
import { openImage } from './encode';
import type { Image } from './renderer';

export type Cell = { label: string; image: Image };
export type SheetEntry = { id: string; hasFailures: boolean; cells: Cell[] };

export const CELL_SIZE = 320;
const COLUMN_COUNT = 6;
const ROWS_PER_SHEET = 4;
const LABEL_HEIGHT = 22;
const ROW_HEIGHT = CELL_SIZE + LABEL_HEIGHT;

export type PositionedCell = Cell & { row: number; column: number; entry: SheetEntry };

/** Packs entries into sheets. An entry starts a new row unless it fits in the current one. */
export function layOutSheets(entries: SheetEntry[]): PositionedCell[][] {
  const sheets: PositionedCell[][] = [[]];
  let slot = 0;
  for (const entry of entries) {
    const cellCount = entry.cells.length;
    if ((slot % COLUMN_COUNT) + cellCount > COLUMN_COUNT) {
      slot = Math.ceil(slot / COLUMN_COUNT) * COLUMN_COUNT;
    }
    if (slot > 0 && slot + cellCount > COLUMN_COUNT * ROWS_PER_SHEET) {
      sheets.push([]);
      slot = 0;
    }
    for (const cell of entry.cells) {
      const [row, column] = [Math.floor(slot / COLUMN_COUNT), slot % COLUMN_COUNT];
      sheets[sheets.length - 1].push({ ...cell, row, column, entry });
      slot++;
    }
  }
  return sheets;
}

function drawLabel({ row, column, label, entry, image }: PositionedCell): string {
  const isFirst = entry.cells[0].image === image;
  const [x, y] = [column * CELL_SIZE, row * ROW_HEIGHT];
  const fill = entry.hasFailures ? '#9B1C1C' : '#30353D';
  return `<rect x="${x + (isFirst ? 4 : 0)}" y="${y}" width="${CELL_SIZE}" height="${LABEL_HEIGHT}" fill="${fill}"/>
    <text x="${x + 10}" y="${y + 16}" fill="#FFFFFF">${isFirst ? `${entry.id}: ` : ''}${label}</text>`;
}

export async function writeContactSheet(cells: PositionedCell[], filePath: string): Promise<void> {
  const width = (Math.max(...cells.map(cell => cell.column)) + 1) * CELL_SIZE;
  const height = (cells[cells.length - 1].row + 1) * ROW_HEIGHT;
  const overlays = await Promise.all(
    cells.map(async ({ image, row, column }): Promise<OverlayOptions> => ({
      input: await openImage(image).resize(CELL_SIZE).raw().toBuffer(),
      raw: { width: CELL_SIZE, height: CELL_SIZE, channels: 3 },
      left: column * CELL_SIZE,
      top: row * ROW_HEIGHT + LABEL_HEIGHT,
    })),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-size="14">
    <rect width="100%" height="100%" fill="${RENDER_SETTINGS.backgroundColor}"/>
    ${cells.map(drawLabel).join('')}</svg>`;
  await sharp(Buffer.from(svg)).composite(overlays).jpeg({ quality: 90 }).toFile(filePath);
}
