import { LIMITS } from '@/domain/limits';
import { clamp } from '@/domain/numberRange';
import type { WeightUnit } from '@/domain/units';
import { parseWeightUnit } from './columns';
import type { RowReader } from './rowReader';
import type { FileSet } from './workoutFile';

type SetType = Pick<FileSet, 'kind' | 'technique'>;

const WORKING_SET: SetType = { kind: 'working', technique: null };
const WARM_UP_SET: SetType = { kind: 'warmup', technique: null };
const DROP_SET: SetType = { kind: 'working', technique: 'drop' };
const FAILURE_SET: SetType = { kind: 'working', technique: 'failure' };

const SET_TYPES = new Map([
  ['normal', WORKING_SET],
  ['w', WARM_UP_SET],
  ['warmup', WARM_UP_SET],
  ['d', DROP_SET],
  ['dropset', DROP_SET],
  ['f', FAILURE_SET],
  ['failure', FAILURE_SET],
]);

/**
 * Strong writes its rest timers and notes as rows, with a localised word such as `Rest Timer`,
 * `Ruhezeit` or `Note` as the set order. Unlike a set type, the word comes with no reps or weight.
 */
export function isAnnotationRow(reader: RowReader): boolean {
  const setType = reader.readCell('setType').toLowerCase();
  return (
    /^\D{3,}$/.test(setType) &&
    !SET_TYPES.has(setType) &&
    reader.findNumber('reps') === 0 &&
    reader.findNumber('weight') === 0
  );
}

function findSetType(reader: RowReader): SetType | undefined {
  const isOrdinal = reader.findNumber('setType') !== undefined;
  return isOrdinal ? WORKING_SET : SET_TYPES.get(reader.readCell('setType').toLowerCase());
}

/** Returns null for no rating, and undefined for one that is not on the scale. */
function findRpe(reader: RowReader): number | null | undefined {
  const rpe = reader.findNumber('rpe');
  if (rpe === 0) {
    return null;
  }
  return rpe !== undefined && rpe === clamp(rpe, LIMITS.rpe) ? rpe : undefined;
}

function readUnit(reader: RowReader, headerUnit: WeightUnit | undefined): WeightUnit | undefined {
  const unitText = reader.readCell('weightUnit');
  if (unitText === '') {
    return headerUnit;
  }
  const unit = parseWeightUnit(unitText);
  if (!unit) {
    reader.reportProblem('unit', 'weightUnit');
  }
  return unit;
}

export function readSetRow(reader: RowReader, headerUnit: WeightUnit | undefined): FileSet {
  const setType = findSetType(reader);
  const rpe = findRpe(reader);
  const hasDistance = reader.findNumber('distance') !== 0;
  const seconds = reader.findSeconds('seconds');
  if (seconds === undefined) {
    reader.reportProblem('duration', 'seconds');
  }
  const extraValues = [
    hasDistance && `${reader.describeCell('distance')} ${reader.readCell('distanceUnit')}`.trim(),
    setType === undefined && reader.describeCell('setType'),
    rpe === undefined && reader.describeCell('rpe'),
  ];
  const { kind, technique } = setType ?? WORKING_SET;
  return {
    kind,
    technique,
    line: reader.line,
    weight: reader.readNumber('weight'),
    unit: readUnit(reader, headerUnit),
    reps: reader.readNumber('reps'),
    seconds: seconds ?? 0,
    rpe: rpe ?? null,
    note: reader.readText('setNote'),
    isCardio: hasDistance || reader.readCell('category').toLowerCase() === 'cardio',
    extraValues: extraValues.filter(text => text !== false),
  };
}
