import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MuscleId } from '@/domain/muscle';
import { roundToDecimals } from '@/domain/numberRange';
import {
  isShortSleep,
  listFatigueSources,
  SHORT_SLEEP_PENALTY,
  type ReadinessInput,
} from '@/domain/readiness';
import type { Workout } from '@/domain/workout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import { formatRelativeDate } from '@/i18n/formatDates';
import { formatNumber } from '@/i18n/formatNumbers';
import { joinDetails } from '@/i18n/formatTraining';
import { Icon } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

function formatDeduction(points: number): string {
  return `−${formatNumber(roundToDecimals(points, 1))}`;
}

type FatigueSourcesProps = { muscleId: MuscleId; readinessInput: ReadinessInput };

/** Collapsed at first, so that the exercises stay in view. Renders nothing at full readiness. */
export function FatigueSources({
  muscleId,
  readinessInput,
}: FatigueSourcesProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openRunner } = useWorkoutLauncher();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const sources = listFatigueSources(muscleId, readinessInput);
  const hasShortSleep = isShortSleep(readinessInput.sleepHours);
  if (sources.length === 0 && !hasShortSleep) {
    return null;
  }

  function renderWorkoutRow(workout: Workout, fatigue: number): ReactElement {
    const isFinished = workout.status === 'finished';
    const openDetail = () => navigation.navigate('WorkoutDetail', { workoutId: workout.id });
    return (
      <ListRow
        key={workout.id}
        title={workout.name}
        subtitle={
          isFinished ? formatRelativeDate(workout.localDate, today) : t('muscleSheet.inProgress')
        }
        value={formatDeduction(fatigue)}
        onPress={isFinished ? openDetail : openRunner}
      />
    );
  }

  return (
    <ListGroup>
      <ListRow
        title={t('muscleSheet.fatigueTitle')}
        value={joinDetails([
          sources.length > 0 && t('common.workoutCount', { count: sources.length }),
          hasShortSleep && t('terms.healthMetric.sleepHours'),
        ])}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && sources.map(({ workout, fatigue }) => renderWorkoutRow(workout, fatigue))}
      {isExpanded && hasShortSleep && (
        <ListRow title={t('muscleSheet.shortSleep')} value={formatDeduction(SHORT_SLEEP_PENALTY)} />
      )}
    </ListGroup>
  );
}
