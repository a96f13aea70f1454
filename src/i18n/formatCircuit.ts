import type { HiitTiming } from '@/domain/hiitCircuit';
import { i18n } from './i18n';

/** Returns `40 s work, 20 s rest`. */
export function formatIntervals({ workSec, restSec }: HiitTiming): string {
  return i18n.t(restSec > 0 ? 'hiit.intervals' : 'hiit.intervalsWithoutRest', { workSec, restSec });
}
