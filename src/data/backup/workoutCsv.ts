import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { SECOND_MS } from '@/domain/calendar';
import type { ExerciseLookup } from '@/domain/exercise';
import { convertFromKilograms, type WeightUnit } from '@/domain/units';
import { roundToDecimals } from '@/domain/numberRange';
import type { FinishedWorkout, SetEntry } from '@/domain/workout';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's own pattern misses text that has a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;
const WEIGHT_DECIMAL_COUNT = 4;

function getSetOrder(set: SetEntry, workingSetNumber: number): string | number {
  if (set.kind === 'warmup') {
    return 'W';
  }
  return set.technique ? { drop: 'D', failure: 'F' }[set.technique] : workingSetNumber;
}

/** One row a set, with Strong's column names, which other apps and Sinew's importer read. */
export function formatWorkoutCsv(
  workouts: readonly FinishedWorkout[],
  getExercise: ExerciseLookup,
  unit: WeightUnit,
): string {
  const fields = [
    'Date',
    'Workout Name',
    'Duration (sec)',
    'Exercise Name',
    'Set Order',
    `Weight (${unit})`,
    'Reps',
    'RPE',
    'Seconds',
    'Set Notes',
    'Notes',
    'Workout Notes',
  ];
  const data = workouts.flatMap(workout => {
    const date = lightFormat(workout.startedAt, 'yyyy-MM-dd HH:mm:ss');
    const durationSec = Math.round((workout.endedAt - workout.startedAt) / SECOND_MS);
    return workout.exercises.flatMap(({ exerciseId, note, sets }) => {
      const workingSets = sets.filter(set => set.kind === 'working');
      return sets.map(set => [
        date,
        workout.name,
        durationSec,
        getExercise(exerciseId).name,
        getSetOrder(set, workingSets.indexOf(set) + 1),
        roundToDecimals(convertFromKilograms(set.weightKg, unit), WEIGHT_DECIMAL_COUNT),
        set.reps,
        set.rpe,
        set.durationSec,
        set.note,
        note,
        workout.note,
      ]);
    });
  });
  // Every text is quoted, so that a spreadsheet that splits at semicolons finds no formula inside.
  const needsQuotes = (value: unknown) => typeof value === 'string' && value !== '';
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_START, quotes: needsQuotes })
  );
}
