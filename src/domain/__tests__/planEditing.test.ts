import { createWorkoutFixture, getExercise } from '@test/fixtures/workouts';
import { movePlanItem, removePlanItem, setSupersetLink, swapPlanItem } from '@/domain/planEditing';
import { toPlannedExercises } from '@/domain/workoutPlan';

/** `ab c` is a superset of the items a and b, followed by the item c. */
function parsePlan(notation: string) {
  return notation.split(' ').flatMap(group =>
    [...group].map(id => ({
      id,
      exerciseId: 'barbell-row',
      setCount: 4,
      repRange: { min: 6, max: 9 },
      supersetId: group.length > 1 ? group : null,
    })),
  );
}

function formatPlan(items) {
  const continuesSuperset = (item, index) =>
    item.supersetId !== null && item.supersetId === items[index - 1]?.supersetId;
  return items
    .map((item, index) => (continuesSuperset(item, index) ? item.id : ` ${item.id}`))
    .join('')
    .trim();
}

it('merges two supersets when they are linked', () => {
  expect(formatPlan(setSupersetLink(parsePlan('ab cd e'), 1, true))).toBe('abcd e');
});

it('splits a superset where it is unlinked', () => {
  expect(formatPlan(setSupersetLink(parsePlan('abcd'), 1, false))).toBe('ab cd');
});

it('keeps a superset whose items change order', () => {
  expect(formatPlan(movePlanItem(parsePlan('ab c'), 0, 1))).toBe('ba c');
});

it('takes an item out of its superset when it moves away', () => {
  expect(formatPlan(movePlanItem(parsePlan('abc d'), 0, 3))).toBe('bc d a');
});

it('adds an item to the superset that it is moved into', () => {
  expect(formatPlan(movePlanItem(parsePlan('ab c'), 2, 1))).toBe('acb');
});

it('dissolves a superset that has one item left', () => {
  expect(removePlanItem(parsePlan('ab'), 'a')).toMatchObject([{ id: 'b', supersetId: null }]);
});

it('keeps the targets and the superset in a swap', () => {
  expect(swapPlanItem(parsePlan('ab')[0], getExercise('dumbbell-row'))).toEqual({
    id: 'a',
    exerciseId: 'dumbbell-row',
    setCount: 4,
    repRange: { min: 6, max: 9 },
    supersetId: 'ab',
  });
});

it('drops the rep range in a swap for a timed exercise', () => {
  expect(swapPlanItem(parsePlan('a')[0], getExercise('plank')).repRange).toBeNull();
});

it('plans a workout without its warm-up sets and drop sets', () => {
  const workout = createWorkoutFixture({
    'barbell-row': [{ kind: 'warmup' }, {}, {}, { technique: 'drop' }],
  });

  expect(toPlannedExercises(workout)).toMatchObject([{ exerciseId: 'barbell-row', setCount: 2 }]);
});
