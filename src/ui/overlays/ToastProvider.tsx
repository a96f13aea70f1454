import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Toast } from './Toast';
import { ToastContext, type ToastOptions } from './useToast';

const TOAST_DURATION_MS = 5000;

type ToastProviderProps = { children: ReactNode };

/** Belongs inside the safe-area provider and around the navigator. */
export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<ToastOptions>();
  const toastApi = useMemo(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  function handleAction() {
    setToast(undefined);
    toast?.onAction?.();
  }

  const toastView = toast && <Toast {...toast} onAction={handleAction} />;
  return (
    <ToastContext value={toastApi}>
      {children}
      {/* iOS presents modal screens above the root view, so the toast attaches to the window. */}
      {toastView && Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          {toastView}
        </FullWindowOverlay>
      ) : (
        toastView
      )}
    </ToastContext>
  );
}
