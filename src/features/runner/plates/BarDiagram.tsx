import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, spacing } from '@/ui/theme/tokens';

const DIAGRAM_HEIGHT = 112;
const MIN_PLATE_HEIGHT = 28;
const MIN_PLATE_WIDTH = 6;
const MAX_PLATE_WIDTH = 18;

type BarDiagramProps = { platesPerSide: readonly number[]; heaviestPlate: number };

/** A loaded bar. Decorative: the text beside it lists the plates. */
export function BarDiagram({ platesPerSide, heaviestPlate }: BarDiagramProps): ReactElement {
  const styles = useStyles();
  const sleeve = (
    <>
      <View style={styles.collar} />
      {platesPerSide.map((weight, index) => {
        const scale = Math.sqrt(weight / heaviestPlate);
        const size = {
          width: Math.max(MAX_PLATE_WIDTH * scale, MIN_PLATE_WIDTH),
          height: Math.max(DIAGRAM_HEIGHT * scale, MIN_PLATE_HEIGHT),
        };
        return <View key={index} style={[styles.plate, size]} />;
      })}
    </>
  );
  return (
    <View aria-hidden style={styles.diagram}>
      <View style={styles.bar} />
      <View style={[styles.sleeve, styles.leftSleeve]}>{sleeve}</View>
      <View style={styles.sleeve}>{sleeve}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  diagram: {
    height: DIAGRAM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 8,
    borderRadius: radius.xs,
    backgroundColor: colors.bodyOnInverse,
  },
  sleeve: { width: '32%', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  leftSleeve: { flexDirection: 'row-reverse' },
  collar: { width: 6, height: 24, borderRadius: 2, backgroundColor: colors.textInverseSecondary },
  plate: { flexShrink: 1, borderRadius: radius.xs, backgroundColor: colors.accentOnInverse },
}));
