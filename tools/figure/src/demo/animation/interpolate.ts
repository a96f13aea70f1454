/** The segment from `start` to `end`, with its neighbours. An open end has no neighbour. */
export type SegmentValues<Value> = { before?: Value; start: Value; end: Value; after?: Value };

export type SegmentTime = {
  /** The durations of the previous, the current and the next segment. */
  durations: [number, number, number];
  /** The position within the current segment, in [0, 1]. */
  fraction: number;
};

/** The harmonic mean keeps the curve monotone; it is zero at an extremum or a plateau. */
function getTangent(incomingSlope: number, outgoingSlope: number): number {
  const product = incomingSlope * outgoingSlope;
  return product > 0 ? (2 * product) / (incomingSlope + outgoingSlope) : 0;
}

/** Evaluates a monotone cubic Hermite curve, which never overshoots a keyframe. */
export function interpolateNumber(values: SegmentValues<number>, time: SegmentTime): number {
  const { before, start, end, after } = values;
  const [previousDuration, duration, nextDuration] = time.durations;
  const slope = (end - start) / duration;
  const startTangent =
    before === undefined ? slope : getTangent((start - before) / previousDuration, slope);
  const endTangent = after === undefined ? slope : getTangent(slope, (after - end) / nextDuration);
  const t = time.fraction;
  return (
    start +
    (end - start) * t * t * (3 - 2 * t) +
    duration * t * (1 - t) * (startTangent * (1 - t) - endTangent * t)
  );
}

export function mapSegmentValues<Input, Output>(
  { before, start, end, after }: SegmentValues<Input>,
  getOutput: (input: Input) => Output,
): SegmentValues<Output> {
  return {
    before: before === undefined ? undefined : getOutput(before),
    start: getOutput(start),
    end: getOutput(end),
    after: after === undefined ? undefined : getOutput(after),
  };
}

/** Interpolates every number nested in values of equal structure. Other leaves come from `start`. */
export function interpolateFields<Value>(values: SegmentValues<Value>, time: SegmentTime): Value {
  const { start } = values;
  if (typeof start === 'number') {
    return interpolateNumber(values as SegmentValues<number>, time) as Value;
  }
  if (typeof start !== 'object' || start === null) return start;
  const interpolateField = (key: string): unknown =>
    interpolateFields(
      mapSegmentValues(values, value => value[key as keyof Value]),
      time,
    );
  const keys = Object.keys(start);
  if (Array.isArray(start)) return keys.map(interpolateField) as Value;
  return Object.fromEntries(keys.map(key => [key, interpolateField(key)])) as Value;
}
