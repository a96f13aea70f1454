import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MUSCLE_IDS, type MuscleId, type PerMuscle } from '@/domain/muscle';
import { useVolumeTargets } from '@/hooks/useTrainingState';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, spacing } from '@/ui/theme/tokens';
import { VolumeBar } from './VolumeBar';

type VolumeChartProps = {
  volume: PerMuscle<number>;
  /** Shows only this many of the most trained muscles. */
  muscleCount?: number;
  onMusclePress?: (muscleId: MuscleId) => void;
};

export function VolumeChart({
  volume,
  muscleCount,
  onMusclePress,
}: VolumeChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const targets = useVolumeTargets();
  const muscleIds = [...MUSCLE_IDS]
    .sort((first, second) => volume[second] - volume[first])
    .slice(0, muscleCount);
  const maxSetCount = Math.max(1, ...muscleIds.flatMap(id => [volume[id], targets[id].maxSets]));
  const [bandText, ...otherBandTexts] = new Set(
    muscleIds.map(id =>
      t('progress.volume.target', { min: targets[id].minSets, max: targets[id].maxSets }),
    ),
  );
  return (
    <View>
      {muscleIds.map(muscleId => (
        <VolumeBar
          key={muscleId}
          setCount={volume[muscleId]}
          target={targets[muscleId]}
          maxSetCount={maxSetCount}
          onPress={onMusclePress && (() => onMusclePress(muscleId))}
        />
      ))}
      <Row justify="center" style={styles.legend}>
        <View style={styles.swatch} />
        <Text variant="label" color="textSecondary">
          {otherBandTexts.length === 0 ? bandText : t('progress.volume.customTargets')}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { paddingTop: spacing.sm },
  swatch: { width: 14, height: 14, borderRadius: radius.xs, backgroundColor: colors.chartBand },
}));
