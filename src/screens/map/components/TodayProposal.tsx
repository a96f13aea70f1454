import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeFocusReadiness, findMostRecoveredFocus } from '@/domain/focus';
import type { PerMuscle } from '@/domain/muscle';
import { computePlanReadiness } from '@/domain/planReadiness';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreSelector, useStoreValue } from '@/hooks/useStoreValue';
import { useTodayProgramDay } from '@/hooks/useTodayProgramDay';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import { joinDetails } from '@/i18n/formatTraining';
import { ProposalCard } from './ProposalCard';

type TodayProposalProps = { readiness: PerMuscle<number> };

/** Renders nothing during a workout, whose docked bar takes its position. */
export function TodayProposal({ readiness }: TodayProposalProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { launchWorkout } = useWorkoutLauncher();
  const programDay = useTodayProgramDay();
  const { getExercise } = useStoreValue('catalog');
  const hasActiveWorkout = useStoreSelector('activeWorkout', ({ workout }) => workout !== null);
  if (hasActiveWorkout) {
    return null;
  }
  if (programDay?.hasStarted) {
    const { day, template, minutes, plan } = programDay;
    return (
      <ProposalCard
        title={t('map.programDayTitle', { name: day.name })}
        caption={joinDetails([template.name, t('common.minutes', { minutes })])}
        readiness={computePlanReadiness(day.exercises, getExercise, readiness)}
        action={{ label: t('map.start'), onPress: () => launchWorkout(plan) }}
      />
    );
  }
  const focus = findMostRecoveredFocus(readiness);
  return (
    <ProposalCard
      title={t(`map.focusTitle.${focus}`)}
      caption={t('map.focusCaption')}
      readiness={computeFocusReadiness(focus, readiness)}
      action={{
        label: t('map.build'),
        onPress: () => navigation.navigate('SessionBuilder', { focus }),
      }}
    />
  );
}
