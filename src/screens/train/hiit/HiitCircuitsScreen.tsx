import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import { CIRCUIT_TEMPLATES } from '@/content/circuits';
import { computeCircuitSec, getRoundExerciseId, type HiitCircuit } from '@/domain/hiitCircuit';
import { useStoreValue } from '@/hooks/useStoreValue';
import { formatIntervals } from '@/i18n/formatCircuit';
import { formatClock } from '@/i18n/formatDates';
import { joinDetails } from '@/i18n/formatTraining';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

export function HiitCircuitsScreen({ navigation }: ScreenProps<'HiitCircuits'>): ReactElement {
  const { t } = useTranslation();
  const ownCircuits = useStoreValue('hiitCircuits');
  const { getExercise } = useStoreValue('catalog');

  function formatSummary(circuit: HiitCircuit): string {
    const duration = formatClock(computeCircuitSec(circuit));
    const rounds = t('hiit.roundCount', { count: circuit.rounds });
    return `${joinDetails([duration, rounds])}\n${formatIntervals(circuit)}`;
  }

  const renderSection = (title: string, circuits: readonly HiitCircuit[]) => (
    <>
      <SectionHeader title={title} variant="label" />
      <ListGroup separatorInset="thumbnail">
        {circuits.map(circuit => (
          <ListRow
            key={circuit.id}
            title={circuit.name}
            subtitle={formatSummary(circuit)}
            leading={<ExerciseThumbnail exercise={getExercise(getRoundExerciseId(circuit, 1))} />}
            onPress={() => navigation.navigate('HiitCircuitEditor', { circuitId: circuit.id })}
          />
        ))}
      </ListGroup>
    </>
  );

  return (
    <DetailScreen
      title={t('hiit.title')}
      footer={
        <Button
          label={t('hiit.newCircuit')}
          icon={Plus}
          variant="secondary"
          onPress={() => navigation.navigate('HiitCircuitEditor')}
        />
      }
    >
      {ownCircuits.length > 0 && renderSection(t('hiit.ownCircuits'), ownCircuits)}
      {renderSection(t('hiit.templates'), CIRCUIT_TEMPLATES)}
    </DetailScreen>
  );
}
