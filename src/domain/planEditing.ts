import { insertAt, removeById } from './collections';
import type { Exercise } from './exercise';
import type { SelectionReason } from './session-builder/session';
import { replacePlannedExercise, type PlannedExercise } from './workoutPlan';

/** A row of a plan that is being edited. It has an id, because an exercise can appear twice. */
export type PlanItem = PlannedExercise & { id: string; reason?: SelectionReason };

export function toPlanItems(
  exercises: readonly PlannedExercise[],
  createId: () => string,
): PlanItem[] {
  return exercises.map(planned => ({ ...planned, id: createId() }));
}

export function fromPlanItems(items: readonly PlanItem[]): PlannedExercise[] {
  return items.map(({ id, reason, ...planned }) => planned);
}

export function isLinkedToNext(items: readonly PlannedExercise[], index: number): boolean {
  const supersetId = items[index]?.supersetId;
  return Boolean(supersetId) && supersetId === items[index + 1]?.supersetId;
}

/** Gives each run of linked neighbours its own superset id, and every other item none. */
function assignSupersets(
  items: readonly PlanItem[],
  hasLinkAfter = (index: number) => isLinkedToNext(items, index),
): PlanItem[] {
  let supersetId: string | null = null;
  return items.map((item, index) => {
    if (!hasLinkAfter(index - 1)) {
      supersetId = hasLinkAfter(index) ? item.id : null;
    }
    return { ...item, supersetId };
  });
}

/** Links the item at `index` to the next one, or splits their superset between them. */
export function setSupersetLink(
  items: readonly PlanItem[],
  index: number,
  isLinked: boolean,
): PlanItem[] {
  return assignSupersets(items, linkIndex =>
    linkIndex === index && index < items.length - 1 ? isLinked : isLinkedToNext(items, linkIndex),
  );
}

/** An item that lands inside a superset joins it. One that is moved away from its own leaves it. */
export function insertPlanItem(
  items: readonly PlanItem[],
  index: number,
  item: PlanItem,
): PlanItem[] {
  const enclosingItem = isLinkedToNext(items, index - 1) ? items[index] : undefined;
  const supersetId = enclosingItem?.supersetId ?? item.supersetId;
  return assignSupersets(insertAt(items, index, { ...item, supersetId }));
}

export function movePlanItem(
  items: readonly PlanItem[],
  fromIndex: number,
  toIndex: number,
): readonly PlanItem[] {
  const item = items[fromIndex];
  return item ? insertPlanItem(removeById(items, item.id), toIndex, item) : items;
}

export function removePlanItem(items: readonly PlanItem[], itemId: string): PlanItem[] {
  return assignSupersets(removeById(items, itemId));
}

/** Keeps the targets and the superset of `item`. The builder's reason no longer applies. */
export function swapPlanItem(item: PlanItem, replacement: Exercise): PlanItem {
  return { ...replacePlannedExercise(item, replacement), id: item.id };
}
