import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DetailScreen } from '@/components/DetailScreen';
import notices from '@/content/licences.json';
import { joinDetails } from '@/i18n/formatTraining';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout/Stack';
import { useListContentStyle } from '@/ui/layout/useListContentStyle';
import { ListGroupItem } from '@/ui/ListGroupItem';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

export type LicenceNotice = {
  packageNames: string[];
  licence: string;
  /** Most licences share paragraphs, and Hermes stores each distinct string once. */
  paragraphs: string[];
};

type LicenceRowProps = { notice: LicenceNotice; isExpanded: boolean; onToggle: () => void };

function LicenceRow({ notice, isExpanded, onToggle }: LicenceRowProps): ReactElement {
  const { t } = useTranslation();
  const [firstName = '', ...otherNames] = notice.packageNames;
  const hasOthers = otherNames.length > 0;
  return (
    <>
      <ListRow
        title={firstName}
        subtitle={joinDetails([
          notice.licence,
          hasOthers && t('privacy.otherPackages', { count: otherNames.length }),
        ])}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        }
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <Stack style={styles.details}>
          {hasOthers && <Text variant="captionStrong">{otherNames.join(', ')}</Text>}
          <Text variant="caption" color="textSecondary">
            {notice.paragraphs.join('\n\n')}
          </Text>
        </Stack>
      )}
    </>
  );
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const [expandedIndex, setExpandedIndex] = useState<number>();
  return (
    <DetailScreen scroll={false} title={t('privacy.licenceTexts')}>
      <FlashList
        data={notices}
        extraData={expandedIndex}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === notices.length - 1}>
            <LicenceRow
              notice={item}
              isExpanded={index === expandedIndex}
              onToggle={() => setExpandedIndex(index === expandedIndex ? undefined : index)}
            />
          </ListGroupItem>
        )}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
