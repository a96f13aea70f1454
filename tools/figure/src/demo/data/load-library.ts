import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { type ExerciseDefinition, exerciseSchema } from './exercise-schema';
import { type PropDefinition, propSchema } from './prop-schema';
import type { DemoLibrary } from './resolve-demo';

export type LoadedLibrary = DemoLibrary & {
  /** Exercise ids by data file name, without the extension. */
  idsByFile: ReadonlyMap<string, string[]>;
};

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, location: string): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`${location}\n${z.prettifyError(result.error)}`);
  return result.data;
}

function readJsonFiles(directory: string): [fileName: string, content: unknown][] {
  const fileNames = readdirSync(directory).filter(fileName => fileName.endsWith('.json'));
  return fileNames.sort().map(fileName => {
    try {
      return [fileName, JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))];
    } catch (error) {
      throw new Error(`${fileName}: ${String(error)}`, { cause: error });
    }
  });
}

/** Reads and validates `props/*.json` and `exercises/*.json` under `directory`. */
export function loadLibrary(directory: string): LoadedLibrary {
  const props = new Map<string, PropDefinition>();
  for (const [fileName, content] of readJsonFiles(path.join(directory, 'props'))) {
    const location = `props/${fileName}`;
    const definitions = parseValue(z.record(z.string(), propSchema), content, location);
    for (const [name, prop] of Object.entries(definitions)) {
      if (props.has(name)) throw new Error(`${location}: duplicate prop "${name}"`);
      props.set(name, prop);
    }
  }

  const exercises = new Map<string, ExerciseDefinition>();
  const idsByFile = new Map<string, string[]>();
  for (const [fileName, content] of readJsonFiles(path.join(directory, 'exercises'))) {
    const location = `exercises/${fileName}`;
    const items = parseValue(z.array(z.looseObject({ id: z.string() })), content, location);
    for (const item of items) {
      if (exercises.has(item.id)) throw new Error(`${location}: duplicate exercise "${item.id}"`);
      exercises.set(item.id, parseValue(exerciseSchema, item, `${location}: ${item.id}`));
    }
    const ids = items.map(item => item.id);
    idsByFile.set(path.basename(fileName, '.json'), ids);
  }
  return { props, exercises, idsByFile };
}

/** Expands `selectors` (exercise ids, data file names or `all`) to unique exercise ids. */
export function selectExerciseIds(library: LoadedLibrary, selectors: string[]): string[] {
  const ids = selectors.flatMap(selector => {
    if (selector === 'all') return [...library.exercises.keys()];
    if (library.exercises.has(selector)) return [selector];
    const fileIds = library.idsByFile.get(path.basename(selector, '.json'));
    if (!fileIds) throw new Error(`"${selector}" is not an exercise id, a data file or "all"`);
    return fileIds;
  });
  return [...new Set(ids)];
}
