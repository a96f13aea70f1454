import Plus from 'lucide-react-native/icons/plus';
import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { ExerciseCard } from './ExerciseCard';
import { useExerciseOutline } from './useExerciseOutline';
import { useExercisePicker } from './useExercisePicker';
import { useEditorSelector, useWorkoutEditor } from './workoutEditor';

export type ExerciseItemProps = { workoutExerciseId: string };

const ExpandedItem = memo(function ExpandedItem({ workoutExerciseId }: ExerciseItemProps) {
  const outline = useExerciseOutline(workoutExerciseId);
  return outline && <ExerciseCard outline={outline} />;
});

type ExerciseCardListProps = {
  /** Defaults to a card that is always expanded. */
  itemComponent?: ComponentType<ExerciseItemProps>;
  /** Replaces the "Add exercise" button while there is no exercise. */
  renderEmptyState?: (openPicker: () => void) => ReactNode;
};

/** The cards of the editor in context and "Add exercise", as siblings for a scroll view. */
export function ExerciseCardList({
  itemComponent: Item = ExpandedItem,
  renderEmptyState,
}: ExerciseCardListProps): ReactElement {
  const { t } = useTranslation();
  const ids = useEditorSelector(useWorkoutEditor(), ({ exercises }) =>
    exercises.map(({ id }) => id),
  );
  const { openPicker, pickerModal } = useExercisePicker();
  return (
    <>
      {ids.map(id => (
        <Item key={id} workoutExerciseId={id} />
      ))}
      {ids.length === 0 && renderEmptyState ? (
        renderEmptyState(openPicker)
      ) : (
        <Button
          label={t('workoutEditor.addExercise')}
          icon={Plus}
          variant="inset"
          size="medium"
          onPress={openPicker}
        />
      )}
      {pickerModal}
    </>
  );
}
