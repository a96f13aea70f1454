import { createContext, useContext } from 'react';

export type ToastOptions = {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
};

type ToastApi = {
  /** Shows a toast for 5 s, in place of the current one. */
  showToast: (options: ToastOptions) => void;
  /** Hides the current toast. With `options`, only if it is still the one that they showed. */
  hideToast: (options?: ToastOptions) => void;
};

export const ToastContext = createContext<ToastApi | undefined>(undefined);

export function useToast(): ToastApi {
  const toastApi = useContext(ToastContext);
  if (!toastApi) throw new Error('useToast must be called inside a ToastProvider');
  return toastApi;
}
