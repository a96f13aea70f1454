import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listRecentExercises } from '@/application/recentExercises';
import { toggleItem } from '@/domain/collections';
import type { Exercise } from '@/domain/exercise';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Button } from '@/ui/Button';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { PageModal } from '@/ui/overlays/PageModal';
import { ExerciseBrowser } from './ExerciseBrowser';
import type { ExerciseSection } from './ExerciseList';
import { SelectedExercises } from './SelectedExercises';
import { SelectionMark } from './SelectionMark';
import { useExerciseBrowser } from './useExerciseBrowser';
import { usePickOnce } from './usePickOnce';

type PickerPageProps = {
  onClose: () => void;
  /** Called after `onClose`, with at least one exercise, in the order of selection. */
  onPick: (exercises: Exercise[]) => void;
};

type ExercisePickerModalProps = PickerPageProps & { visible: boolean };

function PickerPage({ onClose, onPick }: PickerPageProps): ReactElement {
  const { t } = useTranslation();
  const history = useStoreValue('history');
  const { getExercise } = useStoreValue('catalog');
  const recentExercises = useMemo(
    () => listRecentExercises(history, getExercise),
    [history, getExercise],
  );
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const pickExercises = usePickOnce(onClose, onPick);
  const browser = useExerciseBrowser({ onCreate: toggleExercise });
  const selection = selectedIds.map(getExercise).filter(exercise => !exercise.isArchived);

  function toggleExercise({ id }: Exercise) {
    setSelectedIds(ids => toggleItem(ids, id));
  }

  function arrangeSections(catalogSection: ExerciseSection): ExerciseSection[] {
    if (recentExercises.length === 0) return [catalogSection];
    return [
      { title: t('library.picker.recent'), exercises: recentExercises },
      {
        ...catalogSection,
        title: t('library.moreExercises'),
        exercises: catalogSection.exercises.filter(exercise => !recentExercises.includes(exercise)),
      },
    ];
  }

  return (
    <ModalScreen
      title={t('library.picker.title')}
      closeLabel={t('common.close')}
      onClose={onClose}
      actions={browser.createButton}
      scroll={false}
      footer={
        <>
          <SelectedExercises exercises={selection} onDeselect={toggleExercise} />
          <Button
            label={
              selection.length > 0
                ? t('library.picker.add', { count: selection.length })
                : t('library.picker.addNone')
            }
            disabled={selection.length === 0}
            onPress={() => pickExercises(selection)}
          />
        </>
      }
    >
      <ExerciseBrowser
        arrangeSections={arrangeSections}
        browser={browser}
        getRowProps={exercise => ({
          role: 'checkbox',
          'aria-checked': selectedIds.includes(exercise.id),
          trailing: <SelectionMark isSelected={selectedIds.includes(exercise.id)} />,
          onPress: () => toggleExercise(exercise),
        })}
      />
    </ModalScreen>
  );
}

export function ExercisePickerModal({
  visible,
  ...pageProps
}: ExercisePickerModalProps): ReactElement {
  return (
    <PageModal visible={visible} onClose={pageProps.onClose}>
      <PickerPage {...pageProps} />
    </PageModal>
  );
}
