import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { CACHE_DIRECTORY, PACKAGE_DIRECTORY } from './paths';

function listInputFiles(inputPath: string): string[] {
  const path = join(PACKAGE_DIRECTORY, inputPath);
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter(fileName => fileName.endsWith('.ts'))
    .sort()
    .map(fileName => join(path, fileName));
}

function computeCacheKey(inputPaths: string[]): string {
  const hash = createHash('sha256');
  for (const path of ['package-lock.json', ...inputPaths].flatMap(listInputFiles)) {
    hash.update(readFileSync(path));
  }
  return hash.digest('hex').slice(0, 16);
}

/**
 * Runs `build` once per version of the dependencies and of `inputPaths` (files or source
 * directories, relative to the package), then reads its result from disk.
 */
export async function loadCached<Value>(
  name: string,
  inputPaths: string[],
  build: () => Value | Promise<Value>,
): Promise<Value> {
  const cachePath = join(CACHE_DIRECTORY, `${name}-${computeCacheKey(inputPaths)}.bin`);
  if (existsSync(cachePath)) return deserialize(readFileSync(cachePath)) as Value;

  const value = await build();
  // The rename is atomic, so a concurrent process never reads a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, serialize(value));
  renameSync(temporaryPath, cachePath);
  return value;
}
