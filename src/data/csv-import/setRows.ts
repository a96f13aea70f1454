import { LIMITS } from '@/domain/limits';
import { clamp } from '@/domain/numberRange';
import { toSetTypeFields, type SetType } from '@/domain/setTypes';
import type { WeightUnit } from '@/domain/units';
import { parseWeightUnit } from './columns';
import type { RowReader } from './rowReader';
import type { FileSet } from './workoutFile';

const SET_TYPES_BY_CELL = new Map<string, SetType>([
  ['normal', 'working'],
  ['w', 'warmup'],
  ['warmup', 'warmup'],
  ['d', 'drop'],
  ['dropset', 'drop'],
  ['f', 'failure'],
  ['failure', 'failure'],
]);

/**
 * Strong writes its rest timers and notes as rows, with a localised word such as `Rest Timer`,
 * `Ruhezeit` or `Note` as the set order. Unlike a set type, the word comes with no reps or weight.
 */
export function isAnnotationRow(reader: RowReader): boolean {
  const setType = reader.readCell('setType').toLowerCase();
  return (
    /^\D{3,}$/.test(setType) &&
    !SET_TYPES_BY_CELL.has(setType) &&
    reader.findNumber('reps') === 0 &&
    reader.findNumber('weight') === 0
  );
}

function findSetType(reader: RowReader): SetType | undefined {
  const isOrdinal = reader.findNumber('setType') !== undefined;
  return isOrdinal ? 'working' : SET_TYPES_BY_CELL.get(reader.readCell('setType').toLowerCase());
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
  const { kind, technique } = toSetTypeFields(setType ?? 'working');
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
