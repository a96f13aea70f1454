import type { Application } from '@/application/application';
import type { FakeServices } from '@dev/fakes/fakeServices';

/** Does at once what the app does in the background. */
export function completeSnapshot({ database }: Application) {
  while (database.updateSnapshot());
}

/** Returns the stored values whose keys start with `prefix`, by key. */
export function readStoredValues({ keyValueStore }: FakeServices, prefix: string) {
  const entries = [...keyValueStore.entries].filter(([key]) => key.startsWith(prefix));
  return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)]));
}

export function listWorkoutIds({ stores }: Application) {
  const references = stores.history.getValue().listLatestReferences(Infinity);
  return references.map(reference => reference.workoutId);
}
