import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import { appendSet, findWorkoutExercise, type WorkoutContent } from '@/domain/workoutEditing';
import { useApplication } from '@/hooks/useApplication';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { setColumns } from './setColumns';
import { SetRow } from './SetRow';
import { usePreviousSets } from './usePreviousSets';
import { useEditorSelector, useWorkoutEditor } from './workoutEditor';

type SetTableProps = { workoutExerciseId: string; exercise: Exercise };

export function SetTable({ workoutExerciseId, exercise }: SetTableProps): ReactElement {
  const { t } = useTranslation();
  const { services } = useApplication();
  const editor = useWorkoutEditor();
  const unit = useWeightUnit(exercise.id);
  const previousSets = usePreviousSets(exercise.id);
  const selectSets = (content: WorkoutContent) =>
    findWorkoutExercise(content, workoutExerciseId)?.sets ?? [];
  const setIds = useEditorSelector(editor, content => selectSets(content).map(set => set.id));
  const isTimed = useEditorSelector(editor, content =>
    selectSets(content).some(set => set.durationSec !== null),
  );
  const headings = [
    ['number', t('workoutEditor.column.set')],
    ['previous', t('workoutEditor.column.previous')],
    ['weight', t(`workoutEditor.column.weight.${exercise.measurement}`, { unit })],
    ['count', t(`workoutEditor.column.${isTimed ? 'durationSec' : 'reps'}`)],
    ['action', editor.live ? t('workoutEditor.column.done') : ''],
  ] as const;

  return (
    <Stack gap="xs">
      <Row aria-hidden gap="xs" style={setColumns.row}>
        {headings.map(([column, heading]) => (
          <View key={column} style={setColumns[column]}>
            <Text
              variant="label"
              color="textSecondary"
              align={column === 'previous' ? 'left' : 'center'}
              uppercase
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {heading}
            </Text>
          </View>
        ))}
      </Row>
      {setIds.map(setId => (
        <SetRow key={setId} setId={setId} exercise={exercise} previousSets={previousSets} />
      ))}
      <Button
        label={t('workoutEditor.addSet')}
        aria-label={t('workoutEditor.addSetTo', { exercise: exercise.name })}
        icon={Plus}
        variant="text"
        size="small"
        onPress={() =>
          editor.updateContent(content =>
            appendSet(content, workoutExerciseId, exercise, services.createId()),
          )
        }
      />
    </Stack>
  );
}
