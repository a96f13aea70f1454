import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Toast } from './Toast';
import { ToastOutletContext } from './ToastOutlet';
import { ToastContext, type ToastOptions } from './useToast';

const TOAST_DURATION_MS = 5000;

type ToastProviderProps = { children: ReactNode };

/** Belongs inside the safe-area provider and around the navigator. */
export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<ToastOptions>();
  const toastApi = useMemo(
    () => ({
      showToast: setToast,
      hideToast: (options?: ToastOptions) =>
        setToast(current => (options && options !== current ? current : undefined)),
    }),
    [],
  );
  const [outletIds, setOutletIds] = useState<readonly string[]>([]);
  const addOutlet = useCallback((outletId: string) => {
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);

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
  // iOS presents modal screens above the root view, so the toast attaches to the window.
  const isOnWindow = Platform.OS === 'ios';
  const topOutletId = isOnWindow ? undefined : outletIds.at(-1);
  return (
    <ToastContext value={toastApi}>
      <ToastOutletContext value={{ addOutlet, topOutletId, toastView }}>
        {children}
      </ToastOutletContext>
      {toastView && isOnWindow ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          {toastView}
        </FullWindowOverlay>
      ) : (
        topOutletId === undefined && toastView
      )}
    </ToastContext>
  );
}
