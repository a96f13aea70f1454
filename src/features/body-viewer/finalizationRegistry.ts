/** Never calls its callback, which ECMAScript allows. */
class InertFinalizationRegistry {
  register(): void {}

  unregister(): boolean {
    return false;
  }
}

/**
 * `WebGLRenderer` requires `FinalizationRegistry`, which React Native's Hermes may lack. It needs
 * the callbacks only for objects that are never disposed, and the viewer disposes all of its own.
 */
export function polyfillFinalizationRegistry(): void {
  if (!('FinalizationRegistry' in globalThis)) {
    Object.assign(globalThis, { FinalizationRegistry: InertFinalizationRegistry });
  }
}
