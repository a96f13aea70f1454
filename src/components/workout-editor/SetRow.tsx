import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import { findSetByNumber, getSetNumber, getSetType, type SetNumber } from '@/domain/setTypes';
import type { SetEntry } from '@/domain/workout';
import { findSet, isWeightMissing } from '@/domain/workoutEditing';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatWeightInput } from '@/i18n/formatNumbers';
import { formatSet } from '@/i18n/formatTraining';
import { IconButton } from '@/ui/IconButton';
import { NumberInput } from '@/ui/inputs/NumberInput';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size } from '@/ui/theme/tokens';
import { setColumns } from './setColumns';
import { SetFootnotes } from './SetFootnotes';
import { SetMenu } from './SetMenu';
import { SetNumberButton } from './SetNumberButton';
import { SetTick, type SetStatus } from './SetTick';
import { useRemoveSet } from './useRemoveSet';
import { useRevealWhenCurrent } from './useRevealWhenCurrent';
import { useSetField } from './useSetField';
import { useEditorSelector, useWorkoutEditor } from './workoutEditor';

const INPUT_VARIANTS = { done: 'plain', current: 'filled', upcoming: 'outlined' } as const;
/** A longer weight, such as 102.25, takes smaller type to fit its column. */
const LONG_WEIGHT_LENGTH = 5;

type SetRowProps = { setId: string; exercise: Exercise; previousSets: readonly SetEntry[] };

/** Subscribes to its own set, so that an edit renders no other row. */
export const SetRow = memo(function SetRow({
  setId,
  exercise,
  previousSets,
}: SetRowProps): ReactElement | null {
  const editor = useWorkoutEditor();
  const state = useEditorSelector(editor, content => {
    const location = findSet(content, setId);
    return (
      location && {
        set: location.set,
        ...getSetNumber(location.workoutExercise.sets, location.set),
        isCurrent: editor.live?.getCurrentSetId() === setId,
        needsWeight: isWeightMissing(content, location, exercise, previousSets),
      }
    );
  });
  return state ? (
    <SetRowView {...state} exercise={exercise} previousSet={findSetByNumber(previousSets, state)} />
  ) : null;
});

type SetRowViewProps = SetNumber & {
  set: SetEntry;
  exercise: Exercise;
  previousSet: SetEntry | undefined;
  isCurrent: boolean;
  needsWeight: boolean;
};

function getSetStatus(set: SetEntry, isCurrent: boolean): SetStatus {
  if (set.done) {
    return 'done';
  }
  return isCurrent ? 'current' : 'upcoming';
}

function useSetFields({ set, exercise, needsWeight }: SetRowViewProps) {
  const unit = useWeightUnit(exercise.id);
  const isOptional = ['bodyweight-reps', 'duration'].includes(exercise.measurement);
  const isWeightEmpty = needsWeight || (isOptional && set.weightKg === 0);
  const countField = set.durationSec === null ? 'reps' : 'durationSec';
  const weight = useSetField({
    setId: set.id,
    field: 'weightKg',
    unit,
    storedText: isWeightEmpty ? '' : formatWeightInput(set.weightKg, unit),
    isOptional,
  });
  const count = useSetField({
    setId: set.id,
    field: countField,
    unit,
    storedText: String(set[countField]),
  });
  return { unit, countField, weight, count } as const;
}

function SetRowView(props: SetRowViewProps): ReactElement {
  const { set, series, number, exercise, previousSet, isCurrent } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { live } = useWorkoutEditor();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { unit, countField, weight, count } = useSetFields(props);
  const setName = t(`workoutEditor.setName.${series}`, { exercise: exercise.name, number });
  const removeSet = useRemoveSet(set.id, setName);
  const rowRef = useRevealWhenCurrent(isCurrent);
  const status = live ? getSetStatus(set, isCurrent) : 'done';
  const error = weight.error ?? count.error;
  const inputProps = {
    variant: live ? INPUT_VARIANTS[status] : 'filled',
    // The Runner has its own keyboard bar, and a return key type would add a second one on iOS.
    ...(live && { returnKeyType: undefined }),
  } as const;

  return (
    <View ref={rowRef} collapsable={false}>
      <Row gap="xs" style={[setColumns.row, styles.row, styles[status]]}>
        <SetNumberButton
          setName={setName}
          type={getSetType(set)}
          number={number}
          isCurrent={isCurrent}
          onPress={() => setIsMenuOpen(true)}
        />
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={setColumns.previous}>
          {previousSet ? formatSet(previousSet, exercise.measurement, unit, 'compact') : '–'}
        </Text>
        <NumberInput
          label={t(`workoutEditor.weightField.${exercise.measurement}`, { set: setName })}
          keypad="decimal"
          placeholder="–"
          textVariant={
            weight.inputProps.value.length > LONG_WEIGHT_LENGTH ? 'captionStrong' : 'headline'
          }
          style={setColumns.weight}
          {...inputProps}
          {...weight.inputProps}
        />
        <NumberInput
          label={t(`workoutEditor.countField.${countField}`, { set: setName })}
          keypad="integer"
          style={setColumns.count}
          {...inputProps}
          {...count.inputProps}
        />
        {live ? (
          <SetTick
            label={t('workoutEditor.setDone', { set: setName })}
            status={status}
            disabled={error !== undefined}
            onPress={() => live.toggleSet(set.id)}
          />
        ) : (
          <IconButton
            icon={X}
            variant="plain"
            label={t('workoutEditor.remove', { name: setName })}
            onPress={removeSet}
          />
        )}
      </Row>
      <SetFootnotes set={set} exercise={exercise} error={error} />
      {isMenuOpen && (
        <SetMenu
          set={set}
          setName={setName}
          onRemove={removeSet}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: size.setRow, borderRadius: radius.md },
  done: { backgroundColor: colors.surfaceSubtle },
  current: { backgroundColor: colors.accentSubtle },
  upcoming: {},
}));
