import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getReadinessColors } from '@/components/statusColors';
import { Button, type ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { useIsNarrowWindow } from '@/ui/layout/useIsNarrowWindow';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';
import { layout, radius, spacing } from '@/ui/theme/tokens';

const RING_SIZE = 48;

type ProposalCardProps = {
  title: string;
  caption: string;
  /** Of the muscles that the proposed session trains. */
  readiness: number;
  action: ButtonProps;
};

export function ProposalCard({
  title,
  caption,
  readiness,
  action,
}: ProposalCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <Card
      variant="inverse"
      padding={isNarrow ? 'sm' : 'md'}
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      <Row gap="md">
        <ProgressRing
          size={RING_SIZE}
          progress={readiness / 100}
          color={getReadinessColors(readiness).fill}
          label={t('map.proposalReadiness', { value: readiness })}
        >
          <Text variant="bodyStrong" color="textInverse" tabular>
            {readiness}
          </Text>
        </ProgressRing>
        <Stack accessible gap="none" flex={1}>
          <Text variant="bodyStrong" color="textInverse" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textInverseSecondary" numberOfLines={2}>
            {caption}
          </Text>
        </Stack>
        <Button size="small" {...action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: layout.screenPadding, marginTop: spacing.xs, marginBottom: spacing.sm },
  // Keeps the caption on one line, which leaves the body more height.
  narrowCard: { marginHorizontal: spacing.md, borderRadius: radius.xl },
});
