import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DetailScreen } from '@/components/DetailScreen';
import { selectDailySamples, type HealthMetric } from '@/domain/healthSample';
import { useStoreValue } from '@/hooks/useStoreValue';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Stack } from '@/ui/layout/Stack';
import { ListGroupItem } from '@/ui/ListGroupItem';
import { SectionHeader } from '@/ui/SectionHeader';
import { layout, spacing } from '@/ui/theme/tokens';
import { SampleRow } from './SampleRow';
import { TrendSummary } from './TrendSummary';

const METRIC_ICONS: Record<HealthMetric, LucideIcon> = {
  bodyweight: Weight,
  sleepHours: Moon,
  restingHr: Heart,
  hrv: Activity,
};

const PAGE_SIZE = 100;

export function HealthSamplesScreen({
  navigation,
  route,
}: ScreenProps<'HealthSamples'>): ReactElement {
  const { t } = useTranslation();
  const { metric } = route.params;
  const repository = useStoreValue('healthSamples');
  const [minCount, setMinCount] = useState(PAGE_SIZE);
  const { loadedCount, dailySamples, importedSamples } = useMemo(() => {
    const samples = repository.listRecentSamples(metric, minCount);
    const imported = samples.filter(sample => sample.source === 'health');
    return {
      loadedCount: samples.length,
      dailySamples: selectDailySamples(samples).reverse(),
      importedSamples: new Map(imported.map(sample => [sample.date, sample])),
    };
  }, [repository, metric, minCount]);

  return (
    <DetailScreen
      title={t(`terms.healthMetric.${metric}`)}
      scroll={loadedCount === 0}
      footer={
        <Button
          icon={Plus}
          label={t(`samples.add.${metric}`)}
          onPress={() => navigation.navigate('SampleEditor', { metric })}
        />
      }
    >
      {loadedCount === 0 ? (
        <EmptyState
          icon={METRIC_ICONS[metric]}
          title={t('samples.emptyTitle')}
          message={t(`samples.emptyMessage.${metric}`)}
        />
      ) : (
        <FlashList
          data={dailySamples}
          keyExtractor={sample => sample.date}
          contentContainerStyle={styles.list}
          // A new entry for today belongs in view, rather than above the rows that are showing.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => setMinCount(loadedCount + PAGE_SIZE)}
          ListHeaderComponent={
            <Stack style={styles.header}>
              <Card variant="inverse">
                <TrendSummary metric={metric} title={t('samples.latest')} />
              </Card>
              <SectionHeader variant="label" title={t('samples.entries')} />
            </Stack>
          }
          renderItem={({ item, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === dailySamples.length - 1}>
              <SampleRow sample={item} importedSample={importedSamples.get(item.date)} />
            </ListGroupItem>
          )}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.lg },
  header: { paddingBottom: layout.cardGap },
});
