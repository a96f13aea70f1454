import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSetType, SET_TYPES, toSetTypeFields } from '@/domain/setTypes';
import type { SetEntry } from '@/domain/workout';
import { updateSet } from '@/domain/workoutEditing';
import { Dialog } from '@/ui/overlays/Dialog';
import { TextField } from '@/ui/inputs/TextField';
import { ChipGroup } from './ChipGroup';
import { useWorkoutEditor } from './workoutEditor';

const RPE_OPTIONS = [6, 7, 7.5, 8, 8.5, 9, 9.5, 10];

type SetMenuProps = { set: SetEntry; setName: string; onRemove: () => void; onClose: () => void };

/** Visible while mounted. Each choice is stored at once. */
export function SetMenu({ set, setName, onRemove, onClose }: SetMenuProps): ReactElement {
  const { t } = useTranslation();
  const { updateContent } = useWorkoutEditor();
  const changeSet = (changes: Partial<SetEntry>) =>
    updateContent(content => updateSet(content, set.id, changes));
  return (
    <Dialog
      visible
      title={setName}
      onClose={onClose}
      buttons={[
        { label: t('workoutEditor.removeSet'), onPress: onRemove, dismissesFirst: true },
        { label: t('common.done'), onPress: onClose },
      ]}
    >
      <ChipGroup
        label={t('workoutEditor.setTypeLabel')}
        hint={t(`workoutEditor.setTypeDescription.${getSetType(set)}`)}
        options={SET_TYPES.map(type => ({
          value: type,
          label: t(`workoutEditor.setType.${type}`),
        }))}
        value={getSetType(set)}
        onChange={type => changeSet(toSetTypeFields(type))}
      />
      <ChipGroup
        label={t('workoutEditor.effort')}
        hint={t('workoutEditor.effortHint')}
        options={[
          { value: null, label: t('workoutEditor.effortNone') },
          ...RPE_OPTIONS.map(rpe => ({ value: rpe, label: String(rpe) })),
        ]}
        value={set.rpe}
        onChange={rpe => changeSet({ rpe })}
      />
      <TextField
        label={t('workoutEditor.note')}
        defaultValue={set.note}
        onChangeText={note => changeSet({ note: note.trim() })}
      />
    </Dialog>
  );
}
