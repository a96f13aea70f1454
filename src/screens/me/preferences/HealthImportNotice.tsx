import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HEALTH_METRICS } from '@/domain/healthSample';
import { useApplication } from '@/hooks/useApplication';
import { useStoreSelector, useStoreValue } from '@/hooks/useStoreValue';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/layout/Stack';
import { spacing } from '@/ui/theme/tokens';

type Notice = { message: string; isFixedInSettings: boolean };

/** Says why the import is off or incomplete. */
export function HealthImportNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { healthSource } = useApplication().services;
  const isEnabled = useStoreSelector('settings', settings => settings.healthImport);
  const { problem, grantedMetrics } = useStoreValue('healthImportStatus');

  function getNotice(): Notice | undefined {
    if (isEnabled && problem === 'unreachable') {
      return { message: t('healthImport.retryLater'), isFixedInSettings: false };
    }
    if (problem) {
      const message = t(`healthImport.problem.${problem}`);
      return { message, isFixedInSettings: problem === 'denied' };
    }
    const metrics = HEALTH_METRICS.filter(metric => !grantedMetrics.includes(metric))
      .map(metric => t(`terms.healthMetric.${metric}`))
      .join(', ');
    return isEnabled && metrics
      ? { message: t('healthImport.missingMetrics', { metrics }), isFixedInSettings: true }
      : undefined;
  }

  const notice = getNotice();
  if (!notice) return null;
  return (
    <Stack gap="sm" style={styles.notice}>
      <Banner variant={problem === 'denied' ? 'error' : 'info'} message={notice.message} />
      {notice.isFixedInSettings && (
        <Button
          variant="subtle"
          size="small"
          label={t('healthImport.openSettings')}
          onPress={() => healthSource.openSettings()}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
