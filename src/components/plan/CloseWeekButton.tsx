import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Button, type ButtonProps } from '@/ui/Button';

type CloseWeekButtonProps = Pick<ButtonProps, 'variant' | 'size' | 'style'>;

/** Opens a session for the recovered muscles that are furthest under their weekly target. */
export function CloseWeekButton(props: CloseWeekButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('train.closeWeek.title')}
      icon={Target}
      onPress={() => navigation.navigate('VolumeGapSession')}
      {...props}
    />
  );
}
