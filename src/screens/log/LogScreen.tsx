import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekRange, type LocalDate } from '@/domain/calendar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import type { TabRoutes } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { TabScreen } from '@/ui/layout/TabScreen';
import { layout, spacing } from '@/ui/theme/tokens';
import { CalendarDialog } from './components/CalendarDialog';
import { LogEmptyState } from './components/LogEmptyState';
import { LogList } from './components/LogList';
import { WeekStrip } from './components/WeekStrip';

type LogScreenProps = BottomTabScreenProps<TabRoutes, 'Log'>;

export function LogScreen({ route, navigation }: LogScreenProps): ReactElement {
  const { t } = useTranslation();
  const rootNavigation = useAppNavigation();
  const today = useToday();
  const history = useFocusedStoreValue('history');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { date = today, isDayFiltered = false } = route.params ?? {};
  const week = getWeekRange(date);
  const selectedDate = isDayFiltered ? date : undefined;
  // The current week has no upper bound, so workouts that a clock change put in the future show.
  const lastDate = week.last < today ? week.last : undefined;
  const pastWorkoutDate = date < today ? date : today;
  const weekWorkoutCount = history.listReferencesInRange(getWeekRange(today)).length;

  function showDate(nextDate: LocalDate | undefined, isFiltered = false): void {
    setIsCalendarOpen(false);
    navigation.setParams({ date: nextDate, isDayFiltered: isFiltered });
  }

  return (
    <TabScreen
      title={t('tabs.Log')}
      caption={
        weekWorkoutCount > 0 ? t('log.weekCount', { count: weekWorkoutCount }) : t('log.caption')
      }
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Plus}
            label={t('log.logPastWorkout')}
            onPress={() => rootNavigation.navigate('WorkoutEditor', { date: pastWorkoutDate })}
          />
          <IconButton
            icon={CalendarDays}
            label={t('log.openCalendar')}
            onPress={() => setIsCalendarOpen(true)}
          />
        </>
      }
    >
      <View style={styles.strip}>
        <WeekStrip
          week={week}
          selectedDate={selectedDate}
          onChangeWeek={showDate}
          onSelectDate={nextDate => showDate(nextDate, nextDate !== selectedDate)}
        />
      </View>
      <LogList
        key={`${lastDate}/${selectedDate}`}
        lastDate={lastDate}
        selectedDate={selectedDate}
        emptyState={
          <LogEmptyState
            hasWorkouts={history.countWorkouts() > 0}
            selectedDate={selectedDate}
            onShowLatest={() => showDate(undefined)}
          />
        }
        footer={
          isDayFiltered ? (
            <Button
              label={t('log.showAll')}
              variant="text"
              size="medium"
              onPress={() => showDate(date)}
            />
          ) : undefined
        }
      />
      <CalendarDialog
        visible={isCalendarOpen}
        initialDate={date}
        onSelectDate={nextDate => showDate(nextDate, true)}
        onShowLatest={() => showDate(undefined)}
        onClose={() => setIsCalendarOpen(false)}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
    paddingHorizontal: layout.screenPadding,
  },
});
