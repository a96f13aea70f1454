import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { ExerciseCardList } from '@/components/workout-editor/ExerciseCardList';
import { ExerciseNote } from '@/components/workout-editor/ExerciseNote';
import { KEYBOARD_DOCK_HEIGHT } from '@/features/runner/dock/Dock';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { useRunnerGutter } from '@/features/runner/useRunnerGutter';
import { EmptyState } from '@/ui/EmptyState';
import { layout, size, spacing } from '@/ui/theme/tokens';
import { RevealCardContext, RunnerCard } from './RunnerCard';

/** Keeps the focused row, with its tick and its error line, above the dock on the keyboard. */
const FOCUSED_INPUT_CLEARANCE = KEYBOARD_DOCK_HEIGHT + size.setRow;

export function RunnerList(): ReactElement | null {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const paddingHorizontal = useRunnerGutter();
  const isMotionReduced = useReducedMotion();
  const note = useActiveWorkout(workout => workout.note);
  const revealCard = useCallback(
    (offsetY: number) => scrollRef.current?.scrollTo({ y: offsetY, animated: !isMotionReduced }),
    [isMotionReduced],
  );
  if (note === undefined) {
    return null;
  }
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={FOCUSED_INPUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal }]}
    >
      {note ? <ExerciseNote icon={StickyNote} text={note} /> : null}
      <RevealCardContext value={revealCard}>
        <ExerciseCardList
          itemComponent={RunnerCard}
          renderEmptyState={openPicker => (
            <EmptyState
              icon={Dumbbell}
              title={t('runner.emptyTitle')}
              message={t('runner.emptyMessage')}
              action={{ label: t('workoutEditor.addExercise'), icon: Plus, onPress: openPicker }}
            />
          )}
        />
      </RevealCardContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: layout.listGap, paddingBottom: spacing.lg },
});
