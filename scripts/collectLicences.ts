// Writes the licence texts of the app's runtime packages to src/content/licences.json.
// With --check, fails if that file is out of date.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LicenceNotice } from '@/screens/me/privacy/LicencesScreen';

type Manifest = {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
};

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_FILE = path.join(ROOT_DIRECTORY, 'src/content/licences.json');

/** Dependencies of Expo and React Native that run only on the build machine. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\/|^metro-(?!runtime$)|^hermes-compiler$/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro.*|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|react-devtools-core|ws|yargs)$/,
];

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Follows Node's resolution: the nearest node_modules at or above `directory`. */
function resolvePackage(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) {
    return candidate;
  }
  assert.notEqual(directory, ROOT_DIRECTORY, `Package ${name} is not installed`);
  return resolvePackage(name, path.dirname(directory));
}

function collectPackages(directory: string, packageDirectories = new Set<string>()): Set<string> {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name))) {
      continue;
    }
    const packageDirectory = resolvePackage(name, directory);
    if (!packageDirectories.has(packageDirectory)) {
      collectPackages(packageDirectory, packageDirectories.add(packageDirectory));
    }
  }
  return packageDirectories;
}

/** Joins hard-wrapped lines, so that paragraphs wrap to the width of a phone. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

/** A package with no licence file is credited with the licence and author of its manifest. */
function readLicenceText(directory: string): string {
  const fileNames = readdirSync(directory).filter(name => /^(licen[cs]e|notice)/i.test(name));
  if (fileNames.length === 0) {
    const { license, author } = readManifest(directory);
    const authorName = typeof author === 'string' ? author.replace(/ [<(].*/, '') : author?.name;
    return `Published under the ${license} licence by ${authorName ?? 'its authors'}`;
  }
  const texts = fileNames.sort().map(name => readFileSync(path.join(directory, name), 'utf8'));
  return unwrapParagraphs(texts.join('\n\n'));
}

/** Packages with an identical text share one notice. */
function collectNotices(): LicenceNotice[] {
  const packages = [...collectPackages(ROOT_DIRECTORY)]
    .map(directory => ({ ...readManifest(directory), text: readLicenceText(directory) }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const notices = new Map<string, LicenceNotice>();
  for (const { name, license = '', text } of packages) {
    const notice = notices.get(text) ?? {
      packageNames: [],
      licence: license,
      paragraphs: text.split('\n\n'),
    };
    notices.set(text, { ...notice, packageNames: [...new Set(notice.packageNames).add(name)] });
  }
  return [...notices.values()];
}

const output = `${JSON.stringify(collectNotices(), null, 2)}\n`;
if (process.argv.includes('--check')) {
  const isCurrent = readFileSync(OUTPUT_FILE, 'utf8') === output;
  assert.ok(isCurrent, `${OUTPUT_FILE} is out of date: run "npm run licences"`);
} else {
  writeFileSync(OUTPUT_FILE, output);
}
