import { computeFocusReadiness, findMostRecoveredFocus } from '@/domain/focus';
import { mapMuscles } from '@/domain/muscle';

const fullReadiness = mapMuscles(() => 100);

it('averages the readiness of the muscles of a focus', () => {
  expect(computeFocusReadiness('push', { ...fullReadiness, chest: 50 })).toBe(83);
});

it('proposes the full body when every muscle is ready', () => {
  expect(findMostRecoveredFocus(fullReadiness)).toBe('full-body');
});

it('proposes the upper body when the legs are fatigued', () => {
  expect(findMostRecoveredFocus({ ...fullReadiness, quads: 30 })).toBe('upper');
});
