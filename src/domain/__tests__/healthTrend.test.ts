import { computeTrend, getSampleRule, toStoredValue } from '../healthSample';

const createSample = (date, value, source = 'manual') => ({
  id: date + source,
  metric: 'bodyweight',
  date,
  value,
  source,
});

describe('computeTrend', () => {
  it('is undefined without samples', () => {
    expect(computeTrend([])).toBeUndefined();
  });

  it('measures the change over at most 30 days before the latest sample', () => {
    const samples = [
      createSample('2027-01-13', 82),
      createSample('2026-12-13', 90),
      createSample('2026-12-14', 83.5),
    ];

    expect(computeTrend(samples)).toMatchObject({ change: -1.5, dayCount: 30 });
  });

  it('prefers the manual sample of a date', () => {
    const samples = [createSample('2027-01-13', 82), createSample('2027-01-13', 84, 'health')];

    expect(computeTrend(samples)).toMatchObject({ latest: { value: 82 }, dayCount: 0 });
  });
});

describe('toStoredValue', () => {
  it('converts typed pounds to kilograms', () => {
    expect(toStoredValue('bodyweight', 180, 'lb')).toBeCloseTo(81.6466266, 7);
  });

  it('keeps the stored kilograms when the field is unchanged', () => {
    expect(toStoredValue('bodyweight', 220.5, 'lb', 100)).toBe(100);
  });

  it('applies the weight unit to no other metric', () => {
    expect(toStoredValue('restingHr', 54, 'lb')).toBe(54);
  });
});

it('accepts in pounds every bodyweight that it accepts in kilograms', () => {
  expect(getSampleRule('bodyweight', 'lb')).toMatchObject({ min: 44, max: 1103 });
});
