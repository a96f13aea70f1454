import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { BUNDLED_EXERCISES } from '../../../../../src/content/catalog';
import type { MuscleScores } from '../../../../../src/domain/exercise';
import { PACKAGE_DIRECTORY } from '../../paths';
import { loadFigureSurface } from '../../surface/load-figure-surface';
import { animateDemo, type Figure } from '../animation/animate';
import { measureAnimation } from '../checks/check-animation';
import { findFailures, formatFailure, type FrameMeasurement } from '../checks/measurement';
import type { Demo } from '../data/resolve-demo';
import { layOutSheets, type SheetEntry, writeContactSheet } from '../render/contact-sheet';
import { createRenderer, type Renderer } from '../render/renderer';
import { renderPreview } from './preview';
import { renderAssets, writeAssets } from './render-assets';

export type DemoResult = Omit<SheetEntry, 'id'>;

function getMuscleScores(exerciseId: string): MuscleScores {
  const exercise = BUNDLED_EXERCISES.find(({ id }) => id === exerciseId);
  if (!exercise) throw new Error('the catalog has no exercise with this id');
  return exercise.muscleScores;
}

/** Prints the failures, and returns whether there are any. */
function reportFailures(demo: Demo, measurements: FrameMeasurement[]): boolean {
  const failures = findFailures(measurements, demo.checkExceptions);
  for (const failure of failures) console.log(formatFailure(demo.id, failure));
  return failures.length > 0;
}

export async function openRenderer(figure: Figure): Promise<Renderer> {
  return createRenderer(figure.skin, await loadFigureSurface());
}

export function checkDemo(figure: Figure, demo: Demo): DemoResult {
  const measurements = measureAnimation(figure, animateDemo(figure, demo));
  return { hasFailures: reportFailures(demo, measurements), cells: [] };
}

export async function previewDemo(
  figure: Figure,
  renderer: Renderer,
  demo: Demo,
  extraViews: number[][],
): Promise<DemoResult> {
  renderer.setHighlights(getMuscleScores(demo.id));
  const animation = animateDemo(figure, demo);
  const { cells, measurements } = await renderPreview(renderer, animation, extraViews);
  const allMeasurements = [...measureAnimation(figure, animation), ...measurements];
  return { hasFailures: reportFailures(demo, allMeasurements), cells };
}

/** Writes the assets of `demo` only if it passes every check. */
export async function renderDemo(
  figure: Figure,
  renderer: Renderer,
  demo: Demo,
): Promise<DemoResult> {
  renderer.setHighlights(getMuscleScores(demo.id));
  const animation = animateDemo(figure, demo);
  if (reportFailures(demo, measureAnimation(figure, animation)))
    return { hasFailures: true, cells: [] };
  const { files, cells, measurements } = await renderAssets(renderer, figure.rig, animation);
  const hasFailures = reportFailures(demo, measurements);
  if (!hasFailures) {
    await writeAssets(demo.id, files);
    const byteCount = Object.values(files).reduce((sum, file) => sum + file.length, 0);
    console.log(
      `Wrote ${demo.id}: ${animation.frames.length} unique frames, ${Math.round(byteCount / 1000)} KB`,
    );
  }
  return { hasFailures, cells };
}

/** Replaces the contact sheets in `.artifacts/<directoryName>`. */
export async function writeSheets(directoryName: string, entries: SheetEntry[]): Promise<void> {
  const directory = path.join(PACKAGE_DIRECTORY, '.artifacts', directoryName);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  const sheets = layOutSheets(entries).filter(cells => cells.length > 0);
  for (const [index, cells] of sheets.entries()) {
    const filePath = path.join(directory, `sheet-${index + 1}.jpg`);
    await writeContactSheet(cells, filePath);
    console.log(`${filePath}: ${[...new Set(cells.map(cell => cell.entry.id))].join(' ')}`);
  }
}
