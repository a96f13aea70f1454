import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { CACHE_DIRECTORY, PACKAGE_DIRECTORY } from '../paths';
import { FIGURE_DEFINITION_PATH, loadFigureDefinition } from '../source/figure-definition';
import { buildFigureSurface } from './build-figure-surface';
import type { FigureSurface } from './figure-surface';

const PIPELINE_DIRECTORIES = ['control', 'geometry', 'outline', 'source', 'surface'];

function computeCacheKey(): string {
  const sourcePaths = PIPELINE_DIRECTORIES.flatMap(name => {
    const directory = join(PACKAGE_DIRECTORY, 'src', name);
    return readdirSync(directory)
      .filter(fileName => fileName.endsWith('.ts'))
      .sort()
      .map(fileName => join(directory, fileName));
  });
  const hash = createHash('sha256');
  for (const path of [
    FIGURE_DEFINITION_PATH,
    join(PACKAGE_DIRECTORY, 'package-lock.json'),
    ...sourcePaths,
  ]) {
    hash.update(readFileSync(path));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Builds the surface once per version of its data, sources and dependencies, then reads it from disk. */
export async function loadFigureSurface(): Promise<FigureSurface> {
  const cachePath = join(CACHE_DIRECTORY, `figure-surface-${computeCacheKey()}.bin`);
  if (existsSync(cachePath)) return deserialize(readFileSync(cachePath)) as FigureSurface;

  const surface = await buildFigureSurface(loadFigureDefinition());
  // The rename is atomic, so a concurrent process never reads a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, serialize(surface));
  renameSync(temporaryPath, cachePath);
  return surface;
}
