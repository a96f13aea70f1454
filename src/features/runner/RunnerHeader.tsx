import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countWorkoutProgress } from '@/domain/setSequence';
import { isRegularSet } from '@/domain/setTypes';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreSelector } from '@/hooks/useStoreValue';
import { Banner } from '@/ui/Banner';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { SegmentedProgressBar } from '@/ui/SegmentedProgressBar';
import { Text } from '@/ui/Text';
import { size, spacing } from '@/ui/theme/tokens';
import { FinishButton } from './ending/FinishButton';
import { formatProgress } from './formatRunner';
import { ElapsedTime } from './timers/ElapsedTime';
import { useActiveWorkout } from './useActiveWorkout';
import { useRunnerGutter } from './useRunnerGutter';
import { WorkoutMenu } from './WorkoutMenu';

function ProgressText(): ReactElement | null {
  const progress = useActiveWorkout(countWorkoutProgress);
  return progress?.setCount ? <>{` · ${formatProgress(progress)}`}</> : null;
}

function ProgressSegments(): ReactElement | null {
  const { t } = useTranslation();
  const segments = useActiveWorkout(workout => workout.exercises)?.flatMap(({ sets }) =>
    sets
      .filter(isRegularSet)
      .map((set, index) => ({ progress: Number(set.done), startsGroup: index === 0 })),
  );
  return segments?.length ? (
    <SegmentedProgressBar segments={segments} label={t('runner.progressLabel')} />
  ) : null;
}

function SaveErrorBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { activeWorkout } = useApplication().stores;
  const hasSaveError = useStoreSelector('activeWorkout', state => state.hasSaveError);
  return hasSaveError ? (
    <Banner
      variant="error"
      title={t('runner.saveErrorTitle')}
      message={t('runner.saveErrorMessage')}
      action={{
        label: t('common.retry'),
        onPress: () => activeWorkout.updateWorkout(workout => workout),
      }}
    />
  ) : null;
}

export function RunnerHeader(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const gutter = useRunnerGutter();
  const workout = useActiveWorkout(({ name, note, startedAt }) => ({ name, note, startedAt }));
  if (!workout) {
    return null;
  }
  return (
    <Stack gap="sm" style={[styles.header, { paddingHorizontal: gutter }]}>
      <Row style={styles.titleRow}>
        <IconButton
          icon={ChevronDown}
          label={t('runner.minimize')}
          onPress={() => navigation.goBack()}
        />
        <Stack gap="none" flex={1}>
          <Text role="heading" variant="headline" numberOfLines={1}>
            {workout.name}
          </Text>
          <Text variant="caption" color="textSecondary" tabular>
            <ElapsedTime startedAt={workout.startedAt} />
            <ProgressText />
          </Text>
        </Stack>
        <WorkoutMenu name={workout.name} note={workout.note} />
        <FinishButton label={t('runner.finish')} variant="inverse" size="small" />
      </Row>
      <ProgressSegments />
      <SaveErrorBanner />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  titleRow: { minHeight: size.header },
});
