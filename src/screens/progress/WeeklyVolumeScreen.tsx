import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { PeriodNavigator } from '@/components/PeriodNavigator';
import { CloseWeekButton } from '@/components/plan/CloseWeekButton';
import { addCalendarDays, getWeekRange } from '@/domain/calendar';
import { MUSCLE_IDS } from '@/domain/muscle';
import { getVolumeStatus } from '@/domain/volume';
import { useToday } from '@/hooks/useToday';
import { useVolumeTargets } from '@/hooks/useTrainingState';
import { formatRelativeWeek } from '@/i18n/formatPeriods';
import type { ScreenProps } from '@/navigation/routes';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { VolumeChart } from '@/components/volume/VolumeChart';
import { useWeekVolume } from './useWeekVolume';

export function WeeklyVolumeScreen({ navigation }: ScreenProps<'WeeklyVolume'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const targets = useVolumeTargets();
  const [weekOffset, setWeekOffset] = useState(0);
  const week = getWeekRange(addCalendarDays(today, 7 * weekOffset));
  const volume = useWeekVolume(week.first);
  const inRangeCount = MUSCLE_IDS.filter(
    muscleId => getVolumeStatus(volume[muscleId], targets[muscleId]) === 'inRange',
  ).length;
  return (
    <DetailScreen
      title={t('progress.volume.title')}
      caption={t('progress.volume.inRangeCount', { count: inRangeCount, total: MUSCLE_IDS.length })}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('progress.volume.editTargets')}
          onPress={() => navigation.navigate('VolumeTargets')}
        />
      }
      footer={weekOffset === 0 ? <CloseWeekButton /> : undefined}
    >
      <Card padding="xs">
        <PeriodNavigator
          period="week"
          title={formatRelativeWeek(week, today)}
          hasNext={weekOffset < 0}
          onStep={step => setWeekOffset(weekOffset + step)}
        />
      </Card>
      <Card>
        <VolumeChart
          volume={volume}
          onMusclePress={muscleId => navigation.navigate('Muscle', { muscleId })}
        />
      </Card>
    </DetailScreen>
  );
}
