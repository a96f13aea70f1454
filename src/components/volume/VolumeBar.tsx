import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { VOLUME_COLORS } from '@/components/statusColors';
import { MUSCLES } from '@/content/muscles';
import { getVolumeStatus, type VolumeTarget } from '@/domain/volume';
import { formatNumber } from '@/i18n/formatNumbers';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { Touchable } from '@/ui/Touchable';

/** The body map's pale tint for `under` would not stand out from the band. */
const BAR_COLORS = { ...VOLUME_COLORS, under: 'chartNeutral' } as const;

type VolumeBarProps = {
  setCount: number;
  target: VolumeTarget;
  /** The set count at the end of the track. */
  maxSetCount: number;
  onPress?: () => void;
};

export function VolumeBar({
  setCount,
  target,
  maxSetCount,
  onPress,
}: VolumeBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { muscleId, minSets: min, maxSets: max } = target;
  const muscle = MUSCLES[muscleId].name;
  const status = getVolumeStatus(setCount, target);
  const statusText = t(`terms.volumeStatus.${status}`);
  const sets = formatNumber(setCount);
  const label = t('progress.volume.row', { muscle, sets, status: statusText, min, max });
  const toWidth = (count: number): DimensionValue => `${(100 * count) / maxSetCount}%`;
  const content = (
    <>
      <Text variant="caption" style={styles.name}>
        {muscle}
      </Text>
      <View style={styles.track}>
        <View style={[styles.band, { left: toWidth(min), width: toWidth(max - min) }]} />
        <View style={styles.baseline} />
        <View
          style={[
            styles.bar,
            { width: toWidth(setCount), backgroundColor: colors[BAR_COLORS[status]] },
          ]}
        />
      </View>
      <Text variant="caption" align="right" tabular style={styles.count}>
        {sets}
      </Text>
      <Text
        variant="label"
        color={status === 'under' ? 'textSecondary' : 'textPrimary'}
        align="right"
        style={styles.status}
      >
        {statusText}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      feedback="opacity"
      aria-label={label}
      onPress={onPress}
      style={[styles.row, styles.pressableRow]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: spacing.xxl, flexDirection: 'row', alignItems: 'center' },
  pressableRow: { minHeight: size.minTouchTarget },
  name: { width: '31%' },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  band: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, backgroundColor: colors.chartBand },
  baseline: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.bodyInactive,
  },
  bar: { height: 10, borderRadius: radius.pill },
  count: { width: 36 },
  status: { width: '20%', minWidth: 56 },
}));
