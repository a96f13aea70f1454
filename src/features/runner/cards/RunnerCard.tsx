import { createContext, memo, useContext, useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { ExerciseItemProps } from '@/components/workout-editor/ExerciseCardList';
import { useExerciseOutline } from '@/components/workout-editor/useExerciseOutline';
import { listCurrentExercises } from '@/domain/setSequence';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { CollapsedCard } from './CollapsedCard';
import { ExpandedCard } from './ExpandedCard';

/** Scrolls the list to the card at `offsetY`. */
export const RevealCardContext = createContext<(offsetY: number) => void>(() => undefined);

/** Expanded while it is current or selected, and scrolled into view when it takes the lead. */
export const RunnerCard = memo(function RunnerCard({
  workoutExerciseId: id,
}: ExerciseItemProps): ReactElement | null {
  const outline = useExerciseOutline(id);
  const revealCard = useContext(RevealCardContext);
  const state = useActiveWorkout(workout => {
    const currentIds = listCurrentExercises(workout).map(item => item.id);
    const isSelected = workout.selectedExerciseId === id;
    return {
      isExpanded: isSelected || currentIds.includes(id),
      isLeading: currentIds.includes(id) ? currentIds[0] === id : isSelected,
    };
  });
  const wasLeadingRef = useRef(false);

  // Expanding and collapsing both change the layout, so this sees each change of the lead.
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (state?.isLeading && !wasLeadingRef.current) {
      revealCard(nativeEvent.layout.y);
    }
    wasLeadingRef.current = state?.isLeading ?? false;
  }

  return outline ? (
    <View onLayout={handleLayout}>
      {state?.isExpanded ? <ExpandedCard outline={outline} /> : <CollapsedCard outline={outline} />}
    </View>
  ) : null;
});
