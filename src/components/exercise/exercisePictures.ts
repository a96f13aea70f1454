import { pictureContext } from './pictureContext';

export type PictureKind = 'start' | 'end' | 'loop' | 'thumbnail';

const pictureKeys = new Set(pictureContext.keys());

/** Returns a source for expo-image, or undefined for an exercise with no demo, such as a custom one. */
export function findExercisePicture(exerciseId: string, kind: PictureKind): number | undefined {
  const key = `./exercises/${exerciseId}/${kind}.webp`;
  return pictureKeys.has(key) ? pictureContext<number>(key) : undefined;
}
