import { type Camera, DirectionalLight, HemisphereLight, type Scene } from 'three';
import { RENDER_SETTINGS } from '../settings';

/** The directional lights are children of `camera`, so every view is lit alike. */
export function addLights(scene: Scene, camera: Camera): void {
  const { hemisphereLight: sky, cameraRelativeDirectionalLights } = RENDER_SETTINGS;
  scene.add(camera, new HemisphereLight(sky.skyColor, sky.groundColor, sky.intensity));
  for (const { intensity, position } of cameraRelativeDirectionalLights) {
    const light = new DirectionalLight('#ffffff', intensity);
    light.position.fromArray(position);
    camera.add(light, light.target);
  }
}
