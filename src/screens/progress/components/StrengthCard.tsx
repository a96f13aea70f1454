import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listChartedExerciseIds } from '@/application/progress';
import { ChartEmptyState } from '@/components/charts/ChartEmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedStoreValue, useStoreValue } from '@/hooks/useStoreValue';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { PageModal } from '@/ui/overlays/PageModal';
import { Text } from '@/ui/Text';
import { size, spacing } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { ChartedExercisePicker } from './ChartedExercisePicker';
import { ExerciseTrendCard } from './ExerciseTrendCard';

export function StrengthCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const history = useFocusedStoreValue('history');
  const { getExercise } = useStoreValue('catalog');
  const exercises = useMemo(
    () => listChartedExerciseIds(history).map(getExercise),
    [history, getExercise],
  );
  const [chosenId, setChosenId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const exercise = exercises.find(({ id }) => id === chosenId) ?? exercises[0];

  if (!exercise) {
    return (
      <Card gap="md">
        <Text role="heading" variant="headline">
          {t('progress.strength.title')}
        </Text>
        <ChartEmptyState
          message={t('progress.strength.empty')}
          action={{
            label: t('log.empty.build'),
            variant: 'primary',
            onPress: () => navigation.navigate('SessionBuilder'),
          }}
        />
      </Card>
    );
  }
  const closePicker = () => setIsPickerOpen(false);
  return (
    <>
      <ExerciseTrendCard
        exercise={exercise}
        heading={
          <Touchable
            feedback="opacity"
            aria-label={t('progress.strength.exerciseLabel', { name: exercise.name })}
            onPress={() => setIsPickerOpen(true)}
            style={styles.selector}
          >
            <Text variant="headline" numberOfLines={2}>
              {exercise.name}
            </Text>
            <Icon icon={ChevronDown} color="textSecondary" size={18} />
          </Touchable>
        }
      />
      <PageModal visible={isPickerOpen} onClose={closePicker}>
        <ChartedExercisePicker
          exercises={exercises}
          selectedId={exercise.id}
          onSelect={exerciseId => {
            setChosenId(exerciseId);
            closePicker();
          }}
          onClose={closePicker}
        />
      </PageModal>
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
