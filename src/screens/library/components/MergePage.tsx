import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeExercise } from '@/application/exerciseMerge';
import { ExerciseBrowser } from '@/components/exercise/ExerciseBrowser';
import { useSave } from '@/components/useSave';
import { canMergeInto } from '@/domain/customExercise';
import type { Exercise } from '@/domain/exercise';
import type { ExerciseFilter } from '@/domain/exerciseFilter';
import { useApplication } from '@/hooks/useApplication';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

type MergePageProps = {
  exercise: Exercise;
  onClose: () => void;
  onMerged: (target: Exercise) => void;
};

export function MergePage({ exercise, onClose, onMerged }: MergePageProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  // `exercise` is already the target while the page slides out.
  const [source] = useState(exercise);
  const [filter, setFilter] = useState<ExerciseFilter>({ query: '' });
  const [target, setTarget] = useState<Exercise>();

  function mergeIntoTarget() {
    if (target && save(() => mergeExercise(application, source.id, target.id))) onMerged(target);
  }

  return (
    <ModalScreen
      title={t('customExercise.mergeInto')}
      caption={source.name}
      closeLabel={t('common.close')}
      onClose={onClose}
      scroll={false}
    >
      <ExerciseBrowser
        browser={{ filter, setFilter }}
        isListed={candidate => canMergeInto(source, candidate)}
        getRowProps={candidate => ({ onPress: () => setTarget(candidate) })}
      />
      <ConfirmDialog
        visible={target !== undefined}
        title={t('customExercise.mergeTitle', { name: target?.name ?? '' })}
        message={t('customExercise.mergeMessage', {
          source: source.name,
          target: target?.name ?? '',
        })}
        confirmLabel={t('customExercise.merge')}
        cancelLabel={t('common.cancel')}
        onClose={() => setTarget(undefined)}
        onConfirm={mergeIntoTarget}
      />
    </ModalScreen>
  );
}
