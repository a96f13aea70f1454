import { getResetAzimuth, toAzimuthChange, toPanChange } from '@/features/body-viewer/orbit';

it('shows the back after a drag of 260 points', () => {
  expect(toAzimuthChange(-260)).toBeCloseTo(Math.PI);
});

it('pans from the feet to the head over the hidden height', () => {
  expect(toPanChange(800, 3, 400)).toBe(2);
});

it('does not pan while the whole figure is in view', () => {
  expect(toPanChange(100, 1, 400)).toBe(0);
});

it('resets without unwinding whole turns', () => {
  expect(getResetAzimuth(13)).toBeCloseTo(12.866);
});
