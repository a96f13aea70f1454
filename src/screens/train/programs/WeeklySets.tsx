import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VolumeChart } from '@/components/volume/VolumeChart';
import { countWeeklySets, type ProgramWeek } from '@/domain/program';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

type WeeklySetsProps = { week: ProgramWeek; weekNumber: number };

const COLLAPSED_MUSCLE_COUNT = 6;

export function WeeklySets({ week, weekNumber }: WeeklySetsProps): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useStoreValue('catalog');
  const [isExpanded, setIsExpanded] = useState(false);
  const volume = countWeeklySets(week, getExercise);
  const trainedMuscleCount = Object.values(volume).filter(setCount => setCount > 0).length;
  return (
    <>
      <SectionHeader
        title={t('programs.weeklySets')}
        caption={t('programs.week', { week: weekNumber })}
      />
      <Card gap="md">
        <VolumeChart
          volume={volume}
          muscleCount={isExpanded ? trainedMuscleCount : COLLAPSED_MUSCLE_COUNT}
        />
        <Button
          label={
            isExpanded
              ? t('programs.showFewerMuscles')
              : t('programs.showAllMuscles', { count: trainedMuscleCount })
          }
          variant="subtle"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
    </>
  );
}
