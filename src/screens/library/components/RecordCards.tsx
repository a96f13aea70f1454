import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import type { PersonalRecord } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatDate } from '@/i18n/formatDates';
import { formatSet, joinDetails, toRecordQuantity } from '@/i18n/formatTraining';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

type RecordCardsProps = {
  exercise: Exercise;
  records: readonly PersonalRecord[];
  onOpen: (workoutId: string) => void;
  onOpenCharts: () => void;
};

export function RecordCards({
  exercise,
  records,
  onOpen,
  onOpenCharts,
}: RecordCardsProps): ReactElement | null {
  const { t } = useTranslation();
  const unit = useWeightUnit(exercise.id);
  const today = useToday();
  if (records.length === 0) return null;

  return (
    <>
      <SectionHeader
        variant="label"
        title={t('exerciseHistory.records')}
        action={{ label: t('exerciseHistory.viewCharts'), onPress: onOpenCharts }}
      />
      <Row wrap align="stretch">
        {records.map((record, index) => {
          const isLeading = index === 0;
          const hasLoad = record.kind !== 'maxDuration' && record.weightKg > 0;
          const setText = formatSet({ ...record, durationSec: null }, exercise.measurement, unit);
          const dateText = formatDate(record.date, today, 'short');
          const details = hasLoad ? [setText, dateText] : [dateText];
          return (
            <Card
              key={record.kind}
              variant={isLeading ? 'inverse' : 'surface'}
              gap="xs"
              style={isLeading ? styles.leading : styles.other}
              onPress={() => onOpen(record.workoutId)}
            >
              <Text
                variant="label"
                uppercase
                color={isLeading ? 'textInverseSecondary' : 'textSecondary'}
              >
                {t(`terms.recordKind.${record.kind}`)}
              </Text>
              <Stat
                {...toRecordQuantity(record.kind, record.value, unit)}
                size={isLeading ? 'large' : 'medium'}
                onInverse={isLeading}
                caption={isLeading ? joinDetails(details) : details.join('\n')}
              />
            </Card>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  leading: { width: '100%' },
  other: { flex: 1 },
});
