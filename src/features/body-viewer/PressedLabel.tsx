import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MuscleStatus } from '@/components/body/muscleStatus';
import { MUSCLES } from '@/content/muscles';
import type { MuscleId } from '@/domain/muscle';
import { clamp } from '@/domain/numberRange';
import { joinDetails } from '@/i18n/formatTraining';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, spacing } from '@/ui/theme/tokens';
import type { Viewport, ViewportPoint } from './orbitCamera';

const FRAME_WIDTH = 180;
/** From the touch up to the label's top, which keeps the label clear of the finger. */
const LABEL_RISE = 104;

export type PressedMuscle = { muscleId: MuscleId; point: ViewportPoint };

type PressedLabelProps = PressedMuscle & { status: MuscleStatus; viewport: Viewport };

export function PressedLabel({
  muscleId,
  point,
  status,
  viewport,
}: PressedLabelProps): ReactElement {
  const styles = useStyles();
  const left = clamp(point.x - FRAME_WIDTH / 2, { min: 0, max: viewport.width - FRAME_WIDTH });
  const top = Math.max(0, point.y - LABEL_RISE);
  return (
    <View aria-hidden pointerEvents="none" style={[styles.frame, { left, top }]}>
      <View style={styles.label}>
        <Row gap="xs">
          <Text variant="bodyStrong">{MUSCLES[muscleId].name}</Text>
          {status.hasCaution && <Icon icon={TriangleAlert} size={14} strokeWidth={2.5} />}
        </Row>
        <Text variant="caption" color={status.textColor}>
          {joinDetails([status.valueText, status.statusText])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: { position: 'absolute', width: FRAME_WIDTH, alignItems: 'center' },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
