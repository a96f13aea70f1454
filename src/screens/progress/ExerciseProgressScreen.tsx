import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { useStoreValue } from '@/hooks/useStoreValue';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { ExerciseTrendCard } from './components/ExerciseTrendCard';
import { RecordRows } from './components/RecordRows';

export function ExerciseProgressScreen({
  route,
  navigation,
}: ScreenProps<'ExerciseProgress'>): ReactElement {
  const { t } = useTranslation();
  const { exerciseId } = route.params;
  const exercise = useStoreValue('catalog').getExercise(exerciseId);
  return (
    <DetailScreen title={exercise.name}>
      <ExerciseTrendCard
        exercise={exercise}
        heading={
          <Text role="heading" variant="headline">
            {t('tabs.Progress')}
          </Text>
        }
      />
      <Card padding="none">
        <RecordRows exercise={exercise} />
      </Card>
      <Button
        label={t('progress.strength.viewHistory')}
        variant="inset"
        size="medium"
        onPress={() => navigation.navigate('ExerciseHistory', { exerciseId })}
      />
    </DetailScreen>
  );
}
