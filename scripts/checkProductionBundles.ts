// Exports the Android and iOS bundles, prints their sizes, and asserts what a release may hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from '@/domain/collections';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.artifacts/bundles');
const PLATFORMS = ['android', 'ios'] as const;
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 8;
/** Paths in a source map start at the repository root. */
const DEVELOPMENT_MODULE = /^\/?(dev|test|benchmarks)\/|^\/?src\/.*__tests__/;

type Platform = (typeof PLATFORMS)[number];
type PlatformFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<Platform, PlatformFiles> };

function exportBundles(): void {
  const options = [
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    // The standard output lists every asset.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readExportedJson(file: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function getSizeMb(file: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, file)).size / BYTES_PER_MB;
}

function checkBundle(platform: Platform, { bundle, assets }: PlatformFiles): void {
  const bundleMb = getSizeMb(bundle);
  const assetFiles = [...new Set(assets.map(asset => asset.path))];
  const assetMb = sumBy(assetFiles, getSizeMb);
  console.log(
    `${platform}: bundle ${bundleMb.toFixed(2)} MB, ${assetFiles.length} assets ${assetMb.toFixed(2)} MB`,
  );

  const { sources } = readExportedJson(`${bundle}.map`) as { sources: string[] };
  assert.ok(sources.includes('/index.ts'), `the ${platform} source map must list /index.ts`);
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_MODULE.test(source)),
    [],
    `the ${platform} bundle must hold no module of dev/, test/ or benchmarks/`,
  );
  assert.ok(
    bundleMb <= MAX_BUNDLE_MB,
    `the ${platform} bundle must be at most ${MAX_BUNDLE_MB} MB`,
  );
}

exportBundles();
const { fileMetadata } = readExportedJson('metadata.json') as ExportMetadata;
PLATFORMS.forEach(platform => checkBundle(platform, fileMetadata[platform]));
