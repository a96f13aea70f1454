import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import type { RecordKind } from '@/domain/records';
import type { SetNumber } from '@/domain/setTypes';
import type { SetEntry } from '@/domain/workout';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatSet, joinDetails } from '@/i18n/formatTraining';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, spacing } from '@/ui/theme/tokens';

type LoggedSetRowProps = {
  set: SetEntry;
  setNumber: SetNumber;
  exercise: Exercise;
  recordKinds: readonly RecordKind[];
};

export function LoggedSetRow({
  set,
  setNumber: { series, number },
  exercise,
  recordKinds,
}: LoggedSetRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWarmUp = series === 'warmup';
  const result = formatSet(set, exercise.measurement, useWeightUnit(exercise.id));
  const effort = joinDetails([
    set.technique && t(`workoutEditor.setType.${set.technique}`),
    set.rpe !== null && t('workoutEditor.effortValue', { rpe: set.rpe }),
  ]);
  const label = joinDetails([
    series === 'working' && t('log.detail.setNumber', { number }),
    isWarmUp && t('workoutEditor.setType.warmup'),
    result,
    effort,
    ...recordKinds.map(kind => t('log.detail.record', { kind: t(`terms.recordKind.${kind}`) })),
    set.note,
  ]);
  return (
    <Row
      accessible
      aria-label={label}
      gap="md"
      align="flex-start"
      style={[styles.row, recordKinds.length > 0 && styles.recordRow]}
    >
      <View style={styles.number}>
        <Text variant="bodyStrong" color="textSecondary" tabular>
          {series === 'working' ? number : t(`workoutEditor.setTypeLetter.${series}`)}
        </Text>
      </View>
      <Stack gap="xs" flex={1}>
        <Row justify="space-between" wrap>
          <Text variant="bodyStrong" color={isWarmUp ? 'textSecondary' : 'textPrimary'} tabular>
            {result}
          </Text>
          {effort ? (
            <Text variant="caption" color="textSecondary">
              {effort}
            </Text>
          ) : null}
        </Row>
        {recordKinds.length > 0 && (
          <Row gap="xs" wrap>
            {recordKinds.map(kind => (
              <Badge
                key={kind}
                variant="accent"
                icon={Trophy}
                label={t(`terms.recordKind.${kind}`)}
              />
            ))}
          </Row>
        )}
        {set.note ? (
          <Text variant="caption" color="textSecondary">
            {set.note}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceSubtle,
  },
  recordRow: { backgroundColor: colors.accentSubtle },
  number: { minWidth: spacing.xxl, alignItems: 'center' },
}));
