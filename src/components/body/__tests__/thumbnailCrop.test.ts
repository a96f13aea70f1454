import { computeThumbnailCrop } from '../thumbnailCrop';

test('centres the crop on the muscle', () => {
  expect(computeThumbnailCrop(['glutes'])).toEqual({ side: 'back', top: 518.5, size: 360 });
});

test('shows the side with most of the muscles', () => {
  expect(computeThumbnailCrop(['quads', 'glutes', 'hamstrings']).side).toBe('back');
});

test('shows the side of the first muscle on a tie', () => {
  expect(computeThumbnailCrop(['quads', 'glutes']).side).toBe('front');
});
