import type { ReactElement } from 'react';
import type { ProgramWeek } from '@/domain/program';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

type WeekProgressProps = { week: ProgramWeek; currentDay: number };

/** One labelled segment for each day of `week`, for an inverse card. */
export function WeekProgress({ week, currentDay }: WeekProgressProps): ReactElement {
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {week.days.map((day, index) => (
        <Stack key={index} gap="xs" flex={1}>
          <ProgressBar
            progress={index + 1 < currentDay ? 1 : 0}
            color="accentOnInverse"
            trackColor={index + 1 === currentDay ? 'textInverse' : 'surfaceInverseInset'}
            height={4}
          />
          <Text
            variant="label"
            color={index + 1 === currentDay ? 'textInverse' : 'textInverseSecondary'}
            numberOfLines={2}
          >
            {day.name}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
