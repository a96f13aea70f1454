import { MathUtils } from 'three';

/** A vertex inserted at `fraction` of the way from vertex `start` to vertex `end`. */
export type EdgePoint = { start: number; end: number; fraction: number };

export type CutMesh = {
  /** The triangles inside each field's contour. */
  regions: number[][];
  /** The triangles outside all contours. */
  remainder: number[];
  /** The inserted vertices, numbered after the original ones. One may refer to an earlier one. */
  edgePoints: EdgePoint[];
};

export type CuttingOptions = {
  level: number;
  /** Keeps inserted vertices off the ends of an edge, which would give degenerate triangles. */
  edgeFractionRange: [number, number];
};

/** Appends to a vertex attribute its interpolated values at `edgePoints`. */
export function extendAttribute(
  values: ArrayLike<number>,
  itemSize: number,
  edgePoints: EdgePoint[],
): Float64Array {
  const extended = new Float64Array(values.length + edgePoints.length * itemSize);
  extended.set(values);
  edgePoints.forEach(({ start, end, fraction }, index) => {
    for (let component = 0; component < itemSize; component++) {
      extended[values.length + index * itemSize + component] = MathUtils.lerp(
        extended[start * itemSize + component],
        extended[end * itemSize + component],
        fraction,
      );
    }
  });
  return extended;
}

function splitTriangles(
  triangles: ArrayLike<number>,
  isInside: (vertex: number) => boolean,
  splitEdge: (first: number, second: number) => number,
) {
  const inside: number[] = [];
  const outside: number[] = [];
  const getSide = (vertex: number): number[] => (isInside(vertex) ? inside : outside);

  for (let offset = 0; offset < triangles.length; offset += 3) {
    let a = triangles[offset];
    let b = triangles[offset + 1];
    let c = triangles[offset + 2];
    if (getSide(a) === getSide(b) && getSide(b) === getSide(c)) {
      getSide(a).push(a, b, c);
      continue;
    }
    // Rotate the corners until `a` is alone on its side.
    while (getSide(b) !== getSide(c)) [a, b, c] = [b, c, a];
    const ab = splitEdge(a, b);
    const ac = splitEdge(a, c);
    getSide(a).push(a, ab, ac);
    getSide(b).push(ab, b, c, ab, c, ac);
  }
  return { inside, outside };
}

/** Splits `triangles` where each per-vertex field crosses `level`. The regions must not overlap. */
export function cutAlongContours(
  triangles: Uint32Array,
  fields: Float32Array[],
  { level, edgeFractionRange }: CuttingOptions,
): CutMesh {
  const edgePoints: EdgePoint[] = [];
  const regions: number[][] = [];
  let remainder = Array.from(triangles);

  for (const field of fields) {
    const values = extendAttribute(field, 1, edgePoints);
    const vertexByEdge = new Map<number, number>();
    const splitEdge = (first: number, second: number): number => {
      const [start, end] = first < second ? [first, second] : [second, first];
      const edgeKey = start * values.length + end;
      let vertex = vertexByEdge.get(edgeKey);
      if (vertex === undefined) {
        vertex = field.length + edgePoints.length;
        vertexByEdge.set(edgeKey, vertex);
        const fraction = MathUtils.inverseLerp(values[start], values[end], level);
        edgePoints.push({ start, end, fraction: MathUtils.clamp(fraction, ...edgeFractionRange) });
      }
      return vertex;
    };
    const { inside, outside } = splitTriangles(
      remainder,
      vertex => values[vertex] > level,
      splitEdge,
    );
    regions.push(inside);
    remainder = outside;
  }
  return { regions, remainder, edgePoints };
}
