import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@/ui/theme/useTheme';
import { ToastOutlet } from './ToastOutlet';

type PageModalProps = {
  visible: boolean;
  /** Called for Android's back button and for a downward swipe on iOS. */
  onClose: () => void;
  /** A ModalScreen. It is unmounted while hidden, which resets its state. */
  children: ReactNode;
};

/** Presents a page that returns a value to its opener, and so is not a route. */
export function PageModal({ visible, onClose, children }: PageModalProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={visible}
      animationType={isMotionReduced ? 'fade' : 'slide'}
      backdropColor={colors.background}
      presentationStyle="pageSheet"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
      <ToastOutlet />
    </Modal>
  );
}
