import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { findExercisePicture } from '@/components/exercise/exercisePictures';
import { findExerciseCautions } from '@/domain/cautions';
import { useStoreSelector, useStoreValue } from '@/hooks/useStoreValue';
import { formatExerciseKind, formatInjury, joinDetails } from '@/i18n/formatTraining';
import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { IconButton } from '@/ui/IconButton';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { CustomExerciseNotices } from './components/CustomExerciseNotices';
import { CustomExerciseOverlays, type CustomOverlay } from './components/CustomExerciseOverlays';
import { DemoCard } from './components/DemoCard';
import { ExerciseGuide } from './components/ExerciseGuide';
import { MuscleScoresCard } from './components/MuscleScoresCard';
import { useAddToWorkout } from './useAddToWorkout';

export function ExerciseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseDetail'>): ReactElement {
  const { t } = useTranslation();
  const { exerciseId } = route.params;
  const exercise = useStoreValue('catalog').getExercise(exerciseId);
  // An unknown exercise is custom too, but has no stored definition to edit.
  const isEditable = useStoreSelector('customExercises', exercises =>
    exercises.some(({ id }) => id === exerciseId),
  );
  const cautions = findExerciseCautions(exercise, useStoreValue('injuries'));
  const injuryNames = [...new Set(cautions.map(formatInjury))].join(', ').toLowerCase();
  const [overlay, setOverlay] = useState<CustomOverlay>();
  const addButton = useAddToWorkout(exercise);
  const historyButton = {
    label: t('exerciseDetail.viewHistory'),
    variant: 'secondary',
    onPress: () => navigation.navigate('ExerciseHistory', { exerciseId }),
  } as const;

  return (
    <DetailScreen
      title={exercise.name}
      caption={joinDetails([
        formatExerciseKind(exercise),
        isEditable && t('customExercise.custom'),
      ])}
      actions={
        isEditable && (
          <IconButton
            icon={Ellipsis}
            label={t('customExercise.menu', { name: exercise.name })}
            onPress={() => setOverlay('menu')}
          />
        )
      }
      footer={
        <ButtonRow
          buttons={(exercise.isArchived ? [historyButton] : [historyButton, addButton]).map(
            button => ({ ...button, size: 'medium' }),
          )}
        />
      }
    >
      {findExercisePicture(exerciseId, 'loop') !== undefined && <DemoCard exercise={exercise} />}
      {cautions.length > 0 && (
        <Banner
          variant="caution"
          title={t('exerciseDetail.cautionTitle', { injuries: injuryNames })}
          message={t('exerciseDetail.cautionMessage')}
        />
      )}
      {isEditable && <CustomExerciseNotices exercise={exercise} onOpen={setOverlay} />}
      <MuscleScoresCard exercise={exercise} />
      <ExerciseGuide key={exerciseId} exercise={exercise} />
      <CustomExerciseOverlays
        exercise={exercise}
        overlay={overlay}
        onChangeOverlay={setOverlay}
        onDeleted={() => navigation.goBack()}
        onMerged={target => navigation.setParams({ exerciseId: target.id })}
      />
    </DetailScreen>
  );
}
