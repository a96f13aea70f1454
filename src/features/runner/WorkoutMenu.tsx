import Bell from 'lucide-react-native/icons/bell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextDialog } from '@/components/TextDialog';
import { useApplication } from '@/hooks/useApplication';
import { IconButton } from '@/ui/IconButton';
import { ActionSheet } from '@/ui/overlays/ActionSheet';
import { DiscardWorkoutDialog } from './ending/DiscardWorkoutDialog';
import { useWorkoutEnding } from './ending/useWorkoutEnding';
import { RestAlertsDialog } from './timers/RestAlertsDialog';

type WorkoutMenuProps = { name: string; note: string };

export function WorkoutMenu({ name, note }: WorkoutMenuProps): ReactElement {
  const { t } = useTranslation();
  const { activeWorkout } = useApplication().stores;
  const { discardAndClose } = useWorkoutEnding();
  const [overlay, setOverlay] = useState<'menu' | 'name' | 'note' | 'alerts' | 'discard'>();
  const closeOverlay = () => setOverlay(undefined);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('runner.options')} onPress={() => setOverlay('menu')} />
      <ActionSheet
        visible={overlay === 'menu'}
        title={name}
        cancelLabel={t('common.cancel')}
        onClose={closeOverlay}
        actions={[
          { label: t('runner.rename'), icon: Pencil, onPress: () => setOverlay('name') },
          {
            label: t(note ? 'workoutEditor.editNote' : 'workoutEditor.addNote'),
            icon: StickyNote,
            onPress: () => setOverlay('note'),
          },
          { label: t('runner.alerts.title'), icon: Bell, onPress: () => setOverlay('alerts') },
          {
            label: t('runner.end.discardWorkout'),
            icon: Trash,
            onPress: () => setOverlay('discard'),
          },
        ]}
      />
      {(overlay === 'name' || overlay === 'note') && (
        <TextDialog
          kind={overlay}
          title={t(overlay === 'name' ? 'runner.rename' : 'runner.noteTitle')}
          label={t(overlay === 'name' ? 'runner.name' : 'workoutEditor.note')}
          initialText={{ name, note }[overlay]}
          onSave={text => activeWorkout.updateWorkout(workout => ({ ...workout, [overlay]: text }))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'alerts' && <RestAlertsDialog onClose={closeOverlay} />}
      {overlay === 'discard' && (
        <DiscardWorkoutDialog onConfirm={discardAndClose} onClose={closeOverlay} />
      )}
    </>
  );
}
