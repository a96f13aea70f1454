import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { ExercisePickerModal } from '@/components/exercise/ExercisePickerModal';
import { ExerciseSwapModal } from '@/components/exercise/ExerciseSwapModal';
import type { Equipment } from '@/domain/exercise';
import { isLinkedToNext, type PlanItem } from '@/domain/planEditing';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Stack } from '@/ui/layout/Stack';
import { ActionSheet } from '@/ui/overlays/ActionSheet';
import { layout, spacing } from '@/ui/theme/tokens';
import { PlanCautionBanner } from './PlanCautionBanner';
import { DRAG_DELAY_MS, PlanRow, type PlanOverlay } from './PlanRow';
import { TargetsDialog } from './TargetsDialog';
import { usePlanActions, type UpdatePlanItems } from './usePlanActions';

/** Just after the handle's long press, so that scrolling and the back swipe keep working. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

type PlanListProps = {
  items: readonly PlanItem[];
  onChange: UpdatePlanItems;
  /** Scrolls with the rows. */
  header: ReactNode;
  /** Limits the alternatives that a swap offers. */
  equipment?: readonly Equipment[];
};

/** The editable exercises of a session or a routine. It scrolls by itself. */
export function PlanList({ items, onChange, header, equipment }: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useStoreValue('catalog');
  const actions = usePlanActions(items, onChange);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const data = useMemo(() => [...items], [items]);
  const [overlay, setOverlay] = useState<PlanOverlay | 'add'>();
  // Outlives `overlay`, so that an overlay keeps its content while it fades out.
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedItem = items[selectedIndex];
  const selectedExercise = selectedItem && getExercise(selectedItem.exerciseId);
  const nextItem = items[selectedIndex + 1];
  const closeOverlay = () => setOverlay(undefined);
  const addAction = {
    label: t('train.plan.addExercise'),
    icon: Plus,
    onPress: () => setOverlay('add'),
  };

  function openOverlay(kind: PlanOverlay, item: PlanItem) {
    setSelectedIndex(items.indexOf(item));
    setOverlay(kind);
  }

  return (
    <>
      <ReorderableList
        data={data}
        keyExtractor={item => item.id}
        panGesture={panGesture}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onReorder={({ from, to }) => actions.moveItem(from, to)}
        renderItem={({ item, index }) => (
          <PlanRow
            item={item}
            exercise={getExercise(item.exerciseId)}
            isLinkedToPrevious={isLinkedToNext(items, index - 1)}
            moveActions={actions.listMoveActions(index)}
            onOpen={kind => openOverlay(kind, item)}
            onRemove={() => actions.removeItem(item)}
          />
        )}
        ListHeaderComponent={
          <Stack style={styles.header}>
            {header}
            <PlanCautionBanner items={items} onSwap={item => openOverlay('swap', item)} />
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Dumbbell}
            title={t('train.plan.emptyTitle')}
            message={t('train.plan.emptyMessage')}
            action={addAction}
          />
        }
        ListFooterComponent={
          items.length > 0 ? (
            <Button {...addAction} variant="inset" size="medium" style={styles.addButton} />
          ) : null
        }
      />
      <ExercisePickerModal
        visible={overlay === 'add'}
        onClose={closeOverlay}
        onPick={actions.addExercises}
      />
      {selectedItem && selectedExercise && (
        <>
          <ExerciseSwapModal
            exercise={overlay === 'swap' ? selectedExercise : undefined}
            excludedIds={items.map(item => item.exerciseId)}
            equipment={equipment}
            onClose={closeOverlay}
            onPick={replacement => actions.swapItem(selectedItem, replacement)}
          />
          <ActionSheet
            visible={overlay === 'move'}
            title={selectedExercise.name}
            message={t('train.plan.moveHint')}
            actions={actions.listMoveActions(selectedIndex)}
            cancelLabel={t('common.cancel')}
            onClose={closeOverlay}
          />
          {overlay === 'targets' && (
            <TargetsDialog
              exercise={selectedExercise}
              targets={selectedItem}
              nextExercise={nextItem && getExercise(nextItem.exerciseId)}
              isLinkedToNext={isLinkedToNext(items, selectedIndex)}
              onSave={(targets, isLinked) => actions.saveTargets(selectedItem, targets, isLinked)}
              onClose={closeOverlay}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.xxs,
    paddingBottom: layout.cardGap,
    paddingHorizontal: layout.screenPadding,
  },
  addButton: {
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
    marginHorizontal: layout.screenPadding,
  },
});
