import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ProgramWeek } from '@/domain/program';
import { getDayStatus, type ProgramRun } from '@/domain/programRun';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

type WeekProgressProps = { run: ProgramRun; week: ProgramWeek };

/** With more days, a segment is too narrow for a name and shows the day's number. */
const MAX_NAMED_DAY_COUNT = 4;

const DAY_STYLES = {
  done: { barColor: 'accentOnInverse', textColor: 'textInverseSecondary', icon: Check },
  skipped: {
    barColor: 'surfaceInverseInset',
    textColor: 'textInverseSecondary',
    icon: SkipForward,
  },
  current: { barColor: 'textInverse', textColor: 'textInverse', icon: undefined },
  future: { barColor: 'surfaceInverseInset', textColor: 'textInverseSecondary', icon: undefined },
} as const;

/** One labelled segment for each day of the current `week` of `run`, for an inverse card. */
export function WeekProgress({ run, week }: WeekProgressProps): ReactElement {
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {week.days.map((day, index) => {
        const status = getDayStatus(run, { week: run.currentWeek, day: index + 1 });
        const { barColor, textColor, icon } = DAY_STYLES[status];
        return (
          <Stack key={index} gap="xs" flex={1}>
            <ProgressBar progress={1} color={barColor} height={4} />
            <Row gap="xxs">
              {icon && <Icon icon={icon} color={textColor} size={11} />}
              <Text variant="label" color={textColor} numberOfLines={1} style={styles.name}>
                {week.days.length > MAX_NAMED_DAY_COUNT ? index + 1 : day.name}
              </Text>
            </Row>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
