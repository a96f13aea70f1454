import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from '@/services/connectivity';

export function createNativeConnectivity(): Connectivity {
  // By default, netinfo on iOS requests a Google URL every minute to test reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => addEventListener(state => listener(state.isConnected === true)),
  };
}
