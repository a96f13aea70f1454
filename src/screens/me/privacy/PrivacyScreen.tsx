import ChartPie from 'lucide-react-native/icons/chart-pie';
import Cloud from 'lucide-react-native/icons/cloud';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import type { ScreenProps } from '@/navigation/routes';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

const TOPICS = [
  { key: 'storage', icon: Smartphone },
  { key: 'health', icon: HeartPulse },
  { key: 'analytics', icon: ChartPie },
  { key: 'backups', icon: Cloud },
  { key: 'deletion', icon: Trash },
  { key: 'advice', icon: Stethoscope },
] as const;

const CREDITS = ['figure', 'bodyMap', 'typeface', 'icons'] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('privacy.title')}>
      {TOPICS.map(({ key, icon }) => (
        <Card key={key} gap="sm">
          <Row>
            <Icon icon={icon} color="accentText" />
            <Text role="heading" variant="headline">
              {t(`privacy.topics.${key}.title`)}
            </Text>
          </Row>
          <Text color="textSecondary">{t(`privacy.topics.${key}.text`)}</Text>
        </Card>
      ))}
      <SectionHeader variant="label" title={t('privacy.licences')} />
      <ListGroup>
        {CREDITS.map(key => (
          <ListRow
            key={key}
            title={t(`privacy.credits.${key}.title`)}
            subtitle={t(`privacy.credits.${key}.text`)}
          />
        ))}
        <ListRow
          title={t('privacy.licenceTexts')}
          subtitle={t('privacy.licenceTextsSummary')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
    </DetailScreen>
  );
}
