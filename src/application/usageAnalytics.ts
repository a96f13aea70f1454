import { createAnalyticsQueue, type AnalyticsQueue } from '@/data/analyticsQueue';
import type { AnalyticsEvent } from '@/domain/analyticsEvent';
import type { Application } from './application';

/** Runs `operation` on the queue. A storage failure loses an event and nothing else. */
function accessQueue<Result>(
  { services }: Application,
  operation: (queue: AnalyticsQueue) => Result,
): Result | undefined {
  try {
    return operation(createAnalyticsQueue(services.keyValueStore, services.createId));
  } catch {
    return undefined;
  }
}

const isEnabled = ({ stores }: Application) => stores.settings.getValue().analytics;

/** Queues `event`, unless the user has opted out. */
export function recordEvent(application: Application, event: AnalyticsEvent): void {
  if (isEnabled(application)) {
    const time = application.services.clock.getTime();
    accessQueue(application, queue => queue.addEvent({ ...event, time }));
  }
}

function flushEvents(application: Application): void {
  const batch = isEnabled(application) && accessQueue(application, queue => queue.takeBatch());
  if (batch) {
    application.services.analytics.send(batch).catch(() => undefined);
  }
}

/**
 * Records finished workouts, sends the queue whenever the phone is found connected, and erases it
 * on opt-out. Returns the function that stops all three.
 */
export function startAnalytics(application: Application): () => void {
  const { services, stores } = application;
  const unsubscribeFunctions = [
    services.connectivity.subscribe(isConnected => isConnected && flushEvents(application)),
    stores.settings.state.subscribe(({ value: settings }) => {
      if (!settings.analytics) accessQueue(application, queue => queue.clear());
    }),
    stores.activeWorkout.state.subscribe(({ value }, { value: { workout: previousWorkout } }) => {
      const hasEnded = previousWorkout && !value.workout;
      if (hasEnded && stores.history.getValue().findWorkout(previousWorkout.id)) {
        recordEvent(application, { name: 'workout_finish' });
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
