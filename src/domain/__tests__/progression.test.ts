import { createSetFixture, getExercise } from '@test/fixtures/workouts';
import { proposeProgression } from '@/domain/progression';
import { convertToKilograms, toDisplayWeight } from '@/domain/units';

/** Each session is a weight in `unit` followed by the reps of its sets, newest first. */
function describeProposal(sessions, { exerciseId = 'barbell-bench-press', unit = 'kg' } = {}) {
  const progression = proposeProgression({
    exercise: getExercise(exerciseId),
    repRange: { min: 5, max: 8 },
    unit,
    sessions: sessions.map(([weight, ...repCounts]) =>
      repCounts.map(reps => createSetFixture({ weightKg: convertToKilograms(weight, unit), reps })),
    ),
  });
  return (
    progression && [
      progression.reason,
      ...progression.targets.map(set => `${toDisplayWeight(set.weightKg, unit)} × ${set.reps}`),
    ]
  );
}

const repeatSession = (count, session) => Array.from({ length: count }, () => session);

it('proposes nothing without a history', () => {
  expect(describeProposal([])).toBeUndefined();
});

it('adds load and restarts the range once every set reaches its top', () => {
  expect(describeProposal([[100, 8, 8]])).toEqual(['addLoad', '102.5 × 5', '102.5 × 5']);
});

it('adds a rep, up to the top of the range', () => {
  expect(describeProposal([[100, 8, 6]])).toEqual(['addRep', '100 × 8', '100 × 7']);
});

it('adds no load after missed reps', () => {
  expect(describeProposal([[100, 8, 4]])).toEqual(['repeat', '100 × 8', '100 × 5']);
});

it('rounds to what can be loaded in pounds', () => {
  expect(describeProposal([[220.46, 8]], { unit: 'lb' })).toEqual(['addLoad', '225 × 5']);
});

it('steps dumbbells by 2 kg', () => {
  expect(describeProposal([[30, 8]], { exerciseId: 'dumbbell-bench-press' })).toEqual([
    'addLoad',
    '32 × 5',
  ]);
});

it('takes off 10% after three sessions of missed reps', () => {
  expect(describeProposal(repeatSession(3, [100, 4]))).toEqual(['deload', '90 × 5']);
});

it('takes off 10% after three sessions with no gain inside the range', () => {
  expect(describeProposal(repeatSession(4, [100, 6]))).toEqual(['deload', '90 × 6']);
});

it('does not deload after two stalls', () => {
  expect(describeProposal(repeatSession(3, [100, 6]))).toEqual(['addRep', '100 × 7']);
});

it('does not deload while missed reps are rising', () => {
  expect(describeProposal([4, 3, 2].map(reps => [100, reps]))).toEqual(['repeat', '100 × 5']);
});

it('does not deload below the empty bar', () => {
  expect(describeProposal(repeatSession(3, [20, 4]))).toEqual(['repeat', '20 × 5']);
});

it('progresses an assisted exercise with less assistance', () => {
  expect(describeProposal([[30, 8]], { exerciseId: 'assisted-pull-up' })).toEqual([
    'addLoad',
    '27.5 × 5',
  ]);
});

it('deloads an assisted exercise with more assistance', () => {
  const sessions = repeatSession(3, [50, 4]);

  expect(describeProposal(sessions, { exerciseId: 'assisted-pull-up' })).toEqual([
    'deload',
    '55 × 5',
  ]);
});

it('adds reps beyond the range to an exercise with no load', () => {
  expect(describeProposal([[0, 8]], { exerciseId: 'pull-up' })).toEqual(['addRep', '0 × 9']);
});

it.each([
  [5, '6 × 5'],
  [15, '16 × 5'],
  [17.5, '20 × 5'],
])('steps a %d kg dumbbell to the first load that is half a step heavier', (weight, expected) => {
  expect(describeProposal([[weight, 8]], { exerciseId: 'dumbbell-curl' })).toEqual([
    'addLoad',
    expected,
  ]);
});
