import type { ReactElement, ReactNode } from 'react';
import type { ButtonProps } from '@/ui/Button';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { ModalCard, type OverlayProps } from './ModalCard';

type DialogButton = ButtonProps & {
  /** Calls `onPress` once the dialog has left the screen. Set it to navigate or open an overlay. */
  dismissesFirst?: boolean;
};

type DialogProps = OverlayProps & {
  /** The last button is primary by default. Each `onPress` is responsible for hiding the dialog. */
  buttons: readonly DialogButton[];
  children?: ReactNode;
};

export function Dialog({ buttons, children, ...overlayProps }: DialogProps): ReactElement {
  return (
    <ModalCard
      {...overlayProps}
      renderBody={() => children}
      renderFooter={runAfterDismissal => (
        <ButtonRow
          buttons={buttons.map(({ dismissesFirst, onPress, ...button }, index) => ({
            size: 'medium',
            variant: index === buttons.length - 1 ? 'primary' : 'inset',
            onPress: dismissesFirst ? () => runAfterDismissal(onPress) : onPress,
            ...button,
          }))}
        />
      )}
    />
  );
}
