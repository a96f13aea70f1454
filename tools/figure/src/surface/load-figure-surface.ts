import { loadCached } from '../cache';
import { loadFigureDefinition } from '../source/figure-definition';
import { buildFigureSurface } from './build-figure-surface';
import type { FigureSurface } from './figure-surface';

const INPUT_PATHS = [
  'data/figure.json',
  'src/control',
  'src/geometry',
  'src/outline',
  'src/source',
  'src/surface',
];

/** Builds the surface once per version of its data, sources and dependencies, then reads it from disk. */
export function loadFigureSurface(): Promise<FigureSurface> {
  return loadCached('figure-surface', INPUT_PATHS, () =>
    buildFigureSurface(loadFigureDefinition()),
  );
}
