import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseWeekButton } from '@/components/plan/CloseWeekButton';
import { TodayProgramCard } from '@/components/program/TodayProgramCard';
import { getWeekRange } from '@/domain/calendar';
import { findActiveRun, findRecentlyCompletedRun } from '@/domain/programRun';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreSelector, useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { TabScreen } from '@/ui/layout/TabScreen';
import { EntryTiles } from './hub/EntryTiles';
import { ProposedSessionCard } from './hub/ProposedSessionCard';
import { RoutinesSection } from './hub/RoutinesSection';

export function TrainScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { launchFreeWorkout } = useWorkoutLauncher();
  const today = useToday();
  const history = useStoreValue('history');
  const workoutCount = useMemo(
    () => history.listReferencesInRange(getWeekRange(today)).length,
    [history, today],
  );
  const hasProgramCard = useStoreSelector('programRuns', runs =>
    Boolean(findActiveRun(runs) ?? findRecentlyCompletedRun(runs, today)),
  );

  return (
    <TabScreen
      title={t('tabs.Train')}
      caption={t('train.hub.weekCaption', { count: workoutCount })}
      actions={
        <IconButton
          icon={Search}
          label={t('train.hub.search')}
          onPress={() => navigation.navigate('Library')}
        />
      }
    >
      {hasProgramCard ? <TodayProgramCard /> : <ProposedSessionCard />}
      <EntryTiles />
      <RoutinesSection />
      <Button
        label={t('train.hub.emptyWorkout')}
        icon={Plus}
        variant="inset"
        size="medium"
        onPress={() => launchFreeWorkout()}
      />
      {workoutCount > 0 && <CloseWeekButton variant="inset" size="medium" />}
    </TabScreen>
  );
}
