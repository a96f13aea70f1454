import { Color, type Material, MeshPhongMaterial, ShaderMaterial, type Texture } from 'three';
import { RENDER_SETTINGS } from '../settings';

/** Phong shading costs a fraction of physically based shading on a software rasteriser. */
export function createPropMaterial(color: string): Material {
  return new MeshPhongMaterial({ color, specular: '#3a3a3a', shininess: 18 });
}

/** The hems are cut per fragment from an interpolated distance, so they ignore the triangulation. */
export function createBodyMaterial(): Material {
  const material = new MeshPhongMaterial({ specular: '#303030', shininess: 14 });
  const varyings = `
    varying vec3 vSkinColor;
    varying vec3 vShortsColor;
    varying float vShortsDistance;`;
  material.onBeforeCompile = shader => {
    shader.uniforms.hemColor = {
      value: new Color(RENDER_SETTINGS.shorts.color).multiplyScalar(0.85),
    };
    shader.vertexShader = `
      attribute vec3 skinColor;
      attribute vec3 shortsColor;
      attribute float shortsDistance;
      ${varyings}
      ${shader.vertexShader}`.replace(
      '#include <color_vertex>',
      'vSkinColor = skinColor; vShortsColor = shortsColor; vShortsDistance = shortsDistance;',
    );
    shader.fragmentShader = `
      uniform vec3 hemColor;
      ${varyings}
      ${shader.fragmentShader}`.replace(
      '#include <color_fragment>',
      `float edge = clamp(fwidth(vShortsDistance), 0.05, 0.6) * 0.6;
      float hemWidth = ${RENDER_SETTINGS.shorts.hemWidthCm.toFixed(2)};
      vec3 fabric = mix(hemColor, vShortsColor, smoothstep(hemWidth - edge, hemWidth + edge, vShortsDistance));
      diffuseColor.rgb = mix(vSkinColor, fabric, smoothstep(-edge, edge, vShortsDistance));`,
    );
  };
  return material;
}

/** Darkens the floor by the red channel of `opacityMap`, fading out at the image border. */
export function createFloorMaterial(opacityMap: Texture): ShaderMaterial {
  return new ShaderMaterial({
    transparent: true,
    depthWrite: false,
    uniforms: {
      opacityMap: { value: opacityMap },
      fadeWidth: { value: 2 * RENDER_SETTINGS.contactShadow.borderFadeFraction },
    },
    vertexShader: `
      varying vec2 vUv;
      varying vec4 vClipPosition;
      void main() {
        vUv = vec2(uv.x, 1.0 - uv.y);
        vClipPosition = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
        gl_Position = vClipPosition;
      }`,
    fragmentShader: `
      uniform sampler2D opacityMap;
      uniform float fadeWidth;
      varying vec2 vUv;
      varying vec4 vClipPosition;
      void main() {
        vec2 fade = smoothstep(0.01, fadeWidth, 1.0 - abs(vClipPosition.xy / vClipPosition.w));
        gl_FragColor = vec4(0.0, 0.0, 0.0, texture2D(opacityMap, vUv).r * fade.x * fade.y);
      }`,
  });
}
