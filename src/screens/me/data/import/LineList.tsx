import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/Card';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { useListContentStyle } from '@/ui/layout/useListContentStyle';
import { PageModal } from '@/ui/overlays/PageModal';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

const VISIBLE_LINE_COUNT = 3;

type LineListProps<Item> = {
  title: string;
  items: readonly Item[];
  formatItem: (item: Item) => string;
};

/** A card with the first few findings about a file's lines, and a page with all of them. */
export function LineList<Item>({
  title,
  items,
  formatItem,
}: LineListProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  const closeList = () => setIsExpanded(false);
  const showAll = { label: t('csvImport.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <Card gap="sm">
      <View style={styles.header}>
        {' '}
        <SectionHeader
          title={title}
          action={items.length > VISIBLE_LINE_COUNT ? showAll : undefined}
        />
      </View>
      {items.slice(0, VISIBLE_LINE_COUNT).map((item, index) => (
        <Text key={index} variant="caption" color="textSecondary">
          {formatItem(item)}
        </Text>
      ))}
      <PageModal visible={isExpanded} onClose={closeList}>
        <ModalScreen
          title={title}
          closeLabel={t('common.close')}
          onClose={closeList}
          scroll={false}
        >
          <FlashList
            data={items}
            contentContainerStyle={contentStyle}
            renderItem={({ item }) => <Text style={styles.line}>{formatItem(item)}</Text>}
          />
        </ModalScreen>
      </PageModal>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the top padding of the section header.
  header: { marginTop: -spacing.sm },
  line: { paddingVertical: spacing.sm },
});
