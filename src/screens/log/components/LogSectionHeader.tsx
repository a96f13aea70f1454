import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LogSection } from '@/application/workoutLog';
import { MINUTE_MS } from '@/domain/calendar';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatDuration, formatRelativeDate } from '@/i18n/formatDates';
import { formatQuantity, toVolumeQuantity } from '@/i18n/formatNumbers';
import { formatRelativeWeek } from '@/i18n/formatPeriods';
import { joinDetails } from '@/i18n/formatTraining';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/theme/tokens';

type LogSectionHeaderProps = { section: LogSection };

export function LogSectionHeader({ section }: LogSectionHeaderProps): ReactElement {
  const { range, totals } = section;
  const today = useToday();
  const unit = useWeightUnit();
  const isSingleDay = range.first === range.last;
  return (
    <View style={styles.header}>
      <SectionHeader
        title={
          isSingleDay ? formatRelativeDate(range.first, today) : formatRelativeWeek(range, today)
        }
        caption={
          totals &&
          joinDetails([
            totals.durationMs >= MINUTE_MS && formatDuration(totals.durationMs),
            totals.volumeKg > 0 && formatQuantity(toVolumeQuantity(totals.volumeKg, unit)),
          ])
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs, paddingBottom: spacing.md } });
