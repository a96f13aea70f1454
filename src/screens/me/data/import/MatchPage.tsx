import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseBrowser } from '@/components/exercise/ExerciseBrowser';
import type { ExerciseSection } from '@/components/exercise/ExerciseList';
import { usePickOnce } from '@/components/exercise/usePickOnce';
import type { Exercise } from '@/domain/exercise';
import type { ExerciseFilter } from '@/domain/exerciseFilter';
import { listSimilarExercises } from '@/domain/exerciseSuggestion';
import { ModalScreen } from '@/ui/layout/ModalScreen';

type MatchPageProps = {
  /** The exercise's name in the file. */
  name: string;
  onClose: () => void;
  onPick: (exercise: Exercise) => void;
};

export function MatchPage({ name, onClose, onPick }: MatchPageProps): ReactElement {
  const { t } = useTranslation();
  const pickExercise = usePickOnce(onClose, onPick);
  const [filter, setFilter] = useState<ExerciseFilter>({ query: '' });

  function arrangeSections(catalogSection: ExerciseSection): ExerciseSection[] {
    const similarExercises = listSimilarExercises(name, catalogSection.exercises);
    const otherExercises = catalogSection.exercises.filter(
      exercise => !similarExercises.includes(exercise),
    );
    return [
      { title: t('csvImport.similarNames'), exercises: similarExercises },
      { ...catalogSection, title: t('library.moreExercises'), exercises: otherExercises },
    ];
  }

  return (
    <ModalScreen
      title={t('csvImport.chooseMatch')}
      caption={name}
      closeLabel={t('common.close')}
      onClose={onClose}
      scroll={false}
    >
      <ExerciseBrowser
        browser={{ filter, setFilter }}
        arrangeSections={arrangeSections}
        getRowProps={exercise => ({ onPress: () => pickExercise(exercise) })}
      />
    </ModalScreen>
  );
}
