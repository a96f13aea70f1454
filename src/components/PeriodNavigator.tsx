import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';

type PeriodNavigatorProps = {
  period: 'week' | 'month';
  title: string;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
};

export function PeriodNavigator({
  period,
  title,
  hasNext,
  onStep,
}: PeriodNavigatorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="none" justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t(`periods.previous.${period}`)}
        variant="plain"
        onPress={() => onStep(-1)}
      />
      <Text variant="bodyStrong" align="center" aria-live="polite">
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t(`periods.next.${period}`)}
        variant="plain"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
