import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Banner } from '@/ui/Banner';

/** Shown from the first launch until the user dismisses it. */
export function MapHint(): ReactElement | null {
  const { t } = useTranslation();
  const { stores } = useApplication();
  const save = useSave();
  if (useStoreValue('isMapHintDismissed')) {
    return null;
  }
  const dismissHint = () => save(() => stores.isMapHintDismissed.updateValue(() => true));
  return (
    <Banner
      variant="info"
      message={t('map.hint')}
      action={{ label: t('map.dismissHint'), onPress: dismissHint }}
    />
  );
}
