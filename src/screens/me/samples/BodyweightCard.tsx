import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Touchable } from '@/ui/Touchable';
import { TrendSummary } from './TrendSummary';

const metric = 'bodyweight';

export function BodyweightCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card variant="inverse" gap="lg" style={styles.card}>
      <Touchable
        feedback="opacity"
        onPress={() => navigation.navigate('HealthSamples', { metric })}
        style={styles.summary}
      >
        <TrendSummary
          metric={metric}
          title={t('terms.healthMetric.bodyweight')}
          emptyText={t('samples.firstWeighIn')}
        />
      </Touchable>
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('samples.add.bodyweight')}
        onPress={() => navigation.navigate('SampleEditor', { metric })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
