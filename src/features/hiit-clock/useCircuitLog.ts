import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveHiitWorkout } from '@/application/hiitWorkout';
import { useSave } from '@/components/useSave';
import type { HiitClock } from '@/domain/hiitClock';
import { useApplication } from '@/hooks/useApplication';
import { useToast } from '@/ui/overlays/useToast';

export type CircuitStatus = 'inProgress' | 'saveFailed' | 'saved' | 'discarded';

type CircuitLog = {
  status: CircuitStatus;
  workoutId: string;
  /** Logs the completed rounds, if any, and keeps the circuit in progress. */
  saveCheckpoint: (pausedClock: HiitClock) => void;
  /** Logs the completed rounds, or discards the circuit when there are none. */
  endCircuit: (pausedClock: HiitClock) => void;
  discardCircuit: () => void;
};

export function useCircuitLog(): CircuitLog {
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  const { showToast } = useToast();
  const [workoutId] = useState(application.services.createId);
  const [status, setStatus] = useState<CircuitStatus>('inProgress');

  const saveRounds = (pausedClock: HiitClock) =>
    save(() => saveHiitWorkout(application, workoutId, pausedClock));

  return {
    status,
    workoutId,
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
