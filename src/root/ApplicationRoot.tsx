import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { openApplication } from '@/application/openApplication';
import { ApplicationContext } from '@/hooks/useApplication';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { StackRoutes } from '@/navigation/routes';
import type { Services } from '@/services/services';
import { ToastProvider } from '@/ui/overlays/ToastProvider';
import { useTheme } from '@/ui/theme/useTheme';
import { BackgroundTasks } from './BackgroundTasks';

type ApplicationRootProps = { services: Services };

export function ApplicationRoot({ services }: ApplicationRootProps): ReactElement {
  const [application] = useState(() => openApplication(services));
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [scheme, colors],
  );
  return (
    <ApplicationContext value={application}>
      <ToastProvider>
        <NavigationContainer ref={navigationRef} theme={navigationTheme}>
          <RootNavigator />
        </NavigationContainer>
        <BackgroundTasks navigationRef={navigationRef} />
      </ToastProvider>
    </ApplicationContext>
  );
}
