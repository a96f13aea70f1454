import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';
import { build } from 'esbuild';
import { PACKAGE_DIRECTORY } from '../../paths';
import type { BufferName, FrameRequest, PageApi } from '../browser/protocol';

export type BrowserSession = {
  setBuffer: (name: BufferName, data: ArrayBufferView) => void;
  /** Returns RGBA pixels, the bottom row first. Calls must not overlap. */
  renderFrame: (request: FrameRequest) => Promise<Uint8Array>;
  close: () => Promise<void>;
};

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(candidate => existsSync(candidate));
  if (!executablePath) throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH`);
  return executablePath;
}

async function bundlePage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PACKAGE_DIRECTORY, 'src/demo/browser/page.ts')],
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

/** Serves `resources` on the loopback interface; PUT stores one. */
async function startServer(resources: Map<string, Uint8Array | string>): Promise<Server> {
  const server = createServer((request, response) => {
    const name = (request.url ?? '').slice(1);
    if (request.method === 'PUT') {
      void readStream(request).then(data => {
        resources.set(name, data);
        response.end();
      });
      return;
    }
    const contentType = name === '' ? 'text/html' : 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType, 'Cache-Control': 'no-store' });
    response.end(resources.get(name));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.unref();
}

export async function openBrowserSession(): Promise<BrowserSession> {
  const resources = new Map<string, Uint8Array | string>([
    ['', '<!doctype html><script src="/page.js"></script>'],
    ['page.js', await bundlePage()],
  ]);
  const server = await startServer(resources);
  // Loading Playwright takes about a second, which the commands without a browser avoid.
  const { chromium } = await import('playwright-core');
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  const page = await browser.newPage({ viewport: { width: 16, height: 16 } });
  page.on('pageerror', error => console.error(error));
  page.on('console', message => message.type() === 'error' && console.error(message.text()));
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
  return {
    setBuffer: (name, data) => {
      resources.set(name, new Uint8Array(data.buffer, data.byteOffset, data.byteLength));
    },
    renderFrame: async request => {
      await page.evaluate(
        json => (globalThis as unknown as PageApi).renderFrame(json),
        JSON.stringify(request),
      );
      return resources.get('pixels') as Uint8Array;
    },
    close: async () => {
      await browser.close();
      server.close();
    },
  };
}
