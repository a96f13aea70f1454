import { useEffect } from 'react';
import { syncHealth } from '@/application/health/syncHealth';
import { useApplication } from '@/hooks/useApplication';
import { useStoreSelector } from '@/hooks/useStoreValue';

/** Syncs when the import is turned on and on each open. The store refuses background reads. */
export function useHealthSync(isInForeground: boolean): void {
  const application = useApplication();
  const isEnabled = useStoreSelector('settings', settings => settings.healthImport);
  useEffect(() => {
    if (!isEnabled || !isInForeground) return;
    const controller = new AbortController();
    void syncHealth(application, controller.signal);
    return () => controller.abort();
  }, [application, isEnabled, isInForeground]);
}
