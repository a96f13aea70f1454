import type { MuscleId } from '../../../../src/domain/muscle';
import type { ControlMesh } from '../control/control-mesh';
import type { SparseMatrix } from '../geometry/sparse-matrix';

/**
 * The finished figure in the rest pose, both halves, in centimetres.
 * Vertices are duplicated along muscle borders and along the midline, so the three vertices of a
 * triangle always have the same muscle id.
 */
export type FigureSurface = {
  positions: Float32Array;
  normals: Float32Array;
  /** 3 vertex indices per triangle, counter-clockwise from outside. */
  triangles: Uint32Array;
  /** Per vertex; null is skin. */
  muscleIds: (MuscleId | null)[];
  /** Brightness per vertex, 0 to 1, which darkens each muscle towards its outline. 1 on skin. */
  edgeShading: Float32Array;
  /** Brightness per vertex, 0 to 1, from ambient occlusion in the rest pose. */
  occlusion: Float32Array;
  /** One row per vertex of weights over the control vertices. Each row sums to 1. */
  stencils: SparseMatrix;
  /** xyz per vertex: `positions` = `stencils` × `restControlMesh.positions` + `residuals`. */
  residuals: Float32Array;
  restControlMesh: ControlMesh;
};
