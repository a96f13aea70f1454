import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { ExerciseSwapModal } from '@/components/exercise/ExerciseSwapModal';
import {
  getProgramDay,
  type ExerciseSwaps,
  type ProgramDay,
  type ProgramTemplate,
} from '@/domain/program';
import { listSwapExclusions, setExerciseSwap } from '@/domain/programSwaps';
import type { ProgramPosition } from '@/domain/workout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { formatTarget, joinDetails } from '@/i18n/formatTraining';
import { IconButton } from '@/ui/IconButton';

type ProgramDayExercisesProps = {
  /** Without swaps. */
  bundledTemplate: ProgramTemplate;
  position: ProgramPosition;
  /** With `swaps` applied. */
  day: ProgramDay;
  swaps: ExerciseSwaps;
  onSwapsChange: (swaps: ExerciseSwaps) => void;
};

export function ProgramDayExercises({
  bundledTemplate,
  position,
  day,
  swaps,
  onSwapsChange,
}: ProgramDayExercisesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getExercise } = useStoreValue('catalog');
  /** The id in the template of the exercise that is being swapped. */
  const [swapSourceId, setSwapSourceId] = useState<string>();
  const bundledExercises = getProgramDay(bundledTemplate, position).exercises;

  return (
    <>
      {day.exercises.map((planned, index) => {
        const exercise = getExercise(planned.exerciseId);
        const bundledId = bundledExercises[index]?.exerciseId ?? exercise.id;
        return (
          <ExerciseRow
            key={bundledId}
            exercise={exercise}
            subtitle={joinDetails([
              formatTarget(planned),
              bundledId !== exercise.id &&
                t('programs.swappedFrom', { name: getExercise(bundledId).name }),
            ])}
            onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
            action={
              <IconButton
                icon={ArrowLeftRight}
                label={t('programs.swap', { name: exercise.name })}
                variant="plain"
                onPress={() => setSwapSourceId(bundledId)}
              />
            }
          />
        );
      })}
      <ExerciseSwapModal
        exercise={swapSourceId ? getExercise(swaps[swapSourceId] ?? swapSourceId) : undefined}
        excludedIds={swapSourceId ? listSwapExclusions(bundledTemplate, swaps, swapSourceId) : []}
        equipment={[...bundledTemplate.equipment, 'bodyweight']}
        onClose={() => setSwapSourceId(undefined)}
        onPick={({ id }) => swapSourceId && onSwapsChange(setExerciseSwap(swaps, swapSourceId, id))}
      />
    </>
  );
}
