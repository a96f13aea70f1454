import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/IconButton';
import { spacing } from '@/ui/theme/tokens';
import { Screen, type ScreenBodyProps } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ModalScreenProps = ScreenBodyProps &
  Pick<ScreenHeaderProps, 'title' | 'caption' | 'actions'> & {
    closeLabel: string;
    onClose: () => void;
  };

/** A page with `presentation: 'modal'`, which iOS already places below the status bar. */
export function ModalScreen({
  title,

  caption,

  actions,
  closeLabel,
  onClose,
  ...bodyProps
}: ModalScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen
      topInset={spacing.md + (Platform.OS === 'ios' ? 0 : insets.top)}
      header={
        <ScreenHeader
          title={title}

          caption={caption}

          actions={
            <>
              {actions}
              <IconButton icon={X} label={closeLabel} variant="inset" onPress={onClose} />
            </>
          }
        />
      }
      {...bodyProps}
    />
  );
}
