import { useEffect } from 'react';
import { useApplication } from '@/hooks/useApplication';
import type { NavigationRef } from '@/navigation/routes';

/** Opens the privacy page when the user follows the link in the health store's permission dialog. */
export function useHealthRationale(navigationRef: NavigationRef): void {
  const { healthSource } = useApplication().services;
  useEffect(
    () => healthSource.subscribeToRationaleRequests(() => navigationRef.navigate('Privacy')),
    [healthSource, navigationRef],
  );
}
