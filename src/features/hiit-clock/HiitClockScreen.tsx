import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { findPhase } from '@/domain/hiitClock';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { ScreenProps } from '@/navigation/routes';
import { Stack } from '@/ui/layout/Stack';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { Dialog } from '@/ui/overlays/Dialog';
import { layout, spacing } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { ClockControls } from './ClockControls';
import { ClockHeader } from './ClockHeader';
import { PhaseCountdown } from './PhaseCountdown';
import { PhaseExerciseCard } from './PhaseExerciseCard';
import { SaveFailure } from './SaveFailure';
import { useCircuitLog } from './useCircuitLog';
import { useClockExit } from './useClockExit';
import { useHiitClock } from './useHiitClock';

const COMPACT_WINDOW_HEIGHT = 700;

export function HiitClockScreen({ route }: ScreenProps<'HiitClock'>): ReactElement {
  const { circuit } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { status, workoutId, saveCheckpoint, endCircuit, discardCircuit } = useCircuitLog();
  const { clock, offsetMs, pause, resume, skip } = useHiitClock(circuit, endCircuit);
  const [prompt, setPrompt] = useState<'end' | 'discard'>();
  const closePrompt = () => setPrompt(undefined);
  const phase = findPhase(circuit, offsetMs);
  const isPaused = clock.runningSince === null;
  const hasSaveFailed = status === 'saveFailed';

  function openExitPrompt(): void {
    pause();
    setPrompt(hasSaveFailed ? 'discard' : 'end');
  }

  function resumeCircuit(): void {
    closePrompt();
    resume();
  }

  function confirmEnd(): void {
    closePrompt();
    endCircuit(clock);
  }

  useKeepAwake('hiit-clock', !isPaused);
  useClockExit(status, workoutId, openExitPrompt);
  useAppStateChange(isActive => {
    // The system may kill a backgrounded app, so the rounds so far are logged now.
    if (!isActive && status === 'inProgress') {
      saveCheckpoint(pause());
    }
  });

  const screenStyle = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.md,
    paddingHorizontal: layout.screenPadding,
    backgroundColor: colors.surfaceInverse,
  };
  return (
    <Stack gap={isCompact ? 'md' : 'xl'} flex={1} style={screenStyle}>
      <StatusBar style="light" />
      <ClockHeader circuit={circuit} round={phase?.round ?? circuit.rounds} offsetMs={offsetMs} />
      {hasSaveFailed && (
        <SaveFailure
          roundCount={clock.completedRounds.length}
          onRetry={() => endCircuit(clock)}
          onDiscard={openExitPrompt}
        />
      )}
      {phase && !hasSaveFailed && (
        <>
          <PhaseCountdown clock={clock} phase={phase} offsetMs={offsetMs} />
          <PhaseExerciseCard circuit={circuit} phase={phase} isCompact={isCompact} />
          <ClockControls
            isPaused={isPaused}
            isCompact={isCompact}
            onEnd={openExitPrompt}
            onTogglePause={isPaused ? resume : pause}
            onSkip={skip}
          />
        </>
      )}
      <Dialog
        visible={prompt === 'end' && status === 'inProgress'}
        title={t('hiit.clock.endTitle')}
        message={t('hiit.clock.endMessage', { count: clock.completedRounds.length })}
        buttons={[
          { label: t('hiit.clock.keepGoing'), onPress: resumeCircuit },
          { label: t('hiit.clock.endConfirm'), onPress: confirmEnd, dismissesFirst: true },
        ]}
        onClose={closePrompt}
      />
      <ConfirmDialog
        visible={prompt === 'discard'}
        title={t('hiit.clock.discardTitle')}
        message={t('hiit.clock.discardMessage')}
        confirmLabel={t('hiit.clock.discardConfirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={discardCircuit}
        onClose={closePrompt}
      />
    </Stack>
  );
}
