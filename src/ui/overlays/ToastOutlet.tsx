import { createContext, useContext, useEffect, useId, type ReactNode } from 'react';

type ToastOutlets = {
  /** Returns the function that removes the outlet. */
  addOutlet: (outletId: string) => () => void;
  topOutletId: string | undefined;
  toastView: ReactNode;
};

export const ToastOutletContext = createContext<ToastOutlets | undefined>(undefined);

/** The last child of a Modal, which on Android is a separate window that covers the root's toast. */
export function ToastOutlet(): ReactNode {
  const outletId = useId();
  const { addOutlet, topOutletId, toastView } = useContext(ToastOutletContext) ?? {};
  useEffect(() => addOutlet?.(outletId), [addOutlet, outletId]);
  return topOutletId === outletId ? toastView : null;
}
