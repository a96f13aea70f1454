import { createFakeNotificationScheduler } from '@dev/fakes/fakeNotificationScheduler';
import { createRestAlerts } from '@/application/restAlerts';

const NOTIFICATION = { time: 1000, title: 'Rest is over', body: 'Next set' };
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

it('leaves nothing scheduled when the rest ends while the prompt is open', async () => {
  const scheduler = createFakeNotificationScheduler();
  const { updateAlert } = createRestAlerts(scheduler, () => {});

  updateAlert(NOTIFICATION);
  updateAlert(undefined);
  await flushPromises();

  expect(scheduler.pendingNotification).toBeUndefined();
});

it('prompts once a launch, even when the system would prompt again', async () => {
  const scheduler = createFakeNotificationScheduler();
  scheduler.promptAnswer = 'requestable';
  const { updateAlert } = createRestAlerts(scheduler, () => {});

  updateAlert(NOTIFICATION);
  updateAlert(NOTIFICATION);
  await flushPromises();

  expect(scheduler.promptCount).toBe(1);
});

it('schedules the next alert after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const scheduler = createFakeNotificationScheduler();
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));
  const { updateAlert } = createRestAlerts(scheduler, () => {});

  updateAlert(NOTIFICATION);
  updateAlert({ ...NOTIFICATION, time: 2000 });
  await flushPromises();

  expect(scheduler.pendingNotification.time).toBe(2000);
});
