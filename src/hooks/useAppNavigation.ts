import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '@/navigation/routes';

/** The root stack's actions, from any screen. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
