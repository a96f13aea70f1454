import type { NumberRange } from '@/domain/numberRange';
import type { ProgramPhase, ProgramTemplate } from '@/domain/program';
import type { PlannedExercise } from '@/domain/workoutPlan';

type LoadingPhase = Exclude<ProgramPhase, 'deload'>;

const toRange = (min: number, max: number): NumberRange => ({ min, max });

/** Loaded lifts get heavier with each phase. Bodyweight exercises gain reps instead. */
const REP_SCHEMES = {
  strength: { base: toRange(5, 5), build: toRange(5, 5), peak: toRange(3, 3) },
  heavy: { base: toRange(8, 10), build: toRange(6, 8), peak: toRange(4, 6) },
  moderate: { base: toRange(10, 12), build: toRange(8, 12), peak: toRange(8, 10) },
  light: { base: toRange(15, 20), build: toRange(12, 15), peak: toRange(10, 15) },
  bodyweightLow: { base: toRange(4, 8), build: toRange(6, 10), peak: toRange(8, 12) },
  bodyweightHigh: { base: toRange(8, 15), build: toRange(12, 20), peak: toRange(15, 25) },
  timed: { base: null, build: null, peak: null },
} satisfies Record<string, Record<LoadingPhase, NumberRange | null>>;

type Prescription = readonly [
  exerciseId: string,
  setCount: number,
  repScheme: keyof typeof REP_SCHEMES,
];

type ProgramDefinition = Omit<ProgramTemplate, 'weeks'> & {
  /** One for each week. */
  phases: readonly ProgramPhase[];
  /** Repeated in order across weeks, so 2 days at 3 a week give A B A, then B A B. */
  rotation: readonly { name: string; exercises: readonly Prescription[] }[];
};

export const SIX_WEEK_PHASES = ['base', 'base', 'build', 'build', 'peak', 'deload'] as const;
export const EIGHT_WEEK_PHASES = [
  'base',
  'base',
  'base',
  'build',
  'build',
  'peak',
  'peak',
  'deload',
] as const;

/** Explains progression for a program of loaded lifts with rep ranges. */
export const DOUBLE_PROGRESSION =
  'End each set one to three reps short of failure. When every set reaches the top of its range, add the smallest weight you can.';

/** A deload week halves the sets, rounding up, at the reps of the base phase. */
function planPrescription(
  [exerciseId, setCount, repScheme]: Prescription,
  phase: ProgramPhase,
): PlannedExercise {
  const isDeload = phase === 'deload';
  return {
    exerciseId,
    setCount: isDeload ? Math.ceil(setCount / 2) : setCount,
    repRange: REP_SCHEMES[repScheme][isDeload ? 'base' : phase],
    supersetId: null,
  };
}

export function defineProgram({ phases, rotation, ...fields }: ProgramDefinition): ProgramTemplate {
  const { daysPerWeek } = fields;
  const weeks = phases.map((phase, weekIndex) => {
    const firstIndex = (weekIndex * daysPerWeek) % rotation.length;
    const repeatedDays = Array.from({ length: daysPerWeek }, () => rotation).flat();
    const days = repeatedDays.slice(firstIndex, firstIndex + daysPerWeek).map(day => ({
      name: day.name,
      exercises: day.exercises.map(prescription => planPrescription(prescription, phase)),
    }));
    return { phase, days };
  });
  return { ...fields, weeks };
}
