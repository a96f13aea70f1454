import { useTranslation } from 'react-i18next';
import { findCommonBand } from '@/domain/volume';
import { useStoreValue } from '@/hooks/useStoreValue';

/** Returns `10–20` when every muscle has that band, and `Custom` when the bands differ. */
export function useTargetSummary(): string {
  const { t } = useTranslation();
  const band = findCommonBand(useStoreValue('volumeTargets'));
  return band ? t('volumeTargets.band', band) : t('volumeTargets.mixed');
}
