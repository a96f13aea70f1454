import { Mesh, type BufferGeometry, type Object3D } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { MUSCLES } from '@/content/muscles';
import { MUSCLE_IDS, type MuscleId } from '@/domain/muscle';
import { splitIntoClusters, type TriangleCluster } from './triangleClusters';

const SKIN_MESH_NAME = 'body';

export type BodyPart = {
  /** Null for the skin. */
  muscleId: MuscleId | null;
  geometry: BufferGeometry;
  clusters: TriangleCluster[];
};

/** Holds no GL resource, so it outlives a context. */
export type BodyModel = { parts: BodyPart[] };

function readPart(scene: Object3D, muscleId: MuscleId | null): BodyPart {
  const meshName = muscleId ? MUSCLES[muscleId].meshId : SKIN_MESH_NAME;
  const mesh = scene.getObjectByName(meshName);
  if (!(mesh instanceof Mesh)) {
    throw new RangeError(`the body model must have a mesh named "${meshName}"`);
  }
  const { geometry } = mesh as Mesh;
  return { muscleId, geometry, clusters: splitIntoClusters(geometry) };
}

export async function parseBodyModel(glbBytes: ArrayBuffer): Promise<BodyModel> {
  const { scene } = await new GLTFLoader().parseAsync(glbBytes, '');
  return { parts: [null, ...MUSCLE_IDS].map(muscleId => readPart(scene, muscleId)) };
}
