import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Equipment, Exercise } from '@/domain/exercise';
import { rankAlternatives } from '@/domain/exerciseAlternatives';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Icon } from '@/ui/Icon';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { PageModal } from '@/ui/overlays/PageModal';
import { ExerciseBrowser } from './ExerciseBrowser';
import type { ExerciseSection } from './ExerciseList';
import { useExerciseBrowser } from './useExerciseBrowser';
import { usePickOnce } from './usePickOnce';

type ExerciseSwapModalProps = {
  /** The exercise to replace. The modal is visible while it is set. */
  exercise: Exercise | undefined;
  /** Exercises that are not offered, such as the others of the session. */
  excludedIds?: readonly string[];
  /** Limits the alternatives, and not the search. Defaults to the builder's last equipment. */
  equipment?: readonly Equipment[];
  onClose: () => void;
  /** Called after `onClose`. */
  onPick: (exercise: Exercise) => void;
};

function SwapPage({
  exercise,
  excludedIds = [],
  equipment,
  onClose,
  onPick,
}: ExerciseSwapModalProps): ReactElement | null {
  const { t } = useTranslation();
  const injuries = useStoreValue('injuries');
  const preferences = useStoreValue('exercisePreferences');
  const builderInputs = useStoreValue('builderInputs');
  const pickExercise = usePickOnce(onClose, onPick);
  const browser = useExerciseBrowser();
  // `exercise` is already undefined while the modal slides out.
  const [initialExercise] = useState(exercise);
  const original = exercise ?? initialExercise;
  if (!original) return null;

  const arrangeSections = (catalogSection: ExerciseSection): ExerciseSection[] => {
    const criteria = { equipment: equipment ?? builderInputs.equipment, injuries, preferences };
    const exercises = rankAlternatives(original, catalogSection.exercises, criteria);
    return exercises.length > 0
      ? [{ title: t('library.swap.alternatives'), caption: t('library.swap.order'), exercises }]
      : [catalogSection];
  };

  return (
    <ModalScreen
      title={t('library.swap.title')}
      caption={original.name}
      closeLabel={t('common.close')}
      onClose={onClose}
      actions={browser.createButton}
      scroll={false}
    >
      <ExerciseBrowser
        isListed={({ id }) => id !== original.id && !excludedIds.includes(id)}
        arrangeSections={arrangeSections}
        browser={browser}
        getRowProps={replacement => ({
          trailing: <Icon icon={ArrowLeftRight} color="textSecondary" size={18} />,
          onPress: () => pickExercise(replacement),
        })}
      />
    </ModalScreen>
  );
}

export function ExerciseSwapModal(props: ExerciseSwapModalProps): ReactElement {
  return (
    <PageModal visible={props.exercise !== undefined} onClose={props.onClose}>
      <SwapPage {...props} />
    </PageModal>
  );
}
