import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { WorkoutDetailScreen } from '@/screens/log/WorkoutDetailScreen';
import { WorkoutSummaryScreen } from '@/screens/log/WorkoutSummaryScreen';
import { InjuryEditorScreen } from '@/screens/me/injuries/InjuryEditorScreen';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
      <Stack.Screen name="Tabs" component={MainTabs} />

      {/* Map */}

      {/* Library */}

      {/* Session builder and routines */}

      {/* Programs and HIIT */}

      {/* Runner */}

      {/* Log */}
      <Stack.Screen
        name="WorkoutSummary"
        component={WorkoutSummaryScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />

      {/* Progress */}

      {/* Me */}
      <Stack.Group screenOptions={{ presentation: 'modal', animation: 'slide_from_bottom' }}>
        <Stack.Screen name="InjuryEditor" component={InjuryEditorScreen} />
      </Stack.Group>

      {/* Import and restore */}
    </Stack.Navigator>
  );
}
