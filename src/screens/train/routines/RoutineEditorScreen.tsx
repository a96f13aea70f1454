import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { PlanList } from '@/components/plan/PlanList';
import { useDiscardPrompt } from '@/components/useDiscardPrompt';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { fromPlanItems, toPlanItems, type PlanItem } from '@/domain/planEditing';
import type { Routine } from '@/domain/workoutPlan';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import type { ScreenProps } from '@/navigation/routes';
import { formatPlanSummary } from '@/screens/train/formatPlanSummary';
import { TextField } from '@/ui/inputs/TextField';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { useToast } from '@/ui/overlays/useToast';
import { RoutineOptionsButton } from './RoutineOptionsButton';
import { useRoutineActions } from './useRoutineActions';

export function RoutineEditorScreen({
  route: { params },
}: ScreenProps<'RoutineEditor'>): ReactElement {
  const { t } = useTranslation();
  const { services, stores } = useApplication();
  const { getExercise } = useStoreValue('catalog');
  const { showToast } = useToast();
  const { saveRoutine, deleteRoutine, startRoutine } = useRoutineActions();
  const isNew = 'draft' in params;
  const [original] = useState((): Routine => {
    if (isNew) return { ...params.draft, id: services.createId() };
    const storedRoutine = stores.routines.getValue().find(({ id }) => id === params.routineId);
    return storedRoutine ?? { id: params.routineId, name: '', exercises: [] };
  });
  const [originalItems] = useState(() => toPlanItems(original.exercises, services.createId));
  const [items, setItems] = useState<readonly PlanItem[]>(originalItems);
  const [name, setName] = useState(original.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasChanges = name !== original.name || items !== originalItems;
  const { discardDialog, leaveScreen } = useDiscardPrompt(hasChanges);
  const routine: Routine = { id: original.id, name: name.trim(), exercises: fromPlanItems(items) };
  const isEmpty = items.length === 0;

  /** Returns whether the routine is valid and stored. */
  function submitRoutine(): boolean {
    setHasSubmitted(true);
    return routine.name !== '' && saveRoutine(routine);
  }

  function leaveAfterSave(savedRoutine: Routine) {
    leaveScreen();
    showToast({ message: t('train.routine.saved', { name: savedRoutine.name }) });
  }

  function saveAndLeave() {
    if (submitRoutine()) leaveAfterSave(routine);
  }

  function saveAndStart() {
    if (submitRoutine()) {
      leaveScreen();
      startRoutine(routine);
    }
  }

  /** Unsaved edits go to the copy, and the original stays as it was stored. */
  function saveCopy() {
    const copyName = t('train.routine.copyName', { name: routine.name || original.name });
    const exercises = isEmpty ? original.exercises : routine.exercises;
    const copy = { id: services.createId(), name: copyName, exercises };
    if (saveRoutine(copy)) leaveAfterSave(copy);
  }

  return (
    <DetailScreen
      title={t(isNew ? 'train.routine.create' : 'train.routine.editTitle')}
      caption={isEmpty ? undefined : formatPlanSummary(items, getExercise)}
      actions={
        !isNew && (
          <RoutineOptionsButton
            name={original.name}
            onDuplicate={saveCopy}
            onDelete={() => deleteRoutine(original) && leaveScreen()}
          />
        )
      }
      scroll={false}
      footer={
        <ButtonRow
          buttons={[
            {
              label: t(isNew || hasChanges ? 'train.routine.saveAndStart' : 'train.session.start'),
              icon: Play,
              iconFilled: true,
              variant: 'secondary',
              disabled: isEmpty,
              onPress: saveAndStart,
            },
            { label: t('common.save'), disabled: isEmpty, onPress: saveAndLeave },
          ]}
        />
      }
    >
      <PlanList
        items={items}
        onChange={setItems}
        header={
          <TextField
            label={t('train.routine.name')}
            placeholder={t('train.routine.namePlaceholder')}
            value={name}
            onChangeText={setName}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            error={hasSubmitted && !routine.name ? t('train.routine.nameRequired') : undefined}
          />
        }
      />
      {discardDialog}
    </DetailScreen>
  );
}
