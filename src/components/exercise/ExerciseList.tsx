import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import { useListContentStyle } from '@/ui/layout/useListContentStyle';
import { ListGroupItem } from '@/ui/ListGroupItem';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/theme/tokens';

export type ExerciseSection = { title: string; caption?: string; exercises: readonly Exercise[] };

type ListItem =
  | { kind: 'header'; section: ExerciseSection }
  | { kind: 'exercise'; exercise: Exercise; isFirst: boolean; isLast: boolean };

export type ExerciseListRef = FlashListRef<ListItem>;

type ExerciseListProps = {
  ref: Ref<ExerciseListRef>;
  /** An exercise may be in one section only. A section with no exercises is hidden. */
  sections: readonly ExerciseSection[];
  renderRow: (exercise: Exercise) => ReactElement;
  emptyState: ReactElement;
};

function listSectionItems(section: ExerciseSection): ListItem[] {
  const rows = section.exercises.map((exercise, index): ListItem => ({
    kind: 'exercise',
    exercise,
    isFirst: index === 0,
    isLast: index === section.exercises.length - 1,
  }));
  return rows.length > 0 ? [{ kind: 'header', section }, ...rows] : [];
}

export function ExerciseList({
  ref,
  sections,
  renderRow,
  emptyState,
}: ExerciseListProps): ReactElement {
  const contentStyle = useListContentStyle();

  const items = useMemo(() => sections.flatMap(listSectionItems), [sections]);
  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={item => (item.kind === 'header' ? item.section.title : item.exercise.id)}
      getItemType={item => item.kind}
      renderItem={({ item }) =>
        item.kind === 'header' ? (
          <View style={styles.header}>
            <SectionHeader
              variant="label"
              title={item.section.title}
              caption={item.section.caption}
            />
          </View>
        ) : (
          <ListGroupItem isFirst={item.isFirst} isLast={item.isLast} separatorInset="thumbnail">
            {renderRow(item.exercise)}
          </ListGroupItem>
        )
      }
      ListEmptyComponent={emptyState}
      // Anchoring a visible row would scroll the best matches of a new query out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
