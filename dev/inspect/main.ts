import { statSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseISO } from 'date-fns/parseISO';
import { BUNDLED_EXERCISES } from '@/content/catalog';
import { FileRefusedError } from '@/domain/fileProblem';
import { WEIGHT_UNITS } from '@/domain/units';
import { formatFileProblem } from '@/i18n/formatFileProblem';
import { inspectFile, type InspectOptions } from './inspectFile';

const USAGE = 'Usage: npm run --silent inspect -- FILE [--unit kg|lb] [--now ISO_TIME] | --catalog';
const PROBE_BYTE_COUNT = 64;

function parseOptions(values: { unit?: string; now?: string }): InspectOptions {
  const unit = WEIGHT_UNITS.find(candidate => candidate === values.unit);
  if (values.unit !== unit) {
    throw new RangeError(`--unit must be kg or lb, received "${values.unit}"`);
  }
  const now = values.now === undefined ? Date.now() : parseISO(values.now).getTime();
  if (Number.isNaN(now)) {
    throw new RangeError(`--now must be an ISO 8601 time, received "${values.now}"`);
  }
  return { unit, now };
}

/** Reads only the start, so that a file over the size limit is still refused at once. */
async function hasJsonPrefix(path: string): Promise<boolean> {
  const handle = await open(path);
  const { buffer } = await handle.read({ buffer: Buffer.alloc(PROBE_BYTE_COUNT) });
  await handle.close();
  return /^\s*[{[]/.test(buffer.toString());
}

async function runCommand(): Promise<unknown> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { catalog: { type: 'boolean' }, unit: { type: 'string' }, now: { type: 'string' } },
  });
  if (values.catalog) {
    return BUNDLED_EXERCISES;
  }
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const file = {
    name: path,
    byteCount: statSync(path).size,
    readText: () => readFile(path, 'utf8'),
  };
  return inspectFile(file, (await hasJsonPrefix(path)) ? 'backup' : 'csv', parseOptions(values));
}

runCommand().then(
  result => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(
      error instanceof FileRefusedError ? formatFileProblem(error.problem) : error.message,
    );
    process.exitCode = 1;
  },
);
