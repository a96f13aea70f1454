import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MuscleStatus } from '@/components/body/muscleStatus';
import type { NumberRange } from '@/domain/numberRange';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { toPercent } from '@/ui/progress';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, spacing } from '@/ui/theme/tokens';

type MeterCardProps = {
  title: string;
  status: MuscleStatus;
  caption: string;
  value: number;
  /** The value at the end of the bar. */
  maxValue: number;
  /** Outlined on the bar. */
  target: NumberRange;
};

export function MeterCard({
  title,
  status,
  caption,
  value,
  maxValue,
  target,
}: MeterCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      accessible
      aria-label={[title, status.valueText, status.statusText, caption].join(', ')}
      padding="md"
      gap="xs"
      style={styles.card}
    >
      <Text variant="label" color="textSecondary" uppercase style={styles.title}>
        {title}
      </Text>
      <Row align="baseline" wrap style={styles.figure}>
        <Text variant="display">{status.valueText}</Text>
        <Text variant="captionStrong" color={status.textColor}>
          {status.statusText}
        </Text>
      </Row>
      <View style={styles.meter}>
        <ProgressBar progress={value / maxValue} color={status.fillColor} height={8} />
        <View
          style={[
            styles.target,
            {
              left: `${toPercent(target.min / maxValue)}%`,
              width: `${toPercent((target.max - target.min) / maxValue)}%`,
            },
          ]}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, paddingVertical: spacing.lg },
  title: { flexGrow: 1 },
  figure: { flexGrow: 1, columnGap: spacing.xs, rowGap: 0 },
  meter: { paddingVertical: 3 },
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1,
    borderRadius: radius.xs,
    borderColor: colors.borderStrong,
  },
}));
