import { findBundledExercise } from '@/content/catalog';
import { CIRCUIT_TEMPLATES } from '@/content/circuits';
import { hiitCircuitSchema } from '@/data/schemas/planSchemas';

it('offers seven circuits with distinct ids', () => {
  expect(new Set(CIRCUIT_TEMPLATES.map(circuit => circuit.id)).size).toBe(7);
});

describe.each(CIRCUIT_TEMPLATES)('$name', circuit => {
  it('uses only bundled exercises', () => {
    expect(circuit.exerciseIds.filter(id => !findBundledExercise(id))).toEqual([]);
  });

  it('is within the limits of a stored circuit', () => {
    expect(hiitCircuitSchema.safeParse(circuit).error).toBeUndefined();
  });

  it('gives each exercise the same number of rounds', () => {
    expect(circuit.rounds % circuit.exerciseIds.length).toBe(0);
  });
});
