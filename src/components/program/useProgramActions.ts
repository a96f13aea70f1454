import { useTranslation } from 'react-i18next';
import { skipProgramDay } from '@/application/programRuns';
import { useSave } from '@/components/useSave';
import { useUndoToast } from '@/components/useUndoToast';
import { isCurrentDayWorkout, planProgramDay } from '@/domain/programRun';
import type { ProgramPosition } from '@/domain/workout';
import { useApplication } from '@/hooks/useApplication';
import { useStoreSelector } from '@/hooks/useStoreValue';
import type { TodayProgramDay } from '@/hooks/useTodayProgramDay';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';

type ProgramActions = {
  /** Starts the current day, or resumes it when it is the workout in progress. */
  startAction: { label: string; onPress: () => void };
  skipDay: () => void;
  repeatDay: (position: ProgramPosition) => void;
};

export function useProgramActions(programDay: TodayProgramDay): ProgramActions {
  const { run, template, day, plan, hasStarted } = programDay;
  const { t } = useTranslation();
  const application = useApplication();
  const { launchWorkout, openRunner } = useWorkoutLauncher();
  const showUndoToast = useUndoToast();
  const save = useSave();
  const isInProgress = useStoreSelector(
    'activeWorkout',
    ({ workout }) => workout !== null && isCurrentDayWorkout(run, workout),
  );

  function skipDay(): void {
    save(() => {
      const undoSkip = skipProgramDay(application, run);
      showUndoToast(t('programs.skipped', { name: day.name }), undoSkip);
    });
  }

  const startLabel = t(hasStarted ? 'programs.startDay' : 'programs.startEarly');
  return {
    startAction: isInProgress
      ? { label: t('programs.resumeDay'), onPress: openRunner }
      : { label: startLabel, onPress: () => launchWorkout(plan) },
    skipDay,
    repeatDay: position => launchWorkout(planProgramDay(run, template, position)),
  };
}
