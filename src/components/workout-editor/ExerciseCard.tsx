import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExerciseSwapModal } from '@/components/exercise/ExerciseSwapModal';
import { TextDialog } from '@/components/TextDialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { formatTarget, joinDetails } from '@/i18n/formatTraining';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout/Row';
import { ActionSheet, type SheetAction } from '@/ui/overlays/ActionSheet';
import { Touchable } from '@/ui/Touchable';
import { ExerciseHeading } from './ExerciseHeading';
import { ExerciseNote } from './ExerciseNote';
import { SetTable } from './SetTable';
import { useExerciseActions } from './useExerciseActions';
import type { ExerciseOutline } from './useExerciseOutline';

type ExerciseCardProps = {
  outline: ExerciseOutline;
  /** Follows the target in the caption. */
  detail?: string;
  /** Listed first in the menu. */
  extraActions?: readonly SheetAction[];
  /** Shown between the heading and the sets. */
  children?: ReactNode;
};

export function ExerciseCard({
  outline,
  detail,
  extraActions = [],
  children,
}: ExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [overlay, setOverlay] = useState<'menu' | 'note' | 'swap'>();
  const { moveByOffset, saveNote, swapExercise, removeWithUndo } = useExerciseActions(outline);
  const { equipment } = useStoreValue('builderInputs');
  const { id, exercise, note } = outline;
  const closeOverlay = () => setOverlay(undefined);
  const menuActions: SheetAction[] = [
    ...extraActions,
    {
      label: t(note ? 'workoutEditor.editNote' : 'workoutEditor.addNote'),
      icon: StickyNote,
      onPress: () => setOverlay('note'),
    },
    ...(outline.isFirstGroup
      ? []
      : [{ label: t('workoutEditor.moveUp'), icon: ArrowUp, onPress: () => moveByOffset(-1) }]),
    ...(outline.isLastGroup
      ? []
      : [{ label: t('workoutEditor.moveDown'), icon: ArrowDown, onPress: () => moveByOffset(1) }]),
    { label: t('workoutEditor.removeExercise'), icon: Trash, onPress: removeWithUndo },
  ];

  return (
    <Card padding="sm" gap="sm">
      <Row gap="none">
        <Touchable
          feedback="opacity"
          aria-label={t('workoutEditor.howTo', { exercise: exercise.name })}
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
          style={styles.heading}
        >
          <ExerciseHeading
            outline={outline}
            caption={joinDetails([formatTarget(outline), detail])}
          />
        </Touchable>
        <IconButton
          icon={ArrowLeftRight}
          variant="plain"
          label={t('workoutEditor.swap', { exercise: exercise.name })}
          onPress={() => setOverlay('swap')}
        />
        <IconButton
          icon={Ellipsis}
          variant="plain"
          label={t('workoutEditor.options', { name: exercise.name })}
          onPress={() => setOverlay('menu')}
        />
      </Row>
      {children}
      {note ? <ExerciseNote icon={StickyNote} text={note} /> : null}
      <SetTable workoutExerciseId={id} exercise={exercise} />
      <ActionSheet
        visible={overlay === 'menu'}
        title={exercise.name}
        actions={menuActions}
        cancelLabel={t('common.cancel')}
        onClose={closeOverlay}
      />
      {overlay === 'note' && (
        <TextDialog
          kind="note"
          title={exercise.name}
          label={t('workoutEditor.note')}
          initialText={note}
          onSave={saveNote}
          onClose={closeOverlay}
        />
      )}
      <ExerciseSwapModal
        exercise={overlay === 'swap' ? exercise : undefined}
        equipment={equipment}
        onClose={closeOverlay}
        onPick={swapExercise}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
