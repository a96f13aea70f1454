import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveHiitWorkout } from '@/application/hiitWorkout';
import { useSave } from '@/components/useSave';
import type { HiitClock } from '@/domain/hiitClock';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToast } from '@/ui/overlays/useToast';

type CircuitStatus = 'inProgress' | 'saveFailed' | 'saved' | 'discarded';

type CircuitLog = {
  status: CircuitStatus;
  /** Logs the completed rounds, if any, and keeps the circuit in progress. */
  saveCheckpoint: (pausedClock: HiitClock) => void;
  /** Logs the completed rounds and opens the summary, or goes back when there are none. */
  endCircuit: (pausedClock: HiitClock) => void;
  discardCircuit: () => void;
};

export function useCircuitLog(): CircuitLog {
  const { t } = useTranslation();
  const application = useApplication();
  const navigation = useAppNavigation();
  const save = useSave();
  const { showToast } = useToast();
  const [workoutId] = useState(application.services.createId);
  const [status, setStatus] = useState<CircuitStatus>('inProgress');

  // Runs after the render that lifts the screen's `usePreventRemove`.
  const leaveScreen = useEffectEvent(() => {
    if (status === 'saved') {
      navigation.navigate('Tabs', { screen: 'Log' }, { pop: true });
      navigation.navigate('WorkoutSummary', { workoutId });
    } else if (status === 'discarded') {
      navigation.goBack();
    }
  });
  useEffect(() => leaveScreen(), [status]);

  const saveRounds = (pausedClock: HiitClock) =>
    save(() => saveHiitWorkout(application, workoutId, pausedClock));

  return {
    status,
    saveCheckpoint(pausedClock) {
      if (pausedClock.completedRounds.length > 0) {
        saveRounds(pausedClock);
      }
    },
    endCircuit(pausedClock) {
      if (pausedClock.completedRounds.length > 0) {
        setStatus(saveRounds(pausedClock) ? 'saved' : 'saveFailed');
      } else {
        showToast({ message: t('hiit.clock.nothingLogged') });
        setStatus('discarded');
      }
    },
    discardCircuit: () => setStatus('discarded'),
  };
}
