import { Color } from 'three';
import { type MuscleScores, PRIMARY_SCORE_THRESHOLD } from '../../../../../src/domain/exercise';
import type { MuscleId } from '../../../../../src/domain/muscle';
import { readVector } from '../../geometry/vectors';
import type { FigureSurface } from '../../surface/figure-surface';
import { RENDER_SETTINGS } from '../settings';

type BodyRegion = keyof typeof RENDER_SETTINGS.bodyColors;

const SECONDARY_SCORE_THRESHOLD = 30;
const OUTSIDE_SHORTS_CM = -10;

function getBodyRegion(muscleId: MuscleId | null, scores: MuscleScores): BodyRegion {
  if (muscleId === null) return 'skin';
  const score = scores[muscleId] ?? 0;
  if (score >= PRIMARY_SCORE_THRESHOLD) return 'primary';
  return score >= SECONDARY_SCORE_THRESHOLD ? 'secondary' : 'neutral';
}

/** Returns linear RGB per vertex: all bare colours, then all colours under the shorts. */
export function computeBodyColors(surface: FigureSurface, scores: MuscleScores): Float32Array {
  const { bodyColors, shorts, edgeShadingExponent, bakedOcclusionAboveY } = RENDER_SETTINGS;
  const shortsColors: Record<BodyRegion, string> = {
    primary: shorts.primaryColor,
    secondary: shorts.secondaryColor,
    neutral: shorts.color,
    skin: shorts.color,
  };
  const vertexCount = surface.muscleIds.length;
  const colors = new Float32Array(vertexCount * 6);
  const parseColors = (palette: Record<BodyRegion, string>): Record<string, Color> =>
    Object.fromEntries(Object.entries(palette).map(([name, value]) => [name, new Color(value)]));
  const [barePalette, shortsPalette] = [bodyColors, shortsColors].map(parseColors);
  const color = new Color();
  surface.muscleIds.forEach((muscleId, vertex) => {
    const region = getBodyRegion(muscleId, scores);
    const shading = surface.edgeShading[vertex] ** edgeShadingExponent;
    // Occlusion baked in the rest pose is wrong wherever the limbs move.
    const isHead = surface.positions[vertex * 3 + 1] > bakedOcclusionAboveY;
    const occlusion = isHead ? surface.occlusion[vertex] : 1;
    color
      .copy(barePalette[region])
      .multiplyScalar(shading * occlusion)
      .toArray(colors, vertex * 3);
    color
      .copy(shortsPalette[region])
      .multiplyScalar(region === 'neutral' ? 1 : shading)
      .toArray(colors, (vertexCount + vertex) * 3);
  });
  return colors;
}

/** Returns, per vertex, the rest-pose distance from the nearer hem, positive inside the shorts. */
export function computeShortsDistances(surface: FigureSurface): Float32Array {
  const { waistY, waistSlope, hemY, maximumX } = RENDER_SETTINGS.shorts;
  return Float32Array.from(surface.muscleIds, (_, vertex) => {
    const { x, y, z } = readVector(surface.positions, vertex);
    if (Math.abs(x) > maximumX) return OUTSIDE_SHORTS_CM;
    return Math.max(Math.min(waistY + waistSlope * z - y, y - hemY), OUTSIDE_SHORTS_CM);
  });
}
