import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import { Chip } from '@/ui/Chip';
import { useKeyboardHeight } from '@/ui/layout/useKeyboardHeight';
import { layout, spacing } from '@/ui/theme/tokens';

type SelectedExercisesProps = {
  exercises: readonly Exercise[];
  onDeselect: (exercise: Exercise) => void;
};

/** A picker's selection, in order. It is hidden while the keyboard leaves little room for results. */
export function SelectedExercises({
  exercises,
  onDeselect,
}: SelectedExercisesProps): ReactElement | null {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  if (exercises.length === 0 || isKeyboardVisible) {
    return null;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {exercises.map(exercise => (
        <Chip
          key={exercise.id}
          label={exercise.name}
          aria-label={t('library.picker.deselect', { name: exercise.name })}
          trailingIcon={X}
          onPress={() => onDeselect(exercise)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginTop: -spacing.xs, marginHorizontal: -layout.screenPadding },
  chips: { gap: spacing.sm, paddingHorizontal: layout.screenPadding },
});
