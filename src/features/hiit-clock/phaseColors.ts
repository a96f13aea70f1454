import type { HiitPhase } from '@/domain/hiitClock';
import type { ColorToken } from '@/ui/theme/tokens';

/** For an inverse surface. Rest is blue because green, amber and red mean readiness. */
export const PHASE_COLORS: Record<HiitPhase['kind'], ColorToken> = {
  leadIn: 'textInverse',
  work: 'accentOnInverse',
  rest: 'restOnInverse',
};
