import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExercisePickerModal } from '@/components/exercise/ExercisePickerModal';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { ExerciseSwapModal } from '@/components/exercise/ExerciseSwapModal';
import { PlanCautionBanner } from '@/components/plan/PlanCautionBanner';
import { insertAt } from '@/domain/collections';
import type { Exercise } from '@/domain/exercise';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { formatEquipment } from '@/i18n/formatTraining';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ActionSheet, type SheetAction } from '@/ui/overlays/ActionSheet';
import { SectionHeader } from '@/ui/SectionHeader';

type CircuitExercisesProps = {
  exerciseIds: readonly string[];
  onChange: (exerciseIds: string[]) => void;
};

/** An exercise can appear more than once, so the index identifies its row. */
type Selection = { exercise: Exercise; index: number };

export function CircuitExercises({ exerciseIds, onChange }: CircuitExercisesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getExercise } = useStoreValue('catalog');
  const [overlay, setOverlay] = useState<'picker' | 'menu' | 'swap'>();
  const [selection, setSelection] = useState<Selection>();
  const closeOverlay = () => setOverlay(undefined);
  const exercises = exerciseIds.map(getExercise);

  function openOverlay(name: 'menu' | 'swap', exercise: Exercise, index: number): void {
    setSelection({ exercise, index });
    setOverlay(name);
  }

  function listMenuActions({ exercise, index }: Selection): SheetAction[] {
    const otherIds = exerciseIds.filter((_, otherIndex) => otherIndex !== index);
    const moveExercise = (newIndex: number) => onChange(insertAt(otherIds, newIndex, exercise.id));
    return [
      { label: t('hiit.swap'), icon: ArrowLeftRight, onPress: () => setOverlay('swap') },
      {
        label: t('hiit.moveUp'),
        icon: ArrowUp,
        disabled: index === 0,
        onPress: () => moveExercise(index - 1),
      },
      {
        label: t('hiit.moveDown'),
        icon: ArrowDown,
        disabled: index === otherIds.length,
        onPress: () => moveExercise(index + 1),
      },
      { label: t('hiit.remove'), icon: Trash, onPress: () => onChange(otherIds) },
    ];
  }

  return (
    <>
      <SectionHeader title={t('hiit.exercises')} caption={t('hiit.rotation')} />
      <PlanCautionBanner
        items={exerciseIds.map((exerciseId, index) => ({ exerciseId, index }))}
        onSwap={({ exerciseId, index }) => openOverlay('swap', getExercise(exerciseId), index)}
      />
      {exercises.length === 0 ? (
        <Banner variant="info" message={t('hiit.exerciseRequired')} />
      ) : (
        <ListGroup separatorInset="thumbnail">
          {exercises.map((exercise, index) => (
            <ExerciseRow
              key={index}
              exercise={exercise}
              subtitle={formatEquipment(exercise)}
              onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
              action={
                <IconButton
                  icon={Ellipsis}
                  label={t('hiit.exerciseOptions', { name: exercise.name })}
                  variant="plain"
                  onPress={() => openOverlay('menu', exercise, index)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <Button
        label={t('hiit.addExercise')}
        icon={Plus}
        variant="inset"
        size="medium"
        onPress={() => setOverlay('picker')}
      />
      <ExercisePickerModal
        visible={overlay === 'picker'}
        onClose={closeOverlay}
        onPick={picked => onChange([...exerciseIds, ...picked.map(exercise => exercise.id)])}
      />
      <ExerciseSwapModal
        exercise={overlay === 'swap' ? selection?.exercise : undefined}
        excludedIds={exerciseIds}
        equipment={['bodyweight', ...exercises.flatMap(exercise => exercise.equipment)]}
        onClose={closeOverlay}
        onPick={picked =>
          onChange(exerciseIds.map((id, index) => (index === selection?.index ? picked.id : id)))
        }
      />
      {selection && (
        <ActionSheet
          visible={overlay === 'menu'}
          title={selection.exercise.name}
          actions={listMenuActions(selection)}
          cancelLabel={t('common.cancel')}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
