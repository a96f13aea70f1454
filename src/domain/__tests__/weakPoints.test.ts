import { analyzeWeakPoints } from '@/domain/weakPoints';

const BALANCED = { squat: 200, bench: 150, deadlift: 240, press: 97.5 };

function analyzeLifts(overrides) {
  return analyzeWeakPoints(lift => ({ ...BALANCED, ...overrides })[lift]);
}

function listShortfalls(overrides) {
  return analyzeLifts(overrides).weakPoints.map(({ lift, shortfall }) => [
    lift,
    shortfall.toFixed(3),
  ]);
}

it('stays locked, and names the lifts with no data', () => {
  expect(analyzeLifts({ bench: 0, press: 0 })).toEqual({
    status: 'locked',
    missingLifts: ['bench', 'press'],
  });
});

it('finds no weak point at the expected ratios', () => {
  expect(listShortfalls({})).toEqual([]);
});

it.each([{ bench: 135 }, { deadlift: 216 }, { press: 87.75 }])(
  'finds no weak point at exactly 10% below: %o',
  overrides => {
    expect(listShortfalls(overrides)).toEqual([]);
  },
);

it.each([
  ['bench', 134, '0.107'],
  ['deadlift', 215, '0.104'],
  ['press', 87, '0.108'],
])('names the %s when it is more than 10%% below', (lift, e1rm, shortfall) => {
  expect(listShortfalls({ [lift]: e1rm })).toEqual([[lift, shortfall]]);
});

it('names the squat when both of its ratios are more than 10% above', () => {
  expect(listShortfalls({ squat: 160, deadlift: 260 })).toEqual([['squat', '0.200']]);
});

it('does not name the squat when one of its ratios is exactly 10% above', () => {
  expect(listShortfalls({ bench: 165, deadlift: 300, press: 107 })).toEqual([]);
});

it('lists the largest shortfall first', () => {
  expect(listShortfalls({ deadlift: 204, press: 78 })).toEqual([
    ['press', '0.200'],
    ['deadlift', '0.150'],
  ]);
});
