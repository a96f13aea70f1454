import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MUSCLE_IDS, type MuscleId } from '@/domain/muscle';
import { getReadinessLevel, isShortSleep } from '@/domain/readiness';
import { LazyBodyViewer } from '@/features/body-viewer/LazyBodyViewer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTrainingState } from '@/hooks/useTrainingState';
import { IconButton } from '@/ui/IconButton';
import { TabScreen } from '@/ui/layout/TabScreen';
import { useToast } from '@/ui/overlays/useToast';
import { layout, spacing } from '@/ui/theme/tokens';
import { BodyMap } from './components/BodyMap';
import { MapControls } from './components/MapControls';
import { MapHint } from './components/MapHint';
import { MapLegend } from './components/MapLegend';
import { TodayProposal } from './components/TodayProposal';
import type { MapMode, MapView } from './mapOptions';
import { useMuscleStatuses } from './useMuscleStatuses';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [view, setView] = useState<MapView>('front');
  const [mode, setMode] = useState<MapMode>('readiness');
  const trainingState = useTrainingState();
  const statuses = useMuscleStatuses(mode, trainingState);
  const { readiness, readinessInput } = trainingState;
  const readyCount = MUSCLE_IDS.filter(id => getReadinessLevel(readiness[id]) === 'high').length;

  function openMuscle(muscleId: MuscleId): void {
    navigation.navigate('Muscle', { muscleId });
  }

  function handleViewerFailure(): void {
    setView('front');
    showToast({ message: t('bodyViewer.failure') });
  }

  return (
    <TabScreen
      title={t('map.title')}
      caption={
        mode === 'readiness'
          ? t('map.readyCount', { readyCount, muscleCount: MUSCLE_IDS.length })
          : t('map.volumeCaption')
      }
      actions={
        <IconButton
          icon={Search}
          label={t('map.search')}
          onPress={() => navigation.navigate('Library')}
        />
      }
      scroll={false}
    >
      {/* The 3D body takes vertical drags, and shrinks to fit instead. */}
      <ScrollView
        scrollEnabled={view !== 'model'}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <MapControls view={view} mode={mode} onViewChange={setView} onModeChange={setMode} />
        {view === 'model' ? (
          <LazyBodyViewer
            statuses={statuses}
            onMusclePress={openMuscle}
            onFailure={handleViewerFailure}
          />
        ) : (
          <>
            <MapHint />
            <BodyMap side={view} statuses={statuses} onMusclePress={openMuscle} />
          </>
        )}
        <MapLegend
          mode={mode}
          hasCaution={MUSCLE_IDS.some(id => statuses[id].hasCaution)}
          hasShortSleep={isShortSleep(readinessInput.sleepHours)}
        />
      </ScrollView>
      <TodayProposal readiness={readiness} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs,
    paddingHorizontal: layout.screenPadding,
  },
});
