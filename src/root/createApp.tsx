import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { useAppFonts } from '@/ui/theme/useAppFonts';
import { ApplicationRoot } from './ApplicationRoot';
import { ErrorBoundary } from './ErrorBoundary';

/** The only composition point: returns the root component, running on `services`. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  return function App(): ReactElement | null {
    const areFontsReady = useAppFonts();
    useEffect(() => {
      if (areFontsReady) SplashScreen.hide();
    }, [areFontsReady]);
    if (!areFontsReady) {
      return null;
    }
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <I18nextProvider i18n={i18n}>
              <StatusBar style="auto" />
              <ErrorBoundary>
                <ApplicationRoot services={services} />
              </ErrorBoundary>
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
