import type { Application } from '@/application/application';
import type { HealthSample } from '@/domain/healthSample';

/**
 * Stores the user's own value for a date, in place of any other manual one on that date. When
 * `editedSample` is manual it is replaced; an imported one stays, hidden by the new sample.
 */
export function saveManualSample(
  { services, database, stores }: Application,
  entry: Pick<HealthSample, 'metric' | 'value' | 'date'>,
  editedSample?: HealthSample,
): void {
  const repository = stores.healthSamples.getValue();
  database.transact(() => {
    if (editedSample?.source === 'manual') {
      repository.removeSample(editedSample);
    }
    repository.saveSamples([{ ...entry, id: services.createId(), source: 'manual' }]);
  });
}
