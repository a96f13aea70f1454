import { BufferAttribute, BufferGeometry } from 'three';
import { MeshBVH } from 'three-mesh-bvh';

export type TriangleMesh = { positions: Float64Array; triangles: Uint32Array };

function createGeometry({ positions, triangles }: TriangleMesh): BufferGeometry {
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(new Float32Array(positions), 3))
    .setIndex(new BufferAttribute(triangles, 1));
}

/** Area-weighted unit normals. */
export function computeVertexNormals(mesh: TriangleMesh): Float64Array {
  const geometry = createGeometry(mesh);
  geometry.computeVertexNormals();
  return new Float64Array(geometry.getAttribute('normal').array);
}

export function buildBvh({ positions, triangles }: TriangleMesh): MeshBVH {
  // MeshBVH reorders the index buffer that it is given.
  return new MeshBVH(createGeometry({ positions, triangles: triangles.slice() }));
}
