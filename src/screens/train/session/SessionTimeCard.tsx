import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBy } from '@/domain/collections';
import {
  estimateMinutes,
  getMinutesPerSet,
  WARM_UP_MINUTES,
  type PlannedExercise,
} from '@/domain/workoutPlan';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { SegmentedProgressBar } from '@/ui/SegmentedProgressBar';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

type SessionTimeCardProps = {
  exercises: readonly PlannedExercise[];
  availableMinutes: number;
  focusName: string;
};

export function SessionTimeCard({
  exercises,
  availableMinutes,
  focusName,
}: SessionTimeCardProps): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useStoreValue('catalog');
  const minutes = estimateMinutes(exercises, getExercise);
  const freeMinutes = availableMinutes - minutes;
  const exerciseSegments = exercises.map(({ exerciseId, setCount }) => ({
    progress: 1,
    weight: setCount * getMinutesPerSet(getExercise(exerciseId)),
  }));

  return (
    <Card variant="inverse" gap="sm">
      <Row justify="space-between">
        <Stat
          value={String(minutes)}
          unit={t('train.session.ofMinutes', { minutes: availableMinutes })}
          size="large"
          onInverse
        />
        <Stack gap="none" flex={1}>
          <Text variant="bodyStrong" color="textInverse" align="right">
            {focusName}
          </Text>
          <Text variant="caption" color="textInverseSecondary" align="right">
            {t('common.setCount', { count: sumBy(exercises, planned => planned.setCount) })}
          </Text>
        </Stack>
      </Row>
      <SegmentedProgressBar
        segments={[
          { progress: 1, weight: WARM_UP_MINUTES, color: 'textInverseSecondary' },
          ...exerciseSegments,
          ...(freeMinutes > 0 ? [{ progress: 0, weight: freeMinutes }] : []),
        ]}
        color="accentOnInverse"
        trackColor="surfaceInverseInset"
        height={7}
      />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textInverseSecondary">
          {t('train.session.warmUp', { minutes: WARM_UP_MINUTES })}
        </Text>
        {freeMinutes < 0 ? (
          <Text variant="captionStrong" color="accentOnInverse">
            {t('train.session.overTime', { minutes: -freeMinutes })}
          </Text>
        ) : (
          <Text variant="caption" color="textInverseSecondary">
            {t('train.session.lifting', { minutes: minutes - WARM_UP_MINUTES })}
          </Text>
        )}
      </Row>
    </Card>
  );
}
