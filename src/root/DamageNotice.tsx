import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { NO_DAMAGE } from '@/data/storage/damageCounts';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Dialog } from '@/ui/overlays/Dialog';

export function DamageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { stores } = useApplication();
  const save = useSave();
  const { restoredCount, lostCount } = useStoreValue('damageReport');
  const sentences = [
    restoredCount > 0 && t('failure.restoredMessage', { count: restoredCount }),
    lostCount > 0 && t('failure.lostMessage', { count: lostCount }),
  ].filter(Boolean);
  if (sentences.length === 0) {
    return null;
  }
  const dismissNotice = () => save(() => stores.damageReport.updateValue(() => NO_DAMAGE));
  return (
    <Dialog
      visible
      title={t(lostCount > 0 ? 'failure.damageTitle' : 'failure.repairTitle')}
      message={sentences.join(' ')}
      onClose={dismissNotice}
      buttons={[{ label: t('common.ok'), onPress: dismissNotice }]}
    />
  );
}
