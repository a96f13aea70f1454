import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveProgram } from '@/application/programRuns';
import { useSave } from '@/components/useSave';
import { getProgramDay } from '@/domain/program';
import { findPreviousPosition } from '@/domain/programRun';
import { useApplication } from '@/hooks/useApplication';
import type { TodayProgramDay } from '@/hooks/useTodayProgramDay';
import type { ButtonVariant } from '@/ui/buttonColors';
import { IconButton } from '@/ui/IconButton';
import { ActionSheet, type SheetAction } from '@/ui/overlays/ActionSheet';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { useProgramActions } from './useProgramActions';

type ProgramOptionsButtonProps = {
  programDay: TodayProgramDay;
  variant?: ButtonVariant;
  size?: number;
};

/** Opens a menu to skip a day, repeat the previous one, or leave the program. */
export function ProgramOptionsButton({
  programDay,
  ...buttonProps
}: ProgramOptionsButtonProps): ReactElement {
  const { run, template, day } = programDay;
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  const { skipDay, repeatDay } = useProgramActions(programDay);
  const [overlay, setOverlay] = useState<'menu' | 'leave'>();
  const closeOverlay = () => setOverlay(undefined);

  const previousPosition = findPreviousPosition(run, template);
  const repeatAction = previousPosition && {
    label: t('programs.repeatNamedDay', { name: getProgramDay(template, previousPosition).name }),
    description: t('programs.repeatDescription'),
    icon: Repeat,
    onPress: () => repeatDay(previousPosition),
  };
  const actions: SheetAction[] = [
    {
      label: t('programs.skipDay'),
      description: t('programs.skipDescription', { name: day.name }),
      icon: SkipForward,
      onPress: skipDay,
    },
    ...(repeatAction ? [repeatAction] : []),
    { label: t('programs.leave'), icon: LogOut, onPress: () => setOverlay('leave') },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('programs.options')}
        onPress={() => setOverlay('menu')}
        {...buttonProps}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={template.name}
        actions={actions}
        cancelLabel={t('common.cancel')}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        visible={overlay === 'leave'}
        title={t('programs.leaveTitle', { name: template.name })}
        message={t('programs.leaveMessage')}
        confirmLabel={t('programs.leaveConfirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={() => save(() => leaveProgram(application))}
        onClose={closeOverlay}
      />
    </>
  );
}
