import { FileRefusedError } from '@/domain/fileProblem';
import type { SourceApp } from '@/domain/importBatch';
import type { WeightUnit } from '@/domain/units';

const WEIGHT_HEADERS: Record<WeightUnit, readonly string[]> = {
  kg: ['kg', 'weight kg', 'weight kgs', 'gewicht kg', 'poids kg'],
  lb: ['lb', 'lbs', 'weight lb', 'weight lbs', 'gewicht lb', 'poids lb'],
};

/** The headers of each field in all dialects, as `normalizeHeader` returns them. */
const FIELD_HEADERS = {
  start: ['date', 'datum', 'start time'],
  end: ['end time'],
  title: ['workout name', 'nom de l entraînement', 'title'],
  duration: ['duration', 'duration sec', 'workout duration', 'dauer', 'dauer sek', 'durée'],
  workoutNote: ['workout notes', 'workout notizen', 'notes d entraînement', 'description'],
  exercise: ['exercise name', 'name der übung', 'nom de l exercice', 'exercise title', 'exercise'],
  category: ['category'],
  exerciseNote: ['notes', 'notizen', 'exercise notes'],
  superset: ['superset id'],
  setType: ['set order', 'reihenfolge festlegen', 'ordre de la série', 'set type'],
  weight: ['weight', 'gewicht', 'poids', ...WEIGHT_HEADERS.kg, ...WEIGHT_HEADERS.lb],
  weightUnit: ['weight unit'],
  reps: ['reps', 'wiederh', 'réps'],
  seconds: ['seconds', 'sekunden', 'secondes', 'duration seconds', 'time'],
  distance: [
    'distance',
    'entfernung',
    'km',
    'mi',
    'distance km',
    'distance miles',
    'distance meters',
  ],
  distanceUnit: ['distance unit'],
  rpe: ['rpe'],
  setNote: ['comment', 'set notes'],
} as const satisfies Record<string, readonly string[]>;

export type Field = keyof typeof FIELD_HEADERS;
export type Column = { index: number; header: string };

export type Columns = {
  byField: Partial<Record<Field, Column>>;
  count: number;
  sourceApp: SourceApp;
  /** The unit that the weight column's header states. */
  weightUnit: WeightUnit | undefined;
};

const REQUIRED_COLUMN_NAMES = {
  start: 'Date',
  exercise: 'Exercise',
  weight: 'Weight',
  reps: 'Reps',
};
const MIN_KNOWN_HEADER_COUNT = 3;

const fieldsByHeader = new Map(
  Object.entries(FIELD_HEADERS).flatMap(([field, headers]) =>
    headers.map(header => [header, field as Field]),
  ),
);

function normalizeHeader(header: string): string {
  return header
    .normalize()
    .toLowerCase()
    .replace(/[\s_\-().'’]+/g, ' ')
    .trim();
}

export function isHeaderRow(cells: readonly string[]): boolean {
  const knownHeaders = cells.filter(cell => fieldsByHeader.has(normalizeHeader(cell)));
  return knownHeaders.length >= MIN_KNOWN_HEADER_COUNT;
}

/** Accepts `kg`, `kgs`, `lb` and `lbs`, alone or in the header of a weight column. */
export function parseWeightUnit(text: string): WeightUnit | undefined {
  return /\b(kg|lb)s?$/.exec(normalizeHeader(text))?.[1] as WeightUnit | undefined;
}

function identifySourceApp(exerciseHeader: string): SourceApp {
  switch (normalizeHeader(exerciseHeader)) {
    case 'exercise title':
      return 'Hevy';
    case 'exercise':
      return 'FitNotes';
    default:
      return 'Strong';
  }
}

/** Throws `FileRefusedError` when a required column is missing or a header appears twice. */
export function identifyColumns(headers: readonly string[]): Columns {
  const byField: Columns['byField'] = {};
  headers.forEach((header, index) => {
    const field = fieldsByHeader.get(normalizeHeader(header));
    if (!field) {
      return;
    }
    if (normalizeHeader(byField[field]?.header ?? '') === normalizeHeader(header)) {
      throw new FileRefusedError({ kind: 'duplicateColumn', column: header });
    }
    // A file can give the same weight in two units, and either column serves.
    byField[field] ??= { index, header: header.trim() };
  });
  for (const [field, column] of Object.entries(REQUIRED_COLUMN_NAMES)) {
    if (!(field in byField)) {
      throw new FileRefusedError({ kind: 'missingColumn', column });
    }
  }
  return {
    byField,
    count: headers.length,
    sourceApp: identifySourceApp(byField.exercise?.header ?? ''),
    weightUnit: parseWeightUnit(byField.weight?.header ?? ''),
  };
}
