import type { Demo } from '../data/resolve-demo';
import { CHECK_RANGES, type CheckName, type CheckRange } from '../settings';

export type Measurement = {
  check: CheckName;
  /** The limb, bone or part that was measured. */
  subject: string;
  value: number;
  hint?: string;
};

export type FrameMeasurement = Measurement & { frameLabel: string };

/** The worst frame of one check on one subject. */
export type Failure = FrameMeasurement & { range: CheckRange; frameCount: number };

/** Absorbs floating-point noise at a limit, such as a straight knee at 0. */
const TOLERANCE = 0.005;

function getExcess(value: number, [minimum, maximum]: CheckRange): number {
  if (Number.isNaN(value)) return Infinity;
  return Math.max((minimum ?? -Infinity) - value, value - (maximum ?? Infinity));
}

export function findFailures(
  measurements: FrameMeasurement[],
  exceptions: Demo['checkExceptions'] = {},
): Failure[] {
  const failures = new Map<string, Failure>();
  for (const measurement of measurements) {
    const range = exceptions[measurement.check]?.range ?? CHECK_RANGES[measurement.check];
    const excess = getExcess(measurement.value, range);
    if (excess <= TOLERANCE) continue;
    const key = `${measurement.check} ${measurement.subject}`;
    const previous = failures.get(key);
    const worst =
      previous && getExcess(previous.value, range) >= excess - TOLERANCE ? previous : measurement;
    failures.set(key, { ...worst, range, frameCount: (previous?.frameCount ?? 0) + 1 });
  }
  return [...failures.values()];
}

export function formatFailure(exerciseId: string, failure: Failure): string {
  const { frameLabel, check, subject, value, range, frameCount, hint } = failure;
  const bounds = `[${range[0] ?? '-inf'}, ${range[1] ?? 'inf'}]`;
  const details = `${frameCount} failing frame(s)${hint ? `; ${hint}` : ''}`;
  return `FAIL ${exerciseId} ${frameLabel}: ${check} ${subject} = ${value.toFixed(2)}, expected ${bounds} (${details})`;
}

export function formatPoint(point: { x: number; y: number; z: number }): string {
  return `[${[point.x, point.y, point.z].map(value => Number(value.toFixed(1))).join(', ')}]`;
}
