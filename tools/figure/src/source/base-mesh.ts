import { z } from 'zod';
import type { SourceDefinition } from './figure-definition';
import { readSourceJson } from './package-files';

export const INFLUENCES_PER_VERTEX = 4;

/** A face record holds a type, 4 vertex indices, a material index and 4 UV indices. */
const FACE_RECORD_LENGTH = 10;
const FACE_MATERIAL_OFFSET = 5;

const modelSchema = z.object({
  vertices: z.array(z.number()),
  faces: z.array(z.number()),
  skinIndices: z.array(z.number()),
  skinWeights: z.array(z.number()),
  materials: z.array(z.object({ DbgName: z.string() })),
  bones: z.array(z.object({ name: z.string(), parent: z.int() })),
  metadata: z.object({ joint_pos_idxs: z.record(z.string(), z.array(z.int())) }),
});
type Model = z.infer<typeof modelSchema>;

export type SourceBone = {
  name: string;
  /** -1 for the root. A parent precedes its children. */
  parentIndex: number;
  /** A joint is the mean of its helper vertices. */
  headVertices: number[];
  tailVertices: number[];
};

/** The unmorphed MakeHuman mesh in decimetres, including its helper vertices. */
export type BaseMesh = {
  positions: Float64Array;
  bodyQuads: Uint32Array;
  eyeQuads: Uint32Array;
  bones: SourceBone[];
  skinIndices: Uint16Array;
  skinWeights: Float64Array;
};

function selectQuads(faces: number[], materialIndices: number[]): Uint32Array {
  const quads: number[] = [];
  for (let offset = 0; offset < faces.length; offset += FACE_RECORD_LENGTH) {
    if (materialIndices.includes(faces[offset + FACE_MATERIAL_OFFSET])) {
      quads.push(...faces.slice(offset + 1, offset + FACE_MATERIAL_OFFSET));
    }
  }
  return Uint32Array.from(quads);
}

/** The model lists each bone twice: `NAME____head`, then its child `NAME`. */
function toBoneIndex(entryIndex: number): number {
  return Math.floor(entryIndex / 2);
}

function readBones({ bones, metadata }: Model): SourceBone[] {
  return bones
    .filter(entry => entry.name.endsWith('____head'))
    .map(entry => {
      const name = entry.name.replace('____head', '');
      return {
        name,
        parentIndex: toBoneIndex(entry.parent),
        headVertices: metadata.joint_pos_idxs[entry.name],
        tailVertices: metadata.joint_pos_idxs[`${name}____tail`],
      };
    });
}

function normalizeSkinWeights(weights: number[]): Float64Array {
  return Float64Array.from(weights, (weight, index) => {
    const start = index - (index % INFLUENCES_PER_VERTEX);
    const total = weights
      .slice(start, start + INFLUENCES_PER_VERTEX)
      .reduce((sum, value) => sum + value);
    return total > 0 ? weight / total : 0;
  });
}

export function loadBaseMesh(source: SourceDefinition): BaseMesh {
  const model = modelSchema.parse(readSourceJson(source, source.modelFile));
  const materialNames = model.materials.map(material => material.DbgName);
  const eyeMaterialIndices = source.eyeMaterialNames.map(name => materialNames.indexOf(name));
  return {
    positions: Float64Array.from(model.vertices),
    bodyQuads: selectQuads(model.faces, [source.bodyMaterialIndex]),
    eyeQuads: selectQuads(model.faces, eyeMaterialIndices),
    bones: readBones(model),
    skinIndices: Uint16Array.from(model.skinIndices, toBoneIndex),
    skinWeights: normalizeSkinWeights(model.skinWeights),
  };
}
