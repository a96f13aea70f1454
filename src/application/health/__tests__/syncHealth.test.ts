import { NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { deleteAllData } from '@/application/deleteAllData';
import { HOUR_MS } from '@/domain/calendar';
import { HealthRateLimitError } from '@/services/healthSource';
import { applyHealthAccess, disableHealthImport, requestHealthAccess } from '../healthAccess';
import { saveManualSample } from '../manualSamples';
import { syncHealth } from '../syncHealth';

const DAY_MS = 24 * HOUR_MS;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

/** Turns the import on, with access to bodyweight only. Every day weighs 80 kg. */
async function openWithHealthImport() {
  const application = openTestApplication({ clock: { getTime: () => Date.now() } });
  const { stores, services } = application;
  const source = services.healthSource;
  source.grantedMetrics = ['bodyweight'];
  source.getValue = () => 80;
  applyHealthAccess(application, await requestHealthAccess(application));
  return {
    application,
    source,
    getSettings: stores.settings.getValue,
    getProblem: () => stores.healthImportStatus.getValue().problem,
    listSamples: (metric = 'bodyweight') => stores.healthSamples.getValue().listSamples(metric),
    /** Returns the dates that this sync read. */
    async syncAfter(delayMs = 0) {
      jest.setSystemTime(Date.now() + delayMs);
      source.reads = [];
      await syncHealth(application);
      return source.reads.map(read => read.date);
    },
  };
}

const failReadsBefore = (firstDate: string, error: Error) => (_metric, date) => {
  if (date < firstDate) throw error;
  return 80;
};

describe('dates', () => {
  it('reads nothing by default', async () => {
    const application = openTestApplication();

    await syncHealth(application);

    expect(application.services.healthSource.reads).toEqual([]);
  });

  it('reads the last 90 days at first, newest first', async () => {
    const dates = await (await openWithHealthImport()).syncAfter();

    expect([dates.length, dates[0], dates[89]]).toEqual([90, '2027-01-13', '2026-10-16']);
  });

  it('later reads from 7 days before the last sync', async () => {
    const { syncAfter } = await openWithHealthImport();
    await syncAfter();

    const dates = await syncAfter(2 * DAY_MS);

    expect([dates.length, dates[0], dates[9]]).toEqual([10, '2027-01-15', '2027-01-06']);
  });

  it('reads nothing within 5 minutes of the last sync', async () => {
    const { syncAfter } = await openWithHealthImport();
    await syncAfter();

    expect(await syncAfter(299_000)).toEqual([]);
  });

  it('reads 90 days of a metric that is granted later', async () => {
    const { source, syncAfter, listSamples } = await openWithHealthImport();
    await syncAfter();

    source.grantedMetrics = ['bodyweight', 'hrv'];
    await syncAfter();

    expect(listSamples('hrv')).toHaveLength(90);
  });
});

describe('samples', () => {
  it('replaces the imported value of a date that it reads again', async () => {
    const { source, syncAfter, listSamples } = await openWithHealthImport();
    await syncAfter();

    source.getValue = () => 81;
    await syncAfter(HOUR_MS);

    expect(listSamples().filter(({ date }) => date === '2027-01-13')).toMatchObject([
      { value: 81 },
    ]);
  });

  it('leaves a manual entry in force', async () => {
    const { application, syncAfter } = await openWithHealthImport();
    saveManualSample(application, { metric: 'bodyweight', value: 79, date: '2027-01-13' });

    await syncAfter();

    const repository = application.stores.healthSamples.getValue();
    expect(repository.findDailySample('bodyweight', '2027-01-13').value).toBe(79);
  });

  it.each([undefined, 0, NaN, 8000])('stores no sample for a weight of %s', async value => {
    const { source, syncAfter, listSamples } = await openWithHealthImport();
    source.getValue = () => value;

    await syncAfter();

    expect(listSamples()).toEqual([]);
  });
});

describe('failures', () => {
  it('turns the import off when every permission was revoked', async () => {
    const { source, syncAfter, getSettings, getProblem } = await openWithHealthImport();
    source.grantedMetrics = [];

    await syncAfter();

    expect([getSettings().healthImport, getProblem()]).toEqual([false, 'denied']);
  });

  it('gives up on an unresponsive store after 10 seconds, and stays on', async () => {
    const { source, syncAfter, getSettings, getProblem } = await openWithHealthImport();
    source.isUnresponsive = true;

    await Promise.all([syncAfter(), jest.advanceTimersByTimeAsync(10_000)]);

    expect(getSettings()).toMatchObject({ healthImport: true, lastHealthSync: null });
    expect(getProblem()).toBe('unreachable');
  });

  it('does not advance the sync time when a recent date fails', async () => {
    const { source, syncAfter, getSettings } = await openWithHealthImport();
    source.getValue = failReadsBefore('2027-01-10', new Error('IO_EXCEPTION'));

    await syncAfter();

    expect(getSettings().lastHealthSync).toBeNull();
  });

  it('treats old dates that the store refuses as having no data', async () => {
    const { source, syncAfter, getSettings, listSamples } = await openWithHealthImport();
    source.getValue = failReadsBefore('2026-12-15', new Error('PERMISSION_ERROR'));

    await syncAfter();

    expect([listSamples().length, getSettings().lastHealthSync]).toEqual([30, NOW]);
  });

  it('stops at a rate limit and keeps what it has read', async () => {
    const { source, syncAfter, getSettings, listSamples } = await openWithHealthImport();
    source.getValue = failReadsBefore('2026-11-15', new HealthRateLimitError());

    expect(await syncAfter()).toHaveLength(61);
    expect([listSamples().length, getSettings().lastHealthSync]).toEqual([60, null]);
  });

  it('resumes after a rate limit, even when a retry failed at once', async () => {
    const { source, syncAfter, listSamples, getProblem } = await openWithHealthImport();
    source.getValue = failReadsBefore('2026-11-15', new HealthRateLimitError());
    await syncAfter();
    source.getValue = failReadsBefore('2027-01-14', new HealthRateLimitError());
    await syncAfter();

    source.getValue = () => 80;

    expect(await syncAfter()).toHaveLength(38);
    expect([listSamples().length, getProblem()]).toEqual([90, null]);
  });

  it('leaves the sync to the next call when storage is full', async () => {
    const { application, syncAfter, getSettings } = await openWithHealthImport();
    application.services.keyValueStore.failWritesAfter(0);

    await syncAfter();

    expect(getSettings().lastHealthSync).toBeNull();
  });
});

describe('cancellation', () => {
  const interruptReadOn = (interruptionDate: string, interrupt: () => void) => (_metric, date) => {
    if (date === interruptionDate) interrupt();
    return 80;
  };

  it('writes nothing after the user switches the import off', async () => {
    const { application, source, syncAfter, listSamples, getSettings } =
      await openWithHealthImport();
    source.getValue = interruptReadOn('2027-01-11', () => disableHealthImport(application));

    expect(await syncAfter()).toHaveLength(3);
    expect([listSamples(), getSettings().healthImport]).toEqual([[], false]);
  });

  it('writes nothing after all data is deleted', async () => {
    const { application, source, syncAfter, listSamples, getSettings } =
      await openWithHealthImport();
    source.getValue = interruptReadOn('2026-10-16', () => deleteAllData(application));

    await syncAfter();

    expect(listSamples()).toEqual([]);
    expect(getSettings()).toMatchObject({ healthImport: false, lastHealthSync: null });
  });

  it('does not switch the import back on when permissions arrive late', async () => {
    const { application, getSettings } = await openWithHealthImport();

    const sync = syncHealth(application);
    disableHealthImport(application);
    await sync;

    expect(getSettings().healthImport).toBe(false);
  });

  it('writes nothing after its signal aborts', async () => {
    const { application, source, listSamples } = await openWithHealthImport();
    const controller = new AbortController();
    source.getValue = interruptReadOn('2026-10-16', () => controller.abort());

    await syncHealth(application, controller.signal);

    expect(listSamples()).toEqual([]);
  });
});
