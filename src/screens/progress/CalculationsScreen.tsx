import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

const TOPICS = ['hardSets', 'readiness', 'volume', 'e1rm', 'weakPoints'] as const;

export function CalculationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('progress.calculations.title')}>
      {TOPICS.map(topic => (
        <Card key={topic} gap="sm">
          <Text role="heading" variant="headline">
            {t(`progress.calculations.${topic}.title`)}
          </Text>
          <Text variant="bodyStrong" color="accentText">
            {t(`progress.calculations.${topic}.formula`)}
          </Text>
          <Text color="textSecondary">{t(`progress.calculations.${topic}.body`)}</Text>
        </Card>
      ))}
    </DetailScreen>
  );
}
