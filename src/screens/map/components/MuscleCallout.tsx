import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MuscleStatus } from '@/components/body/muscleStatus';
import { MUSCLES } from '@/content/muscles';
import type { CalloutLayout } from '@/screens/map/calloutLayout';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';
import { size, spacing } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { StatusDot } from './StatusDot';

type MuscleCalloutProps = { callout: CalloutLayout; status: MuscleStatus; onPress: () => void };

export function MuscleCallout({ callout, status, onPress }: MuscleCalloutProps): ReactElement {
  const { muscleId, column, top, height } = callout;
  return (
    <Touchable
      aria-label={status.accessibilityLabel}
      onPress={onPress}
      style={[styles.callout, styles[column], { top, height }]}
    >
      <Row gap="xs" style={column === 'right' && styles.reversed}>
        <Text variant="headline" color={status.textColor} tabular>
          {status.valueText}
        </Text>
        {status.hasCaution ? (
          <Icon icon={TriangleAlert} size={14} strokeWidth={2.5} />
        ) : (
          <StatusDot color={status.fillColor} />
        )}
      </Row>
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.name}>
        {MUSCLES[muscleId].name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  callout: { position: 'absolute', minWidth: size.minTouchTarget, justifyContent: 'center' },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
  name: { marginTop: -spacing.xxs },
  reversed: { flexDirection: 'row-reverse' },
});
