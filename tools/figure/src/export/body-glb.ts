import {
  Document,
  NodeIO,
  VertexLayout,
  type Accessor,
  type Primitive,
  type TypedArray,
} from '@gltf-transform/core';
import { KHRMeshQuantization } from '@gltf-transform/extensions';
import { MUSCLE_IDS, type MuscleId } from '../../../../src/domain/muscle';
import { compactFaces } from '../geometry/faces';
import { gatherItems } from '../geometry/vectors';
import type { FigureSurface } from '../surface/figure-surface';

const SKIN_NODE_NAME = 'body';
const METERS_PER_CENTIMETER = 0.01;
const INT8_MAXIMUM = 127;
const UINT8_MAXIMUM = 255;

type BodySurface = Pick<
  FigureSurface,
  'positions' | 'normals' | 'triangles' | 'muscleIds' | 'edgeShading' | 'occlusion'
>;

function createPrimitive(
  document: Document,
  surface: BodySurface,
  muscleId: MuscleId | null,
): Primitive {
  const triangles = surface.triangles.filter(vertex => surface.muscleIds[vertex] === muscleId);
  if (triangles.length === 0)
    throw new Error(`The surface has no triangles with muscleId ${muscleId}.`);
  const { faces, sourceVertices } = compactFaces(triangles);

  const positions = Float32Array.from(
    gatherItems(surface.positions, sourceVertices, 3),
    value => value * METERS_PER_CENTIMETER,
  );
  const normals = Int8Array.from(gatherItems(surface.normals, sourceVertices, 3), value =>
    Math.round(value * INT8_MAXIMUM),
  );
  const colors = Uint8Array.from({ length: sourceVertices.length * 3 }, (_, offset) => {
    const vertex = sourceVertices[Math.floor(offset / 3)];
    return Math.round(surface.edgeShading[vertex] * surface.occlusion[vertex] * UINT8_MAXIMUM);
  });

  const [buffer] = document.getRoot().listBuffers();
  const createAccessor = (type: 'SCALAR' | 'VEC3', array: TypedArray): Accessor =>
    document.createAccessor().setType(type).setArray(array).setBuffer(buffer);
  return document
    .createPrimitive()
    .setIndices(createAccessor('SCALAR', new Uint16Array(faces)))
    .setAttribute('POSITION', createAccessor('VEC3', positions))
    .setAttribute('NORMAL', createAccessor('VEC3', normals).setNormalized(true))
    .setAttribute('COLOR_0', createAccessor('VEC3', colors).setNormalized(true));
}

/** Encodes one node per muscle id and one for the skin, in metres, with baked shading as vertex colours. */
export async function encodeBodyGlb(surface: BodySurface): Promise<Uint8Array> {
  const document = new Document();
  document.createBuffer();
  // This extension only permits 8-bit normals; it needs no decoder.
  document.createExtension(KHRMeshQuantization).setRequired(true);
  const scene = document.createScene();
  document.getRoot().setDefaultScene(scene);

  for (const muscleId of [...MUSCLE_IDS, null]) {
    const mesh = document.createMesh().addPrimitive(createPrimitive(document, surface, muscleId));
    scene.addChild(document.createNode(muscleId ?? SKIN_NODE_NAME).setMesh(mesh));
  }
  return new NodeIO()
    .setVertexLayout(VertexLayout.SEPARATE)
    .registerExtensions([KHRMeshQuantization])
    .writeBinary(document);
}
