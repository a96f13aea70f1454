import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '@/hooks/useApplication';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import type { NotificationPermission } from '@/services/notificationScheduler';
import { Banner } from '@/ui/Banner';
import { Dialog } from '@/ui/overlays/Dialog';

type RestAlertsDialogProps = { onClose: () => void };

/** Says whether rest alerts can show, and leads to the system settings. Visible while mounted. */
export function RestAlertsDialog({ onClose }: RestAlertsDialogProps): ReactElement {
  const { t } = useTranslation();
  const scheduler = useApplication().services.notificationScheduler;
  const { openExactAlarmSettings } = scheduler;
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => void scheduler.getPermission().then(setPermission, console.warn), [scheduler]);
  useAppStateChange(() => void scheduler.getPermission().then(setPermission, console.warn));

  const changeButton =
    permission === 'requestable'
      ? {
          label: t('runner.alerts.allow'),
          onPress: () => void scheduler.requestPermission().then(setPermission, console.warn),
        }
      : {
          label: t('runner.alerts.openSettings'),
          onPress: () => void scheduler.openSettings().catch(console.warn),
        };
  return (
    <Dialog
      visible
      title={t('runner.alerts.title')}
      message={t(permission === 'granted' ? 'runner.alerts.on' : 'runner.alerts.off')}
      onClose={onClose}
      buttons={[changeButton, { label: t('common.done'), onPress: onClose }]}
    >
      {permission === 'granted' && openExactAlarmSettings && (
        <Banner
          variant="info"
          message={t('runner.alerts.exactAlarms')}
          action={{
            label: t('runner.alerts.settings'),
            onPress: () => void openExactAlarmSettings().catch(console.warn),
          }}
        />
      )}
    </Dialog>
  );
}
