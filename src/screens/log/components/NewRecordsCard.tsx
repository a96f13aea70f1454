import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rankRecords } from '@/domain/recordRanking';
import type { PersonalRecord } from '@/domain/records';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatQuantity } from '@/i18n/formatNumbers';
import { formatRecordGain, formatRecordSource } from '@/i18n/formatRecords';
import { toRecordQuantity } from '@/i18n/formatTraining';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { size, spacing } from '@/ui/theme/tokens';

const COLLAPSED_ROW_COUNT = 3;

type RecordProps = { record: PersonalRecord };
type NewRecordsCardProps = { records: readonly PersonalRecord[] };

function BestRecord({ record }: RecordProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const exercise = useStoreValue('catalog').getExercise(record.exerciseId);
  const unit = useWeightUnit(exercise.id);
  return (
    <Stack gap="none" style={styles.best}>
      <Row justify="space-between" wrap>
        <Stat {...toRecordQuantity(record.kind, record.value, unit)} size="large" onInverse />
        <Badge variant="accent" label={formatRecordGain(record, unit) ?? t('records.first')} />
      </Row>
      <Text variant="bodyStrong" color="textInverse">
        {exercise.name}
      </Text>
      <Text variant="caption" color="textInverseSecondary">
        {formatRecordSource(record, exercise.measurement, unit)}
      </Text>
    </Stack>
  );
}

function RecordRow({ record }: RecordProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const exercise = useStoreValue('catalog').getExercise(record.exerciseId);
  const unit = useWeightUnit(exercise.id);
  const gain = formatRecordGain(record, unit);
  return (
    <Row accessible style={styles.row}>
      <Stack gap="none" flex={1}>
        <Text variant="bodyStrong" color="textInverse">
          {exercise.name}
        </Text>
        <Text variant="caption" color="textInverseSecondary">
          {t(`terms.recordKind.${record.kind}`)}
        </Text>
      </Stack>
      <Stack gap="none" align="flex-end">
        <Text variant="bodyStrong" color="textInverse" tabular>
          {formatQuantity(toRecordQuantity(record.kind, record.value, unit))}
        </Text>
        {gain ? (
          <Text variant="captionStrong" color="accentOnInverse" tabular>
            {gain}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

/** Renders nothing when `records` is empty. */
export function NewRecordsCard({ records }: NewRecordsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [bestRecord, ...otherRecords] = rankRecords(records);
  if (!bestRecord) {
    return null;
  }
  const visibleRecords = isExpanded ? otherRecords : otherRecords.slice(0, COLLAPSED_ROW_COUNT);
  const count = records.length;
  return (
    <Card variant="inverse">
      <Row>
        <Icon icon={Trophy} color="accentOnInverse" size={16} />
        <Text role="heading" variant="label" color="accentOnInverse" uppercase>
          {t('log.summary.newRecords', { count })}
        </Text>
      </Row>
      <BestRecord record={bestRecord} />
      {visibleRecords.map(record => (
        <RecordRow key={record.exerciseId + record.kind} record={record} />
      ))}
      {otherRecords.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={
            isExpanded
              ? t('log.summary.showFewerRecords')
              : t('log.summary.showAllRecords', { count })
          }
          variant="onInverse"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  best: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: {
    minHeight: size.minTouchTarget,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceInverseInset,
  },
}));
