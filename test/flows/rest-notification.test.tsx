import { screen } from '@testing-library/react-native';
import { changeAppState } from '@test/support/deviceEvents';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  readActiveWorkout,
} from '@test/support/renderApp';
import { chooseMenuAction, openRunner, tickSet } from '@test/support/runner';

async function startRest(promptAnswer = 'granted') {
  const services = await openRunner(['pull-up']);
  services.notificationScheduler.promptAnswer = promptAnswer;
  await pressButton('Log set');
  return services;
}

it('asks for permission only once the first rest has started', async () => {
  const { notificationScheduler } = await openRunner(['pull-up']);
  expect(notificationScheduler.promptCount).toBe(0);

  await pressButton('Log set');

  expect(notificationScheduler.promptCount).toBe(1);
});

it('schedules a notification at the stored deadline that names the next set', async () => {
  const services = await startRest();

  expect(services.notificationScheduler.pendingNotification).toEqual({
    time: readActiveWorkout(services).restTimer.deadline,
    title: 'Rest is over',
    body: 'Next: Pull-up · Set 2 of 3',
  });
});

it('reschedules when the rest is extended', async () => {
  const { notificationScheduler } = await startRest();
  const { time } = notificationScheduler.pendingNotification;

  await pressButton('Rest 15 seconds more');

  expect(notificationScheduler.pendingNotification.time - time).toBe(15_000);
});

it.each([
  ['the rest is skipped', () => pressButton('Skip rest')],
  ['the set is unticked', () => tickSet('Pull-up set 1')],
  [
    'the workout is finished',
    () => pressButton('Finish').then(() => pressButton('Finish workout')),
  ],
  [
    'the workout is discarded',
    () => chooseMenuAction('Workout', 'Discard workout').then(() => pressButton('Discard')),
  ],
])('cancels the notification when %s', async (_name, endRest) => {
  const { notificationScheduler } = await startRest();

  await endRest();

  expect(notificationScheduler.pendingNotification).toBeUndefined();
});

it('cancels the notification when all data is deleted', async () => {
  const { notificationScheduler } = await startRest();
  await pressButton('Minimise workout');
  await openTab('Me');

  await pressButton(/^Delete all data/);
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete');

  expect(notificationScheduler.pendingNotification).toBeUndefined();
});

it('leaves the notification to the system while the app is in the background', async () => {
  const { notificationScheduler } = await startRest();

  changeAppState('background');
  await advanceTime(125_000);

  expect(notificationScheduler.pendingNotification).toMatchObject({ title: 'Rest is over' });
});

it('ends a rest that ran out in the background silently on return', async () => {
  const { haptics } = await startRest();
  changeAppState('background');
  await advanceTime(125_000);

  changeAppState('active');
  await advanceTime(0);

  expect(screen.queryByRole('timer')).toBeNull();
  expect(haptics.playedEffects).not.toContain('phaseChange');
});

it('keeps the timer in the app working when permission is denied', async () => {
  const { notificationScheduler, haptics } = await startRest('denied');
  expect(notificationScheduler.pendingNotification).toBeUndefined();

  await advanceTime(120_000);

  expect(haptics.playedEffects.at(-1)).toBe('phaseChange');
});

it('leads to the system settings after a denial', async () => {
  const { notificationScheduler } = await startRest('denied');

  await chooseMenuAction('Workout', 'Rest alerts');
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(notificationScheduler.openedSettingsCount).toBe(1);
});
