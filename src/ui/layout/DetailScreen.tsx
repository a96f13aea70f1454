import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { IconButton } from '@/ui/IconButton';
import { Screen, type ScreenBodyProps } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type DetailScreenProps = ScreenBodyProps &
  Pick<ScreenHeaderProps, 'title' | 'caption' | 'actions'> & {
    backLabel: string;
    onBack: () => void;
  };

export function DetailScreen({
  title,
  caption,
  actions,
  backLabel,
  onBack,
  ...bodyProps
}: DetailScreenProps): ReactElement {
  const backButton = <IconButton icon={ChevronLeft} label={backLabel} onPress={onBack} />;
  return (
    <Screen
      header={
        <ScreenHeader title={title} caption={caption} leading={backButton} actions={actions} />
      }
      {...bodyProps}
    />
  );
}
