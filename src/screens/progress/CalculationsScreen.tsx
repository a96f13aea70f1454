import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Card } from '@/ui/Card';
import { DetailScreen } from '@/ui/layout/DetailScreen';
import { Text } from '@/ui/Text';

const TOPICS = ['hardSets', 'readiness', 'volume', 'e1rm', 'weakPoints'] as const;

export function CalculationsScreen({ navigation }: ScreenProps<'Calculations'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t('progress.calculations.title')}
      backLabel={t('common.back')}
      onBack={() => navigation.goBack()}
    >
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
