import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyThumbnail } from '@/components/body/BodyThumbnail';
import { MUSCLES } from '@/content/muscles';
import { listLiftMuscleIds, MAIN_LIFT_EXERCISE_IDS, type WeakPoint } from '@/domain/weakPoints';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { formatLiftRatio } from './formatLiftRatio';

type WeakPointCardProps = { weakPoint: WeakPoint };

export function WeakPointCard({ weakPoint }: WeakPointCardProps): ReactElement {
  const { lift, shortfall, ratios } = weakPoint;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getExercise } = useStoreValue('catalog');
  const muscleIds = listLiftMuscleIds(getExercise(MAIN_LIFT_EXERCISE_IDS[lift]));
  return (
    <Card variant="inverse" gap="md">
      <Row gap="md">
        <Stack gap="xxs" flex={1}>
          <Text variant="label" color="accentOnInverse" uppercase>
            {t('progress.weakPoints.label')}
          </Text>
          <Text role="heading" variant="headline" color="textInverse">
            {t('progress.weakPoints.lags', {
              lift: t(`progress.weakPoints.lift.${lift}`),
              percent: Math.round(100 * shortfall),
            })}
          </Text>
          <Text variant="caption" color="textInverseSecondary">
            {ratios.map(formatLiftRatio).join('\n')}
          </Text>
        </Stack>
        <BodyThumbnail primaryMuscles={muscleIds} size={72} onInverse />
      </Row>
      <Row wrap>
        {muscleIds.map(muscleId => (
          <Button
            key={muscleId}
            label={t('progress.weakPoints.train', { muscle: MUSCLES[muscleId].name.toLowerCase() })}
            variant="onInverse"
            size="small"
            onPress={() => navigation.navigate('Muscle', { muscleId })}
          />
        ))}
      </Row>
    </Card>
  );
}
