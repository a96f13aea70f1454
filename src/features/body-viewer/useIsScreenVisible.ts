import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppStateChange } from '@/hooks/useAppStateChange';

/** False while another screen covers the caller's, and while the app is not in the foreground. */
export function useIsScreenVisible(): boolean {
  const [isAppActive, setIsAppActive] = useState(true);
  useAppStateChange(setIsAppActive);
  return useIsFocused() && isAppActive;
}
