import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { BUNDLED_EXERCISES } from '@/content/catalog';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const PICTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/exercises');

const picturePaths = BUNDLED_EXERCISES.flatMap(({ id, photos }) => [
  ...photos.map(photo => path.join(ROOT_DIRECTORY, photo)),
  path.join(PICTURE_DIRECTORY, id, 'loop.webp'),
  path.join(PICTURE_DIRECTORY, id, 'thumbnail.webp'),
]);

it('has two photos, a loop and a thumbnail for every exercise', () => {
  expect(picturePaths.filter(picturePath => !existsSync(picturePath))).toEqual([]);
});

it('has pictures only of bundled exercises', () => {
  const exerciseIds = BUNDLED_EXERCISES.map(exercise => exercise.id);

  expect(readdirSync(PICTURE_DIRECTORY).sort()).toEqual(exerciseIds.sort());
});

it('uses no picture twice', () => {
  const hashes = picturePaths.map(picturePath =>
    createHash('sha1').update(readFileSync(picturePath)).digest('hex'),
  );

  const repeatedPaths = picturePaths.filter((_, index) => hashes.indexOf(hashes[index]) !== index);

  expect(repeatedPaths).toEqual([]);
});

it('keeps all pictures within 40 MB', () => {
  const byteCount = picturePaths.reduce((sum, picturePath) => sum + statSync(picturePath).size, 0);

  expect(byteCount).toBeLessThanOrEqual(40_000_000);
});
