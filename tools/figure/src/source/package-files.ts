import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PACKAGE_DIRECTORY } from '../paths';
import type { SourceDefinition } from './figure-definition';

/** The source package is only ever read as files; none of its modules is imported. */
export function resolveSourceFile(source: SourceDefinition, relativePath: string): string {
  return join(PACKAGE_DIRECTORY, 'node_modules', source.package, relativePath);
}

export function readSourceJson(source: SourceDefinition, relativePath: string): unknown {
  return JSON.parse(readFileSync(resolveSourceFile(source, relativePath), 'utf8'));
}
