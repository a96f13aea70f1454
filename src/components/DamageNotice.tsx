import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NO_DAMAGE } from '@/data/storage/damageCounts';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Banner } from '@/ui/Banner';
import { layout, spacing } from '@/ui/theme/tokens';
import { useSave } from './useSave';

/** Not a dialog: any read can find damage, and iOS cannot present a Modal beside an open one. */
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
    <View style={styles.notice}>
      <Banner
        variant={lostCount > 0 ? 'error' : 'info'}
        title={t(lostCount > 0 ? 'failure.damageTitle' : 'failure.repairTitle')}
        message={sentences.join(' ')}
        action={{ label: t('common.ok'), onPress: dismissNotice }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
