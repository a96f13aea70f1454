import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
} from 'react-native-health-connect';
import { HEALTH_METRICS, type HealthMetric } from '@/domain/healthSample';
import type { HealthAvailability, HealthSource } from '@/services/healthSource';
import { readDailyValue, RECORD_TYPES } from './readDailyValue';

async function connect(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) {
    await initialize();
    return 'available';
  }
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED
    ? 'updateRequired'
    : 'unavailable';
}

async function listGrantedMetrics(): Promise<HealthMetric[]> {
  const permissions = await getGrantedPermissions();
  return HEALTH_METRICS.filter(metric =>
    permissions.some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[metric],
    ),
  );
}

async function requestAccess(): Promise<HealthMetric[]> {
  const permissions = HEALTH_METRICS.map((metric): Permission => ({
    accessType: 'read',
    recordType: RECORD_TYPES[metric],
  }));
  await requestPermission([
    ...permissions,
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
  // A dismissed dialog resolves with no permission, even when some were granted before.
  return listGrantedMetrics();
}

export const healthConnectStore: Omit<HealthSource, 'subscribeToRationaleRequests'> = {
  connect,
  requestAccess,
  listGrantedMetrics,
  readDailyValue,
  openSettings: openHealthConnectSettings,
};
