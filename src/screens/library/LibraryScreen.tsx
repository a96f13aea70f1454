import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DetailScreen } from '@/components/DetailScreen';
import { ExerciseBrowser } from '@/components/exercise/ExerciseBrowser';
import { useExerciseBrowser } from '@/components/exercise/useExerciseBrowser';
import type { ScreenProps } from '@/navigation/routes';
import { ArchiveButton } from './components/ArchiveButton';

export function LibraryScreen({ navigation, route }: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const browser = useExerciseBrowser({ initialMuscleId: route.params?.muscleId });

  function openExercise(exerciseId: string) {
    Keyboard.dismiss();
    navigation.navigate('ExerciseDetail', { exerciseId });
  }

  return (
    <DetailScreen
      title={t('library.title')}
      actions={
        <>
          <ArchiveButton />
          {browser.createButton}
        </>
      }
      scroll={false}
    >
      <ExerciseBrowser
        browser={browser}
        getRowProps={exercise => ({ onPress: () => openExercise(exercise.id) })}
      />
    </DetailScreen>
  );
}
