import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ExerciseCardList } from '@/components/workout-editor/ExerciseCardList';
import { ExerciseNote } from '@/components/workout-editor/ExerciseNote';
import { RevealRowContext } from '@/components/workout-editor/useRevealWhenCurrent';
import { KEYBOARD_DOCK_HEIGHT } from '@/features/runner/dock/Dock';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { useRunnerGutter } from '@/features/runner/useRunnerGutter';
import { EmptyState } from '@/ui/EmptyState';
import { layout, size, spacing } from '@/ui/theme/tokens';
import { RevealCardContext, RunnerCard } from './RunnerCard';
import { useRunnerScroll } from './useRunnerScroll';

/** Keeps the focused row, with its tick and its error line, above the dock on the keyboard. */
const FOCUSED_INPUT_CLEARANCE = KEYBOARD_DOCK_HEIGHT + size.setRow;

export function RunnerList(): ReactElement | null {
  const { t } = useTranslation();
  const { viewportRef, scrollRef, handleScroll, revealCard, revealRow } = useRunnerScroll();
  const paddingHorizontal = useRunnerGutter();
  const note = useActiveWorkout(workout => workout.note);
  if (note === undefined) {
    return null;
  }
  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <KeyboardAwareScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        ref={scrollRef}
        bottomOffset={FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
      >
        {note ? <ExerciseNote icon={StickyNote} text={note} /> : null}
        <RevealCardContext value={revealCard}>
          <RevealRowContext value={revealRow}>
            <ExerciseCardList
              itemComponent={RunnerCard}
              renderEmptyState={openPicker => (
                <EmptyState
                  icon={Dumbbell}
                  title={t('runner.emptyTitle')}
                  message={t('runner.emptyMessage')}
                  action={{
                    label: t('workoutEditor.addExercise'),
                    icon: Plus,
                    onPress: openPicker,
                  }}
                />
              )}
            />
          </RevealRowContext>
        </RevealCardContext>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, gap: layout.listGap, paddingBottom: spacing.lg },
});
