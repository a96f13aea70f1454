import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseCard } from '@/components/workout-editor/ExerciseCard';
import type { ExerciseOutline } from '@/components/workout-editor/useExerciseOutline';
import { formatClock } from '@/i18n/formatDates';

type ExpandedCardProps = { outline: ExerciseOutline };

export function ExpandedCard({ outline }: ExpandedCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ExerciseCard
      outline={outline}
      detail={t('runner.card.rest', { time: formatClock(outline.restSec) })}
    />
  );
}
