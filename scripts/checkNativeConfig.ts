// Generates the native projects in a temporary copy, and asserts what a release build may do.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/identity', 'plugins'];

const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_WEIGHT',
];
const INTERNET = 'android.permission.INTERNET';

function generateProjects(directory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

function readManifest(
  directory: string,
  sourceSet: string,
): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(directory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

/** Applies the manifest of `buildType` over the main one, as Gradle does. Libraries add more. */
async function listPermissions(directory: string, buildType: string): Promise<string[]> {
  const permissions = new Set<string>();
  for (const sourceSet of ['main', buildType]) {
    const { manifest } = await readManifest(directory, sourceSet);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

async function checkProjects(directory: string): Promise<void> {
  const readText = (file: string) => readFileSync(path.join(directory, file), 'utf8');
  const manifest = await readManifest(directory, 'main');
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const debugPermissions = await listPermissions(directory, 'debug');

  assert.deepEqual(await listPermissions(directory, 'release'), EXPECTED_RELEASE_PERMISSIONS);
  assert.ok(debugPermissions.includes(INTERNET), `the debug build needs ${INTERNET} for Metro`);
  assert.equal(application.$['android:allowBackup'], 'false', 'allowBackup must be false');
  assert.match(readText('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  assert.match(readText('android/app/src/main/AndroidManifest.xml'), /PERMISSIONS_RATIONALE/);
  assert.match(
    readText('android/app/src/main/java/app/sinew/mobile/MainActivity.kt'),
    /sinew:\/\/privacy/,
  );
  assert.match(readText('android/app/src/main/res/values/strings.xml'), /supportsRTL.*>false</);
  assert.doesNotMatch(readText('ios/Sinew/Sinew.entitlements'), /aps-environment/);
}

async function checkNativeConfig(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'sinew-prebuild-'));
  try {
    generateProjects(directory);
    await checkProjects(directory);
    console.log('The native configuration is as expected.');
  } finally {
    rmSync(directory, { recursive: true });
  }
}

void checkNativeConfig();
