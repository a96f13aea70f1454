import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '@dev/fakes/fakeServices';
import type { Scenario } from '@dev/scenarios/scenario';
import { NOW } from '@test/fixtures/workouts';
import { openApplication } from '@/application/openApplication';
import { createApp } from '@/root/createApp';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

export const user = userEvent.setup({
  advanceTimers: delayMs => jest.advanceTimersByTime(delayMs),
});

/** Runs timers and moves the clock. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(services: FakeServices) {
  const App = createApp(services);
  render(<App />);
  await advanceTime(0);
}

/** Launches the whole app on fakes at `NOW`, after `setUp` has prepared its store. */
export async function renderApp(setUp?: Scenario, overrides: Partial<FakeServices> = {}) {
  const services = createFakeServices(overrides);
  setUp?.(openApplication(services), services);
  await mountApp(services);
  return services;
}

/** Kills the app, and launches it again on the same store after `closedDurationMs`. */
export async function restartApp(services: FakeServices, closedDurationMs = 0) {
  screen.unmount();
  // clearAllTimers also resets the fake clock, so the time is read first.
  const launchTime = Date.now() + closedDurationMs;
  jest.clearAllTimers();
  jest.setSystemTime(launchTime);
  await mountApp(services);
}

/** Returns stores that hold what is stored now, as the next launch would read it. */
export function readStores(services: FakeServices) {
  return openApplication(services).stores;
}

export async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function openTab(name: string) {
  await user.press(await screen.findByRole('tab', { name }));
}

/** Replaces the text of the field with `label`. */
export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await user.clear(field);
  await user.type(field, text);
}
