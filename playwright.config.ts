import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  return String(process.env.PATH)
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_COMMANDS.map(command => path.join(directory, command)))
    .find(existsSync);
}

export default defineConfig({
  outputDir: '.artifacts/playwright',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Software WebGL, for machines with no GPU. Pages draw faster without it.
      args: [
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
        '--disable-gpu-compositing',
        '--disable-gpu-rasterization',
      ],
    },
  },
  projects: [
    { name: 'benchmarks', testDir: 'benchmarks/screens', testMatch: '*.bench.ts' },
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.e2e.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
