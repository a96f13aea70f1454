import path from 'node:path';
import type { Page } from '@playwright/test';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../.artifacts/preview');
const PREVIEW_ORIGIN = 'http://localhost';

/** Saturday 23 January 2027, 10:41 in the browser's time zone. */
const PREVIEW_TIME = '2027-01-23T10:41:00Z';

export async function setSafeAreaInsets(page: Page, insets: { top: number; bottom: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * react-native-web subscribes to the colour scheme again on each render, so a component that
 * renders while a change is being dispatched loses its listener before the call and keeps its theme.
 */
function deferMediaListenerRemoval() {
  const { removeListener } = MediaQueryList.prototype;
  MediaQueryList.prototype.removeListener = function (listener) {
    setTimeout(() => removeListener.call(this, listener));
  };
}

/** Serves the exported preview from disk, and returns its URL. */
export async function servePreview(page: Page) {
  await page.route(`${PREVIEW_ORIGIN}/**`, route => {
    const { pathname } = new URL(route.request().url());
    const file = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, file) });
  });
  return `${PREVIEW_ORIGIN}/`;
}

/** Opens the exported preview, with the scenarios of dev/scenarios that are named. */
export async function openPreview(page: Page, scenarios: readonly string[] = []) {
  const previewUrl = await servePreview(page);
  await page.addInitScript(deferMediaListenerRemoval);
  await page.clock.setSystemTime(PREVIEW_TIME);
  await setSafeAreaInsets(page, { top: 47, bottom: 34 });
  await page.goto(`${previewUrl}?scenario=${scenarios.join(',')}`);
}

/** Screens below the current one stay in the document, so this takes the last match. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).last().click();
}
