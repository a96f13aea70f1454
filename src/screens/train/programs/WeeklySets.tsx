import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MUSCLES } from '@/content/muscles';
import { MUSCLE_IDS } from '@/domain/muscle';
import { countWeeklySets, type ProgramWeek } from '@/domain/program';
import { getVolumeStatus } from '@/domain/volume';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useVolumeTargets } from '@/hooks/useTrainingState';
import { formatNumber } from '@/i18n/formatNumbers';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { ProgressBar } from '@/ui/ProgressBar';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

type WeeklySetsProps = { week: ProgramWeek; weekNumber: number };

export function WeeklySets({ week, weekNumber }: WeeklySetsProps): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useStoreValue('catalog');
  const targets = useVolumeTargets();
  const sets = countWeeklySets(week, getExercise);
  const muscleIds = MUSCLE_IDS.filter(muscleId => sets[muscleId] > 0).sort(
    (first, second) => sets[second] - sets[first],
  );
  return (
    <>
      <SectionHeader
        title={t('programs.weeklySets')}
        caption={t('programs.week', { week: weekNumber })}
      />
      <Card gap="md">
        {muscleIds.map(muscleId => {
          const muscle = MUSCLES[muscleId].name;
          const setCount = formatNumber(sets[muscleId]);
          const status = t(
            `terms.volumeStatus.${getVolumeStatus(sets[muscleId], targets[muscleId])}`,
          );
          return (
            <Row
              key={muscleId}
              accessible
              aria-label={t('programs.weeklySetsRow', { muscle, sets: setCount, status })}
            >
              <Text variant="captionStrong" style={styles.name}>
                {muscle}
              </Text>
              <View style={styles.bar}>
                <ProgressBar progress={sets[muscleId] / targets[muscleId].maxSets} />
              </View>
              <Text variant="captionStrong" align="right" tabular style={styles.value}>
                {setCount}
              </Text>
              <Text variant="label" color="textSecondary" align="right" style={styles.status}>
                {status}
              </Text>
            </Row>
          );
        })}
        <Text variant="caption" color="textSecondary">
          {t('programs.weeklySetsNote')}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  name: { width: '30%' },
  bar: { flex: 1 },
  value: { minWidth: 32 },
  status: { width: '20%' },
});
