import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Dialog } from '@/ui/overlays/Dialog';

export function DamageNotice(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useApplication();
  const save = useSave();
  const { damagedCount, acknowledgedCount } = useStoreValue('damageReport');
  const acknowledgeDamage = () =>
    save(() =>
      stores.damageReport.updateValue(report => ({ ...report, acknowledgedCount: damagedCount })),
    );
  return (
    <Dialog
      visible={damagedCount > acknowledgedCount}
      title={t('failure.damageTitle')}
      message={t('failure.damageMessage', { count: damagedCount })}
      onClose={acknowledgeDamage}
      buttons={[{ label: t('common.ok'), onPress: acknowledgeDamage }]}
    />
  );
}
