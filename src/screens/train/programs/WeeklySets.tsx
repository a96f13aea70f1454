import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VolumeChart } from '@/components/volume/VolumeChart';
import { countWeeklySets, type ProgramWeek } from '@/domain/program';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

type WeeklySetsProps = { week: ProgramWeek; weekNumber: number };

export function WeeklySets({ week, weekNumber }: WeeklySetsProps): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useStoreValue('catalog');
  const volume = countWeeklySets(week, getExercise);
  const trainedMuscleCount = Object.values(volume).filter(setCount => setCount > 0).length;
  return (
    <>
      <SectionHeader
        title={t('programs.weeklySets')}
        caption={t('programs.week', { week: weekNumber })}
      />
      <Card>
        <VolumeChart volume={volume} muscleCount={trainedMuscleCount} />
      </Card>
    </>
  );
}
