import { useEffect } from 'react';
import { recordEvent, startAnalytics } from '@/application/usageAnalytics';
import { useApplication } from '@/hooks/useApplication';
import type { NavigationRef } from '@/navigation/routes';

export function useUsageAnalytics(navigationRef: NavigationRef, isInForeground: boolean): void {
  const application = useApplication();

  useEffect(() => {
    if (isInForeground) recordEvent(application, { name: 'app_open' });
    // Restarting reports the connection again, so each open and close sends the queue.
    return startAnalytics(application);
  }, [application, isInForeground]);

  useEffect(() => {
    let previousRouteKey: string | undefined;
    function recordScreenView() {
      const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
      if (route && route.key !== previousRouteKey) {
        previousRouteKey = route.key;
        recordEvent(application, { name: 'screen_view', routeName: route.name });
      }
    }
    recordScreenView();
    return navigationRef.addListener('state', recordScreenView);
  }, [application, navigationRef]);
}
