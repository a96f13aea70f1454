import { toLocalDate, type Timestamp } from '@/domain/calendar';
import type { Exercise, Measurement } from '@/domain/exercise';
import { isAssistedName } from '@/domain/exerciseSuggestion';
import type { RowAdjustment } from '@/domain/fileProblem';
import { LIMITS } from '@/domain/limits';
import { clamp } from '@/domain/numberRange';
import { convertToKilograms, type WeightUnit } from '@/domain/units';
import type { FinishedWorkout, SetEntry } from '@/domain/workout';
import { getDefaultRestSec } from '@/domain/workoutPlan';
import type { FileSet, FileWorkout } from './workoutFile';

export type ConversionContext = {
  /** For weights whose unit the file does not state. */
  unit: WeightUnit;
  /** For a workout with no title and no category. */
  defaultName: string;
  getExerciseByName: (name: string) => Exercise;
  reportAdjustment: (adjustment: RowAdjustment) => void;
};

function convertSet(
  fileSet: FileSet,
  id: string,
  fields: { completedAt: Timestamp; measurement: Measurement; isAssisted: boolean },
  context: ConversionContext,
): SetEntry {
  const { line, kind, technique, rpe, seconds } = fileSet;
  const unit = fileSet.unit ?? context.unit;
  // Some lifters enter assistance as a negative weight.
  const weight = fields.measurement === 'assisted-reps' ? Math.abs(fileSet.weight) : fileSet.weight;
  // As a load, assistance would add volume and set weight records, so only the note keeps it.
  const hasWeightField = !fields.isAssisted || fields.measurement === 'assisted-reps';
  const weightKg = hasWeightField ? clamp(convertToKilograms(weight, unit), LIMITS.weightKg) : 0;
  const reps = clamp(Math.floor(fileSet.reps), LIMITS.reps);
  const durationSec = clamp(Math.round(seconds), LIMITS.durationSec);
  const isTimedHold = fields.measurement === 'duration' && reps === 0 && durationSec > 0;

  const extraValues = [
    ...fileSet.extraValues,
    weightKg !== convertToKilograms(weight, unit) && `${weight} ${unit}`,
    reps !== fileSet.reps && `× ${fileSet.reps}`,
    durationSec !== Math.round(seconds) && `${seconds} s`,
  ].filter(text => text !== false);
  extraValues.forEach(text => context.reportAdjustment({ line, text }));

  return {
    id,
    weightKg,
    reps: isTimedHold ? 1 : reps,
    durationSec: durationSec > 0 ? durationSec : null,
    kind,
    technique,
    rpe,
    note: [fileSet.note, ...extraValues].filter(Boolean).join('\n'),
    done: true,
    completedAt: fields.completedAt,
  };
}

export function convertWorkout(workout: FileWorkout, context: ConversionContext): FinishedWorkout {
  const { id, startedAt, endedAt } = workout;
  const exercises = workout.exercises.map((fileExercise, exerciseIndex) => {
    const exercise = context.getExerciseByName(fileExercise.name);
    const { measurement } = exercise;
    const setFields = {
      completedAt: startedAt,
      measurement,
      isAssisted: isAssistedName(fileExercise.name),
    };
    const restSec = fileExercise.restSec ?? getDefaultRestSec(exercise);
    return {
      id: `${id}-${exerciseIndex}`,
      exerciseId: exercise.id,
      note: [...fileExercise.notes].join('\n'),
      restSec: clamp(Math.round(restSec), LIMITS.restSec),
      supersetId: fileExercise.supersetId,
      repRange: null,
      sets: fileExercise.sets.map((fileSet, setIndex) => {
        const setId = `${id}-${exerciseIndex}-${setIndex}`;
        return convertSet(fileSet, setId, setFields, context);
      }),
    };
  });
  return {
    id,
    name: workout.title || [...workout.categories].join(', ') || context.defaultName,
    note: [...workout.notes].join('\n'),
    source: 'import',
    status: 'finished',
    startedAt,
    endedAt,
    localDate: toLocalDate(startedAt),
    programRunId: null,
    programPosition: null,
    exercises,
  };
}
