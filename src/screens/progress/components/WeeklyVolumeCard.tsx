import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MUSCLE_IDS } from '@/domain/muscle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { useWeekVolume } from '@/screens/progress/useWeekVolume';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/theme/tokens';
import { VolumeChart } from '@/components/volume/VolumeChart';

const VISIBLE_MUSCLE_COUNT = 6;

export function WeeklyVolumeCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const volume = useWeekVolume(useToday());
  return (
    <Card gap="md">
      <View style={styles.header}>
        <SectionHeader
          title={t('progress.volume.title')}
          action={{
            label: t('progress.volume.showAll', { count: MUSCLE_IDS.length }),
            onPress: () => navigation.navigate('WeeklyVolume'),
          }}
        />
      </View>
      <VolumeChart volume={volume} muscleCount={VISIBLE_MUSCLE_COUNT} />
    </Card>
  );
}

const styles = StyleSheet.create({ header: { marginTop: -spacing.sm } });
