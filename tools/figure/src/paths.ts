import { fileURLToPath } from 'node:url';

function resolveFromPackage(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

export const PACKAGE_DIRECTORY = resolveFromPackage('');
export const DATA_DIRECTORY = resolveFromPackage('data');
export const CACHE_DIRECTORY = resolveFromPackage('.cache');
export const ASSETS_DIRECTORY = resolveFromPackage('../../assets');
