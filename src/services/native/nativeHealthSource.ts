import { Linking, Platform } from 'react-native';
import type { HealthSource } from '@/services/healthSource';
import { healthConnectStore } from './healthConnect/healthConnectStore';

/** plugins/withHealthRationale.js turns Health Connect's rationale intents into this link. */
const RATIONALE_URL = 'sinew://privacy';

function subscribeToRationaleRequests(listener: () => void): () => void {
  const handleUrl = (url: string | null) => url === RATIONALE_URL && listener();
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
  return () => subscription.remove();
}

/** Only Android has an adapter. iOS needs a HealthKit module, and reports `unavailable`. */
export const nativeHealthSource: HealthSource = {
  ...healthConnectStore,
  connect: () =>
    Platform.OS === 'android' ? healthConnectStore.connect() : Promise.resolve('unavailable'),
  subscribeToRationaleRequests,
};
