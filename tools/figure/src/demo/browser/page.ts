import {
  BufferAttribute,
  BufferGeometry,
  Color,
  DataTexture,
  Group,
  LinearFilter,
  Matrix4,
  Mesh,
  PerspectiveCamera,
  PlaneGeometry,
  RedFormat,
  Scene,
  Vector3,
  WebGLRenderer,
} from 'three';
import { RENDER_SETTINGS } from '../settings';
import { addLights } from './lights';
import { createBodyMaterial, createFloorMaterial } from './materials';
import { updatePropMeshes } from './prop-meshes';
import {
  type BufferName,
  type CameraView,
  FLOOR_SHADOW_SIZE,
  type FloorArea,
  type FrameRequest,
  type PageApi,
} from './protocol';

/** Just above a mat, so that the shadow also falls on it. */
const FLOOR_SHADOW_Y = 0.45;

async function fetchBuffer(name: BufferName): Promise<ArrayBuffer> {
  return (await fetch(`/${name}`)).arrayBuffer();
}

// On a software rasteriser, multisampling and shadow maps each double the cost of a frame.
const renderer = new WebGLRenderer({ antialias: false });
const camera = new PerspectiveCamera(RENDER_SETTINGS.verticalFieldOfView, 1);
const scene = new Scene();
scene.background = new Color(RENDER_SETTINGS.backgroundColor);
addLights(scene, camera);

const geometry = new BufferGeometry();
const body = new Mesh(geometry, createBodyMaterial());
body.frustumCulled = false;
const props = new Group();
const subject = new Group().add(body, props);

const floorTexture = new DataTexture(null, FLOOR_SHADOW_SIZE, FLOOR_SHADOW_SIZE, RedFormat);
floorTexture.magFilter = LinearFilter;
floorTexture.minFilter = LinearFilter;
const floor = new Mesh(
  new PlaneGeometry().rotateX(-Math.PI / 2),
  createFloorMaterial(floorTexture),
);
scene.add(subject, floor);

/** Fills two xyz attributes from the two halves of a buffer. */
async function loadAttributePair(bufferName: BufferName, names: [string, string]): Promise<void> {
  const values = new Float32Array(await fetchBuffer(bufferName));
  const length = values.length / 2;
  names.forEach((name, index) => {
    if (!geometry.hasAttribute(name)) {
      geometry.setAttribute(name, new BufferAttribute(new Float32Array(length), 3));
    }
    const attribute = geometry.getAttribute(name);
    attribute.array.set(values.subarray(index * length, (index + 1) * length));
    attribute.needsUpdate = true;
  });
}

async function loadTopology(): Promise<void> {
  geometry.setIndex(new BufferAttribute(new Uint32Array(await fetchBuffer('triangles')), 1));
  const distances = new Float32Array(await fetchBuffer('shortsDistances'));
  geometry.setAttribute('shortsDistance', new BufferAttribute(distances, 1));
}

async function loadFloor({ minimumX, minimumZ, sizeCm }: FloorArea): Promise<void> {
  floorTexture.image.data = new Uint8Array(await fetchBuffer('floorShadow'));
  floorTexture.needsUpdate = true;
  floor.scale.setScalar(sizeCm);
  floor.position.set(minimumX + sizeCm / 2, FLOOR_SHADOW_Y, minimumZ + sizeCm / 2);
}

function aimCamera({ position, rotation, center, radius }: CameraView): void {
  camera.position.fromArray(position);
  camera.quaternion.setFromRotationMatrix(new Matrix4().fromArray(rotation));
  const distance = camera.position.distanceTo(new Vector3().fromArray(center));
  camera.near = Math.max(distance - 2 * radius, 10);
  camera.far = distance + 3 * radius;
  camera.updateProjectionMatrix();
}

async function renderFrame(requestJson: string): Promise<void> {
  const request = JSON.parse(requestJson) as FrameRequest;
  const size = request.sizePixels;
  await Promise.all([
    geometry.index ?? loadTopology(),
    request.hasNewColors && loadAttributePair('colors', ['skinColor', 'shortsColor']),
    loadAttributePair('vertices', ['position', 'normal']),
    loadFloor(request.floor),
  ]);
  updatePropMeshes(props, request.solids);
  subject.position.z = -request.cameraTravelCm;
  aimCamera(request.camera);
  if (renderer.domElement.width !== size) renderer.setSize(size, size, false);
  renderer.render(scene, camera);

  const context = renderer.getContext();
  const pixels = new Uint8Array(size * size * 4);
  context.readPixels(0, 0, size, size, context.RGBA, context.UNSIGNED_BYTE, pixels);
  // A Blob is streamed, whereas the DevTools protocol would copy a typed array into its events.
  await fetch('/pixels', { method: 'PUT', body: new Blob([pixels]) });
}

Object.assign(globalThis, { renderFrame } satisfies PageApi);
