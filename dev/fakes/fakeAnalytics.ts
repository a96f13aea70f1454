import type { AnalyticsBatch } from '@/domain/analyticsEvent';
import type { Analytics } from '@/services/analytics';
import type { Connectivity } from '@/services/connectivity';

export type FakeAnalytics = Analytics & { sentBatches: AnalyticsBatch[]; isFailing: boolean };
export type FakeConnectivity = Connectivity & { setConnected: (isConnected: boolean) => void };

export function createFakeAnalytics(): FakeAnalytics {
  const analytics: FakeAnalytics = {
    sentBatches: [],
    isFailing: false,
    send(batch) {
      if (analytics.isFailing) {
        return Promise.reject(new Error('Simulated failure to send a batch'));
      }
      analytics.sentBatches.push(batch);
      return Promise.resolve();
    },
  };
  return analytics;
}

/** Starts offline, as in a basement gym. */
export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = false;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
