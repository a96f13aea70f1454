import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSetType, SET_TYPES, toSetTypeFields } from '@/domain/setTypes';
import type { SetEntry } from '@/domain/workout';
import { updateSet } from '@/domain/workoutEditing';
import { Chip } from '@/ui/Chip';
import { TextField } from '@/ui/inputs/TextField';
import { Stack } from '@/ui/layout/Stack';
import { Dialog } from '@/ui/overlays/Dialog';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { useWorkoutEditor } from './workoutEditor';

const RPE_OPTIONS = [null, 6, 7, 7.5, 8, 8.5, 9, 9.5, 10];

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
      <Stack gap="xs">
        <SegmentedControl
          label={t('workoutEditor.setTypeLabel')}
          variant="inverse"
          options={SET_TYPES.map(type => ({
            value: type,
            label: t(`workoutEditor.setTypeChoice.${type}`),
          }))}
          value={getSetType(set)}
          onChange={type => changeSet(toSetTypeFields(type))}
        />
        <Text variant="caption" color="textSecondary">
          {t(`workoutEditor.setTypeDescription.${getSetType(set)}`)}
        </Text>
      </Stack>
      <Stack gap="xxs">
        <Text variant="captionStrong" color="textSecondary">
          {t('workoutEditor.effort')}
        </Text>
        <View role="radiogroup" aria-label={t('workoutEditor.effort')} style={styles.chips}>
          {RPE_OPTIONS.map(rpe => (
            <View key={String(rpe)} style={styles.cell}>
              <Chip
                fillsWidth
                role="radio"
                variant="subtle"
                label={rpe === null ? t('workoutEditor.effortNone') : String(rpe)}
                selected={rpe === set.rpe}
                onPress={() => changeSet({ rpe })}
              />
            </View>
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {t('workoutEditor.effortHint')}
        </Text>
      </Stack>
      <TextField
        label={t('workoutEditor.note')}
        defaultValue={set.note}
        onChangeText={note => changeSet({ note: note.trim() })}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
  cell: { width: '20%', paddingHorizontal: spacing.xxs },
});
