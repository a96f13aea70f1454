import Flame from 'lucide-react-native/icons/flame';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import type { ExerciseOutline } from '@/components/workout-editor/useExerciseOutline';
import { useWorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { isRegularSet } from '@/domain/setTypes';
import { linkWithNextGroup, splitSuperset } from '@/domain/supersets';
import { planWarmUp, replaceWarmUp } from '@/domain/warmUp';
import { findWorkoutExercise, updateSets } from '@/domain/workoutEditing';
import { createSet } from '@/domain/workoutPlan';
import { useApplication } from '@/hooks/useApplication';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { SheetAction } from '@/ui/overlays/ActionSheet';
import { useToast } from '@/ui/overlays/useToast';

/** Returns the warm-up and superset actions that apply to the exercise. */
export function useLiveExerciseActions(outline: ExerciseOutline): SheetAction[] {
  const { id, exercise } = outline;
  const { t } = useTranslation();
  const { services, stores } = useApplication();
  const { showToast } = useToast();
  const { getContent, updateContent } = useWorkoutEditor();
  const unit = useWeightUnit(exercise.id);

  function addWarmUp(): void {
    const weightKg = findWorkoutExercise(getContent(), id)?.sets.find(isRegularSet)?.weightKg ?? 0;
    const inventory = stores.plateInventories.getValue()[unit];
    const warmUpSets = planWarmUp(exercise, weightKg, unit, inventory).map(values =>
      createSet(services.createId(), values),
    );
    if (warmUpSets.length > 0) {
      updateContent(content => updateSets(content, id, sets => replaceWarmUp(sets, warmUpSets)));
    } else {
      showToast({
        message: t(weightKg > 0 ? 'runner.warmUp.tooLight' : 'runner.warmUp.needsWeight'),
      });
    }
  }

  return [
    exercise.measurement === 'weight-reps' && {
      label: t('runner.warmUp.add'),
      icon: Flame,
      onPress: addWarmUp,
    },
    !outline.isLastGroup && {
      label: t('runner.superset.link'),
      icon: Link,
      onPress: () =>
        updateContent(content => ({
          ...content,
          exercises: linkWithNextGroup(content.exercises, id, services.createId()),
        })),
    },
    outline.isInSuperset && {
      label: t('runner.superset.split'),
      icon: Unlink,
      onPress: () =>
        updateContent(content => ({ ...content, exercises: splitSuperset(content.exercises, id) })),
    },
  ].filter(action => action !== false);
}
