import { Platform } from 'react-native';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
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

export async function renderTab(name: string, setUp?: Scenario) {
  const services = await renderApp(setUp);
  await openTab(name);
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

export function readActiveWorkout(services: FakeServices) {
  return readStores(services).activeWorkout.getValue().workout;
}

export function readHistory(services: FakeServices) {
  return readStores(services).history.getValue();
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

export async function selectOption(name: string | RegExp) {
  await user.press(await screen.findByRole('radio', { name }));
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** Opens the date or time field with `label`, and confirms `date` in the platform's picker. */
export async function pickDate(label: string, date: Date) {
  await pressButton(new RegExp(`^${label},`));
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
  if (Platform.OS === 'ios') await pressButton('Done');
}
