import { useWindowDimensions } from 'react-native';
import { layout } from '@/ui/theme/tokens';

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < layout.narrowWindowWidth;
}
