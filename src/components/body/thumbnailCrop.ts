import { MUSCLES } from '@/content/muscles';
import type { BodySide, MuscleId } from '@/domain/muscle';
import { BODY_VIEW_BOX, MUSCLE_GEOMETRY } from './bodyGeometry';

/** A square in view box units, centred on the body's midline. */
type ThumbnailCrop = { side: BodySide; top: number; size: number };

const CROP_MARGIN = 30;
const MIN_CROP_SIZE = 360;
const TORSO_CROP: ThumbnailCrop = { side: 'front', top: 200, size: 520 };

/** The side that shows most of `muscleIds` best. The first muscle breaks a tie. */
function chooseSide(muscleIds: readonly MuscleId[], firstMuscleId: MuscleId): BodySide {
  const frontCount = muscleIds.filter(muscleId => MUSCLES[muscleId].view === 'front').length;
  const backCount = muscleIds.length - frontCount;
  if (frontCount === backCount) return MUSCLES[firstMuscleId].view;
  return frontCount > backCount ? 'front' : 'back';
}

export function computeThumbnailCrop(muscleIds: readonly MuscleId[]): ThumbnailCrop {
  const [firstMuscleId] = muscleIds;
  if (!firstMuscleId) return TORSO_CROP;

  const side = chooseSide(muscleIds, firstMuscleId);
  const regions = muscleIds.flatMap(muscleId => MUSCLE_GEOMETRY[side][muscleId] ?? []);
  const top = Math.min(...regions.map(region => region.top));
  const bottom = Math.max(...regions.map(region => region.bottom));
  const width = BODY_VIEW_BOX.width - 2 * Math.min(...regions.map(region => region.left));
  const size = Math.max(MIN_CROP_SIZE, Math.max(width, bottom - top) + 2 * CROP_MARGIN);
  return { side, top: (top + bottom - size) / 2, size };
}
