import { openTestApplication } from '@test/support/openTestApplication';

function listRecentDates(minCount: number) {
  const repository = openTestApplication().stores.healthSamples.getValue();
  const dates = ['2021-05-01', '2024-03-01', '2024-04-01', '2027-01-02'];
  repository.saveSamples(
    dates.map(date => ({ id: date, metric: 'hrv', value: 60, date, source: 'manual' })),
  );
  return repository.listRecentSamples('hrv', minCount).map(sample => sample.date);
}

it('reads whole years, across gaps, until it has enough samples', () => {
  expect(listRecentDates(2)).toEqual(['2027-01-02', '2024-03-01', '2024-04-01']);
});

it('returns every sample when there are too few', () => {
  expect(listRecentDates(100)).toHaveLength(4);
});
