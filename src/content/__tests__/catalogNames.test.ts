import { readFileSync } from 'node:fs';

import { BUNDLED_EXERCISES } from '@/content/catalog';
import { createExerciseNameMatcher } from '@/domain/exerciseName';

const matchName = createExerciseNameMatcher(BUNDLED_EXERCISES);

function readLoggedNames() {
  const [, ...rows] = readFileSync('test/fixtures/exercise-names.tsv', 'utf8').trim().split('\n');
  return rows
    .map(row => row.split('\t'))
    .map(([name, setCount]) => ({ name, setCount: Number(setCount) }));
}

const sumSetCounts = rows => rows.reduce((sum, row) => sum + row.setCount, 0);

describe('bundled names and aliases', () => {
  it('each resolve to their own exercise', () => {
    const ambiguousNames = BUNDLED_EXERCISES.flatMap(exercise =>
      [exercise.name, ...exercise.aliases].filter(name => matchName(name) !== exercise),
    );

    expect(ambiguousNames).toEqual([]);
  });

  it('match at least 90% of the sets in real logs', () => {
    const rows = readLoggedNames();
    const matchedRows = rows.filter(row => matchName(row.name));

    expect(sumSetCounts(matchedRows) / sumSetCounts(rows)).toBeGreaterThanOrEqual(0.9);
  });

  it.each([
    ['Squat (Barbell)', 'barbell-back-squat'],
    ['Flat Barbell Bench Press', 'barbell-bench-press'],
    ['Bench Press (Smith Machine)', 'smith-bench-press'],
    ['Bicep Curl (Dumbbell)', 'dumbbell-curl'],
    ['Pull Up (Weighted)', 'pull-up'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Hip Adductor (Machine)', 'machine-hip-adduction'],
    ['Hip Abductor (Machine)', 'machine-hip-abduction'],
    ['High to Low Cable Fly', 'cable-crossover'],
    ['Low to High Cable Fly', 'cable-low-to-high-fly'],
    ['Internal rotation', 'cable-internal-rotation'],
    ['Crunch (Weighted)', 'crunch'],
    ['Weighted Crunch (Dumbbell)', 'dumbbell-crunch'],
  ])('match "%s" to %s', (name, expectedId) => {
    expect(matchName(name)?.id).toBe(expectedId);
  });

  it.each(['Rowing (Machine)', 'Weighted Sled Pull', 'Treadmill'])(
    'do not match "%s", a movement outside the catalog',
    name => {
      expect(matchName(name)).toBeUndefined();
    },
  );
});
