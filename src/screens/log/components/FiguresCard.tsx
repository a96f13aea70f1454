import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WorkoutTotals } from '@/domain/workoutTotals';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatQuantity } from '@/i18n/formatNumbers';
import { Card } from '@/ui/Card';
import { Stat } from '@/ui/Stat';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { useCountUp } from './useCountUp';
import { listWorkoutFigures } from './workoutFigures';

type FiguresCardProps = { totals: WorkoutTotals; countsUp?: boolean };

export function FiguresCard({ totals, countsUp = false }: FiguresCardProps): ReactElement {
  const styles = useStyles();
  const unit = useWeightUnit();
  const figures = listWorkoutFigures(totals, unit, useCountUp(countsUp));
  const label = listWorkoutFigures(totals, unit).map(formatQuantity).join(', ');
  return (
    <Card accessible aria-label={label} padding="md" style={styles.card}>
      {figures.map((figure, index) => (
        <View
          key={figure.caption}
          aria-hidden
          style={[styles.column, index > 0 && styles.divided, index === 2 && styles.wide]}
        >
          <Stat
            value={figure.value}
            unit={figure.isCount ? undefined : figure.unit}
            caption={figure.caption}
            align="center"
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: 0 },
  column: { flex: 2, justifyContent: 'center' },
  wide: { flex: 3 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
