import {
  CircleGeometry,
  Color,
  DirectionalLight,
  Group,
  HemisphereLight,
  Mesh,
  MeshBasicMaterial,
  MeshPhongMaterial,
  Scene,
} from 'three';
import type { MuscleId, PerMuscle } from '@/domain/muscle';
import type { Colors, ColorToken } from '@/ui/theme/tokens';
import type { BodyModel, BodyPart } from './bodyModel';

export type BodyAppearance = {
  colors: Colors;
  muscleColors: PerMuscle<ColorToken>;
  pressedMuscleId: MuscleId | undefined;
};

type BodyScene = {
  scene: Scene;
  updateScene: (appearance: BodyAppearance, azimuth: number) => void;
  dispose: () => void;
};

/** A key light, a fill light and two rim lights, as seen from the camera. */
const DIRECTIONAL_LIGHTS = [
  { intensity: 1.9, position: [-1.6, 2.4, 2.2] },
  { intensity: 0.45, position: [2.5, 0.2, 1.5] },
  { intensity: 1.1, position: [2, 1.2, -2.5] },
  { intensity: 0.6, position: [-2.5, 0.6, -2] },
] as const;
const HEMISPHERE_LIGHT = { skyColor: '#FFFFFF', groundColor: '#8D857C', intensity: 1.25 };
const MUSCLE_FINISH = { specular: '#303030', shininess: 26 };
const SKIN_FINISH = { specular: '#202020', shininess: 10 };
const PRESSED_EMISSIVE_INTENSITY = 0.55;
const SHADOW_RADIUS = 0.38;
const SHADOW_SEGMENT_COUNT = 64;

function createLights(): Group {
  const { skyColor, groundColor, intensity } = HEMISPHERE_LIGHT;
  const lights = new Group().add(new HemisphereLight(skyColor, groundColor, intensity));
  for (const { intensity, position } of DIRECTIONAL_LIGHTS) {
    const light = new DirectionalLight('#FFFFFF', intensity);
    light.position.fromArray(position);
    lights.add(light);
  }
  return lights;
}

/** Phong shading needs no texture and is cheaper for a phone than the standard material. */
function createPartMesh({ muscleId, geometry }: BodyPart) {
  const finish = muscleId ? MUSCLE_FINISH : SKIN_FINISH;
  const mesh = new Mesh(geometry, new MeshPhongMaterial({ vertexColors: true, ...finish }));
  return { muscleId, mesh };
}

export function createBodyScene(model: BodyModel): BodyScene {
  const background = new Color();
  const lights = createLights();
  const parts = model.parts.map(createPartMesh);
  const shadow = new Mesh(
    new CircleGeometry(SHADOW_RADIUS, SHADOW_SEGMENT_COUNT).rotateX(-Math.PI / 2),
    new MeshBasicMaterial(),
  );
  const meshes = [shadow, ...parts.map(part => part.mesh)];
  const scene = new Scene().add(lights, ...meshes);
  scene.background = background;

  function updateScene(appearance: BodyAppearance, azimuth: number): void {
    const { colors, muscleColors, pressedMuscleId } = appearance;
    lights.rotation.y = azimuth;
    background.set(colors.background);
    shadow.material.color.set(colors.surfaceInset);
    for (const { muscleId, mesh } of parts) {
      const { material } = mesh;
      material.color.set(colors[muscleId ? muscleColors[muscleId] : 'bodySkin']);
      material.emissive.copy(material.color);
      material.emissiveIntensity = muscleId === pressedMuscleId ? PRESSED_EMISSIVE_INTENSITY : 0;
    }
  }

  function dispose(): void {
    for (const { geometry, material } of meshes) {
      geometry.dispose();
      material.dispose();
    }
  }

  return { scene, updateScene, dispose };
}
