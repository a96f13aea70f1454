import type { LiftRatio } from '@/domain/weakPoints';
import { i18n } from '@/i18n/i18n';

/** Returns `Bench is 0.60 × squat, expected 0.75`. */
export function formatLiftRatio({ lift, referenceLift, actual, expected }: LiftRatio): string {
  return i18n.t('progress.weakPoints.ratio', {
    lift: i18n.t(`progress.weakPoints.lift.${lift}`),
    reference: i18n.t(`progress.weakPoints.lift.${referenceLift}`).toLowerCase(),
    actual: actual.toFixed(2),
    expected: expected.toFixed(2),
  });
}
