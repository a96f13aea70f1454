import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { useScreenUndoToast } from '@/components/useUndoToast';
import { upsertById } from '@/domain/collections';
import type { Exercise } from '@/domain/exercise';
import {
  insertPlanItem,
  movePlanItem,
  removePlanItem,
  setSupersetLink,
  swapPlanItem,
  toPlanItems,
  type PlanItem,
} from '@/domain/planEditing';
import { planExercise } from '@/domain/workoutPlan';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import type { SheetAction } from '@/ui/overlays/ActionSheet';
import type { Targets } from './TargetsDialog';

export type UpdatePlanItems = (update: (items: readonly PlanItem[]) => readonly PlanItem[]) => void;

type PlanActions = {
  addExercises: (exercises: readonly Exercise[]) => void;
  moveItem: (fromIndex: number, toIndex: number) => void;
  /** Returns the one-step moves that the item at `index` can make. */
  listMoveActions: (index: number) => SheetAction[];
  removeItem: (item: PlanItem) => void;
  swapItem: (item: PlanItem, replacement: Exercise) => void;
  saveTargets: (item: PlanItem, targets: Targets, isLinkedToNext: boolean) => void;
};

export function usePlanActions(items: readonly PlanItem[], onChange: UpdatePlanItems): PlanActions {
  const { t } = useTranslation();
  const showUndoToast = useScreenUndoToast();
  const { createId } = useApplication().services;
  const { getExercise } = useStoreValue('catalog');

  function moveItem(fromIndex: number, toIndex: number) {
    onChange(() => movePlanItem(items, fromIndex, toIndex));
  }

  function listMoveActions(index: number): SheetAction[] {
    return [
      { label: t('train.plan.moveUp'), icon: ArrowUp, toIndex: index - 1 },
      { label: t('train.plan.moveDown'), icon: ArrowDown, toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < items.length)
      .map(({ toIndex, ...action }) => ({ ...action, onPress: () => moveItem(index, toIndex) }));
  }

  function removeItem(item: PlanItem) {
    const remainingItems = removePlanItem(items, item.id);
    onChange(() => remainingItems);
    // Restoring `items` also restores a dissolved superset, but would drop any later edit.
    showUndoToast(t('train.plan.removed', { name: getExercise(item.exerciseId).name }), () =>
      onChange(currentItems =>
        currentItems === remainingItems
          ? items
          : insertPlanItem(currentItems, items.indexOf(item), item),
      ),
    );
  }

  return {
    addExercises(exercises) {
      const plannedExercises = exercises.map(exercise => planExercise(exercise));
      const newItems = toPlanItems(plannedExercises, createId);
      onChange(() => [...items, ...newItems]);
    },
    moveItem,
    listMoveActions,
    removeItem,
    swapItem(item, replacement) {
      onChange(() => upsertById(items, swapPlanItem(item, replacement)));
    },
    saveTargets(item, targets, isLinkedToNext) {
      const editedItems = upsertById(items, { ...item, ...targets });
      onChange(() => setSupersetLink(editedItems, items.indexOf(item), isLinkedToNext));
    },
  };
}
