import {
  computeChartLayout,
  computeValueTicks,
  findNearestIndex,
} from '@/components/charts/chartLayout';

const createLayout = dates =>
  computeChartLayout(
    dates.map(date => ({ date, value: 100 })),
    '2027-01-31',
    354,
  );

it.each([
  [
    [102, 116.7],
    [100, 105, 110, 115, 120],
  ],
  [
    [8, 9],
    [8, 9],
  ],
  [[100], [95, 100, 105]],
  [[0], [0, 1]],
  [
    [1450, 12_800],
    [0, 5000, 10_000, 15_000],
  ],
])('encloses %j in round ticks', (values, ticks) => {
  expect(computeValueTicks(values)).toEqual(ticks);
});

it('spaces points by their dates, on an axis that ends today', () => {
  const { points, daySpan } = createLayout(['2027-01-01', '2027-01-02', '2027-01-21']);

  expect([points.map(point => point.x), daySpan]).toEqual([[0, 1, 20], 30]);
});

it('extends the axis to a point that a clock change put in the future', () => {
  expect(createLayout(['2027-01-01', '2027-02-10']).daySpan).toBe(40);
});

it('finds the point nearest to a touch', () => {
  const layout = createLayout(['2027-01-01', '2027-01-02', '2027-01-21']);

  expect([0, 100, 130, 400].map(left => findNearestIndex(layout, left))).toEqual([0, 1, 2, 2]);
});
