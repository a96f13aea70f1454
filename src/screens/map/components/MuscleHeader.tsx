import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findLastTrainedDate } from '@/application/muscleHistory';
import { BodyThumbnail } from '@/components/body/BodyThumbnail';
import { getReadinessColors } from '@/components/statusColors';
import { MUSCLES } from '@/content/muscles';
import { countDaysBetween, type LocalDate } from '@/domain/calendar';
import type { MuscleId } from '@/domain/muscle';
import { useToday } from '@/hooks/useToday';
import { useTrainingSources } from '@/hooks/useTrainingState';
import { formatDate } from '@/i18n/formatDates';
import { i18n } from '@/i18n/i18n';
import { IconButton } from '@/ui/IconButton';
import { ScreenHeader } from '@/ui/layout/ScreenHeader';

function formatLastTrained(date: LocalDate | undefined, today: LocalDate): string {
  if (date === undefined) {
    return i18n.t('muscleSheet.neverTrained');
  }
  switch (countDaysBetween(date, today)) {
    case 0:
      return i18n.t('muscleSheet.lastTrainedToday');
    case 1:
      return i18n.t('muscleSheet.lastTrainedYesterday');
    default:
      return i18n.t('muscleSheet.lastTrainedOn', { date: formatDate(date, today) });
  }
}

type MuscleHeaderProps = { muscleId: MuscleId; readiness: number; onClose: () => void };

export function MuscleHeader({ muscleId, readiness, onClose }: MuscleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sources = useTrainingSources();
  const lastDate = useMemo(() => findLastTrainedDate(muscleId, sources), [muscleId, sources]);
  return (
    <ScreenHeader
      title={MUSCLES[muscleId].name}
      titleVariant="titleLarge"
      caption={formatLastTrained(lastDate, today)}
      leading={
        <BodyThumbnail
          primaryMuscles={[muscleId]}
          color={getReadinessColors(readiness).fill}
          backgroundColor="surface"
        />
      }
      actions={<IconButton icon={X} label={t('common.close')} variant="inset" onPress={onClose} />}
    />
  );
}
