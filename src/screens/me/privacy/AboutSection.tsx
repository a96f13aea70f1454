import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader variant="label" title={t('me.about')} />
      <ListGroup>
        <ListRow
          icon={Lock}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </>
  );
}
