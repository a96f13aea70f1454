import path from 'node:path';
import { parseArgs } from 'node:util';
import { DATA_DIRECTORY } from '../paths';
import { describeDemo } from './commands/inspect';
import {
  checkDemo,
  type DemoResult,
  openRenderer,
  previewDemo,
  renderDemo,
  writeSheets,
} from './commands/process-demo';
import { type LoadedLibrary, loadLibrary, selectExerciseIds } from './data/load-library';
import { type Demo, resolveDemo } from './data/resolve-demo';
import type { SheetEntry } from './render/contact-sheet';
import { loadFigure } from './skin/load-figure';

const USAGE =
  'Usage: cli.ts check|inspect|preview|render <id | data file | all>... [--side] [--view=AZIMUTH,ELEVATION]';
const SIDE_VIEW = [90, 3];

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function parseView(text: string): number[] {
  const angles = text.split(',').map(Number);
  if (angles.length !== 2 || angles.some(Number.isNaN)) {
    throw new Error(`--view must be AZIMUTH,ELEVATION in degrees, got "${text}"`);
  }
  return angles;
}

/** An error in one exercise fails that exercise and lets the others run. */
async function processDemos(
  library: LoadedLibrary,
  ids: string[],
  processDemo: (demo: Demo) => DemoResult | Promise<DemoResult>,
): Promise<SheetEntry[]> {
  const entries: SheetEntry[] = [];
  for (const id of ids) {
    try {
      entries.push({ id, ...(await processDemo(resolveDemo(library, id))) });
    } catch (error) {
      console.log(`ERROR ${id}: ${getErrorMessage(error)}`);
      entries.push({ id, hasFailures: true, cells: [] });
    }
  }
  const failedIds = entries.filter(entry => entry.hasFailures).map(entry => entry.id);
  const failedText = failedIds.length > 0 ? `; failed: ${failedIds.join(' ')}` : '';
  console.log(`${ids.length - failedIds.length} of ${ids.length} passed${failedText}`);
  if (failedIds.length > 0) process.exitCode = 1;
  return entries;
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { side: { type: 'boolean' }, view: { type: 'string', multiple: true } },
  });
  const [command, ...selectors] = positionals;
  const isKnownCommand = ['check', 'inspect', 'preview', 'render'].includes(command);
  if (!isKnownCommand || selectors.length === 0) throw new Error(USAGE);
  const extraViews = [...(values.side ? [SIDE_VIEW] : []), ...(values.view ?? []).map(parseView)];
  const library = loadLibrary(path.join(DATA_DIRECTORY, 'demos'));
  const ids = selectExerciseIds(library, selectors);
  const figure = await loadFigure();

  if (command === 'check' || command === 'inspect') {
    await processDemos(library, ids, demo => {
      if (command === 'inspect') console.log(describeDemo(figure, demo));
      return checkDemo(figure, demo);
    });
    return;
  }
  const renderer = await openRenderer(figure);
  const entries = await processDemos(library, ids, demo =>
    command === 'preview'
      ? previewDemo(figure, renderer, demo, extraViews)
      : renderDemo(figure, renderer, demo),
  );
  await renderer.close();
  await writeSheets(command, entries);
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
