import { lightFormat } from 'date-fns/lightFormat';
import { SECOND_MS, type Timestamp } from '@/domain/calendar';
import type { RowAdjustment } from '@/domain/fileProblem';
import { hashText } from '@/domain/hash';
import type { DateCellParser } from './dateCells';
import type { RowReader } from './rowReader';
import type { FileExercise, FileWorkout } from './workoutFile';

/** Groups rows into workouts by start time and title, and into exercises by consecutive name. */
export type WorkoutCollector = {
  /** Returns the exercise that the row belongs to, after adding the row's notes to it. */
  addRow: (reader: RowReader, startedAt: Timestamp) => FileExercise;
  /** Oldest first, leaving out whatever has no set. */
  listWorkouts: () => FileWorkout[];
  adjustments: readonly RowAdjustment[];
};

const MAX_DURATION_SEC = 365 * 24 * 3600;

function addText(texts: Set<string>, text: string): void {
  if (text !== '') {
    texts.add(text);
  }
}

export function createWorkoutCollector(parseDate: DateCellParser): WorkoutCollector {
  const workoutsByKey = new Map<string, FileWorkout>();
  const adjustments: RowAdjustment[] = [];

  /** Returns NaN when the end or the duration can't be read. */
  function readDurationSec(reader: RowReader, startedAt: Timestamp): number {
    const endText = reader.readCell('end');
    return endText === ''
      ? (reader.findSeconds('duration') ?? NaN)
      : ((parseDate(endText) ?? NaN) - startedAt) / SECOND_MS;
  }

  function createWorkout(reader: RowReader, startedAt: Timestamp, title: string): FileWorkout {
    const durationSec = readDurationSec(reader, startedAt);
    const hasDuration = durationSec >= 0 && durationSec <= MAX_DURATION_SEC;
    const notes = new Set<string>();
    if (!hasDuration) {
      const text = reader.describeCell(reader.readCell('end') === '' ? 'duration' : 'end');
      notes.add(text);
      adjustments.push({ line: reader.line, text });
    }
    return {
      id: `${lightFormat(startedAt, 'yyyyMMddHHmmss')}-${hashText(title).toString(36)}`,
      title,
      categories: new Set(),
      notes,
      startedAt,
      endedAt: startedAt + (hasDuration ? Math.round(durationSec * SECOND_MS) : 0),
      exercises: [],
    };
  }

  function addRow(reader: RowReader, startedAt: Timestamp): FileExercise {
    const title = reader.readText('title');
    const key = `${startedAt} ${title}`;
    const workout = workoutsByKey.get(key) ?? createWorkout(reader, startedAt, title);
    workoutsByKey.set(key, workout);
    addText(workout.notes, reader.readText('workoutNote'));
    addText(workout.categories, reader.readText('category'));

    const name = reader.readText('exercise').replace(/\s+/g, ' ');
    let exercise = workout.exercises.at(-1);
    if (exercise?.name !== name) {
      const supersetId = reader.readCell('superset') || null;
      exercise = { name, notes: new Set(), supersetId, restSec: undefined, sets: [] };
      workout.exercises.push(exercise);
    }
    addText(exercise.notes, reader.readText('exerciseNote'));
    return exercise;
  }

  function listWorkouts(): FileWorkout[] {
    return [...workoutsByKey.values()]
      .map(workout => ({
        ...workout,
        exercises: workout.exercises.filter(exercise => exercise.sets.length > 0),
      }))
      .filter(workout => workout.exercises.length > 0)
      .sort((first, second) => first.startedAt - second.startedAt);
  }

  return { addRow, listWorkouts, adjustments };
}
