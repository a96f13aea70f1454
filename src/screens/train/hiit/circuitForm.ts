import type { HiitCircuit, HiitTiming } from '@/domain/hiitCircuit';
import { LIMITS } from '@/domain/limits';
import { parseNumberInput, readNumberInput, type NumberRule } from '@/domain/numberInput';

export type TimingField = keyof HiitTiming;

/** Numbers are held as their raw text. */
export type CircuitFormValues = Record<TimingField, string> & {
  name: string;
  exerciseIds: string[];
};

export const TIMING_RULES: Record<TimingField, NumberRule> = {
  workSec: LIMITS.hiitWorkSec,
  restSec: LIMITS.hiitRestSec,
  rounds: LIMITS.hiitRounds,
  leadInSec: LIMITS.hiitLeadInSec,
};

const TIMING_FIELDS = ['workSec', 'restSec', 'rounds', 'leadInSec'] as const;

export function toFormValues(circuit: Omit<HiitCircuit, 'id'>): CircuitFormValues {
  return {
    name: circuit.name,
    workSec: String(circuit.workSec),
    restSec: String(circuit.restSec),
    rounds: String(circuit.rounds),
    leadInSec: String(circuit.leadInSec),
    exerciseIds: [...circuit.exerciseIds],
  };
}

/** Returns undefined while any number is invalid. */
export function parseTiming(values: CircuitFormValues): HiitTiming | undefined {
  if (!TIMING_FIELDS.every(field => parseNumberInput(values[field], TIMING_RULES[field]).isValid)) {
    return undefined;
  }
  const readField = (field: TimingField) => readNumberInput(values[field], TIMING_RULES[field]);
  return {
    workSec: readField('workSec'),
    restSec: readField('restSec'),
    rounds: readField('rounds'),
    leadInSec: readField('leadInSec'),
  };
}

/** Returns undefined while any field is invalid or there is no exercise. */
export function parseCircuit(id: string, values: CircuitFormValues): HiitCircuit | undefined {
  const timing = parseTiming(values);
  const name = values.name.trim();
  const { exerciseIds } = values;
  return timing && name && exerciseIds.length > 0
    ? { id, name, ...timing, exerciseIds }
    : undefined;
}
