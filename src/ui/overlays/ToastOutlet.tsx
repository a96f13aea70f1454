import { createContext, useContext, useEffect, useId, type ReactNode } from 'react';

type ToastOutlets = {
  /** Returns the function that removes the outlet. */
  addOutlet: (outletId: string) => () => void;
  topOutletId: string | undefined;
  toastView: ReactNode;
};

export const ToastOutletContext = createContext<ToastOutlets | undefined>(undefined);

/** Shows the toast inside the topmost Modal, which would otherwise cover it. Render it last. */
export function ToastOutlet(): ReactNode {
  const outletId = useId();
  const { addOutlet, topOutletId, toastView } = useContext(ToastOutletContext) ?? {};
  useEffect(() => addOutlet?.(outletId), [addOutlet, outletId]);
  return topOutletId === outletId ? toastView : null;
}
