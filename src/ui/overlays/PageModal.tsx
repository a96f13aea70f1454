import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { ToastProvider } from './ToastProvider';

type PageModalProps = {
  visible: boolean;
  /** Called for Android's back button and for a downward swipe on iOS. */
  onClose: () => void;
  /** A ModalScreen. It is unmounted while hidden, which resets its state. */
  children: ReactNode;
};

/** Presents a page that returns a value to its opener, and so is not a route. */
export function PageModal({ visible, onClose, children }: PageModalProps): ReactElement {
  return (
    <Modal
      visible={visible}
      animationType="slide"
      presentationStyle="pageSheet"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, which covers the root's toast. */}
      <ToastProvider>{children}</ToastProvider>
    </Modal>
  );
}
