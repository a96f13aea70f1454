import * as library from 'react-native-health-connect';
import {
  createHrvRecord,
  createRestingHeartRateRecord,
  createSleepRecord,
  createWeightRecord,
} from '@dev/fakes/healthConnectRecords';
import { HealthRateLimitError } from '@/services/healthSource';
import { healthConnectStore as store } from '../healthConnectStore';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/lib/commonjs/constants'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const { getGrantedPermissions, getSdkStatus, initialize, readRecords, requestPermission } =
  jest.mocked(library);

beforeEach(() => jest.resetAllMocks());

function readValue(metric, records, date = '2027-01-13') {
  readRecords.mockResolvedValue({ records });
  return store.readDailyValue(metric, date);
}

describe('connect', () => {
  it.each([
    [1, 'unavailable', 0],
    [2, 'updateRequired', 0],
    [3, 'available', 1],
  ])('reports SDK status %i as %s', async (status, availability, initializeCount) => {
    getSdkStatus.mockResolvedValue(status);

    expect(await store.connect()).toBe(availability);
    expect(initialize).toHaveBeenCalledTimes(initializeCount);
  });

  it('rejects when the client cannot be initialised', async () => {
    getSdkStatus.mockResolvedValue(3);
    initialize.mockRejectedValue(new Error('Service not available'));

    await expect(store.connect()).rejects.toThrow('Service not available');
  });
});

describe('permissions', () => {
  it('asks to read the four metrics and their history, and nothing else', async () => {
    getGrantedPermissions.mockResolvedValue([]);

    await store.requestAccess();

    expect(requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'Weight' },
      { accessType: 'read', recordType: 'SleepSession' },
      { accessType: 'read', recordType: 'RestingHeartRate' },
      { accessType: 'read', recordType: 'HeartRateVariabilityRmssd' },
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  });

  it('reports only the metrics that may be read', async () => {
    getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'SleepSession' },
      { accessType: 'write', recordType: 'Weight' },
    ]);

    expect(await store.requestAccess()).toEqual(['sleepHours']);
  });
});

describe('readDailyValue', () => {
  it('requests the local day, which lasts 23 hours when daylight saving starts', async () => {
    await readValue('bodyweight', [], '2027-03-14');

    expect(readRecords).toHaveBeenCalledWith('Weight', {
      ascendingOrder: true,
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-03-14T05:00:00.000Z',
        endTime: '2027-03-15T04:00:00.000Z',
      },
    });
  });

  it('takes the last weight of the day', async () => {
    const records = [
      createWeightRecord('2027-01-13T07:00', 82),
      createWeightRecord('2027-01-13T21:00', 83.5),
    ];

    expect(await readValue('bodyweight', records)).toBe(83.5);
  });

  it('averages the resting heart rate', async () => {
    const records = [
      createRestingHeartRateRecord('2027-01-13T07:00', 52),
      createRestingHeartRateRecord('2027-01-13T19:00', 57),
    ];

    expect(await readValue('restingHr', records)).toBe(54.5);
  });

  it('averages the heart rate variability over every page', async () => {
    readRecords
      .mockResolvedValueOnce({ records: [createHrvRecord('2027-01-13T02:00', 50)], pageToken: 'b' })
      .mockResolvedValueOnce({ records: [createHrvRecord('2027-01-13T04:00', 70)] });

    expect(await store.readDailyValue('hrv', '2027-01-13')).toBe(60);
    expect(readRecords.mock.calls[1][1].pageToken).toBe('b');
  });

  it.each(['bodyweight', 'sleepHours', 'restingHr', 'hrv'])(
    'has no %s value, rather than 0, for a day without records',
    async metric => {
      expect(await readValue(metric, [])).toBeUndefined();
    },
  );

  it.each(['Rate limited request quota has been exceeded', 'API call quota exceeded'])(
    'reports "%s" as a rate limit',
    async message => {
      readRecords.mockRejectedValue(new Error(message));

      await expect(store.readDailyValue('hrv', '2027-01-13')).rejects.toThrow(HealthRateLimitError);
    },
  );
});

describe('sleep', () => {
  const night = ['2027-01-12T23:00', '2027-01-13T07:00'] as const;

  it('belongs to the waking date', async () => {
    const records = [
      createSleepRecord(night),
      createSleepRecord(['2027-01-13T22:00', '2027-01-14T05:00']),
    ];

    expect(await readValue('sleepHours', records)).toBe(8);
  });

  it.each([
    [1, 7.5],
    [3, 7.5],
    [7, 7.5],
    [5, 8],
  ])('with half an hour of stage %i lasts %d hours', async (stage, expectedHours) => {
    const stages = [{ stage, interval: ['2027-01-13T03:00', '2027-01-13T03:30'] as const }];

    expect(await readValue('sleepHours', [createSleepRecord(night, stages)])).toBe(expectedHours);
  });

  it('counts the overlap of two apps once', async () => {
    const records = [
      createSleepRecord(night),
      createSleepRecord(['2027-01-12T23:30', '2027-01-13T07:30']),
    ];

    expect(await readValue('sleepHours', records)).toBe(8.5);
  });

  it('includes a nap', async () => {
    const records = [
      createSleepRecord(night),
      createSleepRecord(['2027-01-13T14:00', '2027-01-13T14:45']),
    ];

    expect(await readValue('sleepHours', records)).toBe(8.75);
  });

  it('keeps a night that was interrupted at midnight on one date', async () => {
    const records = [
      createSleepRecord(['2027-01-12T21:45', '2027-01-12T23:45']),
      createSleepRecord(['2027-01-13T00:15', '2027-01-13T05:15']),
    ];

    expect(await readValue('sleepHours', records, '2027-01-12')).toBeUndefined();
    expect(await readValue('sleepHours', records, '2027-01-13')).toBe(7);
  });
});
