import { useEffect } from 'react';
import { useApplication } from './useApplication';

/** Keeps the screen awake while the caller is mounted and `isEnabled`. */
export function useKeepAwake(tag: string, isEnabled = true): void {
  const { keepAwake } = useApplication().services;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [keepAwake, tag, isEnabled]);
}
