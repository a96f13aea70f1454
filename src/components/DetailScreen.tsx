import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { IconButton } from '@/ui/IconButton';
import { Screen, type ScreenBodyProps } from '@/ui/layout/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '@/ui/layout/ScreenHeader';

type DetailScreenProps = ScreenBodyProps & Pick<ScreenHeaderProps, 'title' | 'caption' | 'actions'>;

/** A pushed page, with a back button. */
export function DetailScreen({
  title,
  caption,
  actions,

  ...bodyProps
}: DetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const backButton = (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={title} caption={caption} leading={backButton} actions={actions} />
      }
      {...bodyProps}
    />
  );
}
