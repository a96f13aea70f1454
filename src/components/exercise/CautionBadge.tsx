import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findExerciseCautions } from '@/domain/cautions';
import type { Exercise } from '@/domain/exercise';
import { useStoreValue } from '@/hooks/useStoreValue';
import { formatInjuryAreas } from '@/i18n/formatTraining';
import { Badge } from '@/ui/Badge';

type CautionBadgeProps = { exercise: Exercise };

/** Renders nothing unless `exercise` conflicts with an active injury. */
export function CautionBadge({ exercise }: CautionBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const cautions = findExerciseCautions(exercise, useStoreValue('injuries'));
  if (cautions.length === 0) {
    return null;
  }
  const areas = formatInjuryAreas(cautions);
  return (
    <View role="img" aria-label={t('common.cautionBadge', { areas })}>
      <Badge variant="caution" icon={TriangleAlert} label={areas} />
    </View>
  );
}
