import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { readLogDay, readLogPages, type LogEntry, type LogSection } from '@/application/workoutLog';
import type { LocalDate } from '@/domain/calendar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedStoreValue, useStoreValue } from '@/hooks/useStoreValue';
import { layout, spacing } from '@/ui/theme/tokens';
import { LogSectionHeader } from './LogSectionHeader';
import { WorkoutCard } from './WorkoutCard';

type LogItem = LogSection | LogEntry;

type LogListProps = {
  /** The newest date to list. Undefined lists every workout. */
  lastDate?: LocalDate;
  /** Lists this date alone. */
  selectedDate?: LocalDate;
  emptyState: ReactElement;
  footer?: ReactElement;
};

function renderItem({ item }: { item: LogItem }): ReactElement {
  return 'workout' in item ? <WorkoutCard entry={item} /> : <LogSectionHeader section={item} />;
}

const getItemKey = (item: LogItem) => ('workout' in item ? item.workout.id : item.range.first);
const getItemType = (item: LogItem) => ('workout' in item ? 'workout' : 'header');

/** Holds the page count and the scroll offset, so give it a new `key` for other dates. */
export function LogList({
  lastDate,
  selectedDate,
  emptyState,
  footer,
}: LogListProps): ReactElement {
  const navigation = useAppNavigation();
  const history = useFocusedStoreValue('history');
  const { getExercise } = useStoreValue('catalog');
  const [pageCount, setPageCount] = useState(1);
  const { items, hasNextPage } = useMemo(() => {
    const sources = { history, getExercise };
    const pages = selectedDate
      ? readLogDay(sources, selectedDate)
      : readLogPages(sources, pageCount, lastDate);
    return {
      items: pages.sections.flatMap((section): LogItem[] => [section, ...section.entries]),
      hasNextPage: pages.hasNextPage,
    };
  }, [history, getExercise, selectedDate, pageCount, lastDate]);

  function loadNextPage(): void {
    // The rows of a hidden screen can measure 0, and then the list is always at its end.
    if (hasNextPage && navigation.isFocused()) {
      setPageCount(pageCount + 1);
    }
  }

  if (items.length === 0) {
    return emptyState;
  }
  return (
    <FlashList
      testID="log-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // The default keeps the first visible row in place, which hides a workout added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.sm },
});
