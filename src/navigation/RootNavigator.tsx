import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HiitClockScreen } from '@/features/hiit-clock/HiitClockScreen';
import { WorkoutDetailScreen } from '@/screens/log/WorkoutDetailScreen';
import { WorkoutEditorScreen } from '@/screens/log/WorkoutEditorScreen';
import { WorkoutSummaryScreen } from '@/screens/log/WorkoutSummaryScreen';
import { MuscleScreen } from '@/screens/map/MuscleScreen';
import { InjuryEditorScreen } from '@/screens/me/injuries/InjuryEditorScreen';
import { LicencesScreen } from '@/screens/me/privacy/LicencesScreen';
import { PrivacyScreen } from '@/screens/me/privacy/PrivacyScreen';
import { HealthSamplesScreen } from '@/screens/me/samples/HealthSamplesScreen';
import { SampleEditorScreen } from '@/screens/me/samples/SampleEditorScreen';
import { VolumeTargetsScreen } from '@/screens/me/targets/VolumeTargetsScreen';
import { HiitCircuitEditorScreen } from '@/screens/train/hiit/HiitCircuitEditorScreen';
import { HiitCircuitsScreen } from '@/screens/train/hiit/HiitCircuitsScreen';
import { ProgramDetailScreen } from '@/screens/train/programs/ProgramDetailScreen';
import { ProgramsScreen } from '@/screens/train/programs/ProgramsScreen';
import { ExerciseDetailScreen } from '@/screens/library/ExerciseDetailScreen';
import { ExerciseHistoryScreen } from '@/screens/library/ExerciseHistoryScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { SessionBuilderScreen } from '@/screens/train/builder/SessionBuilderScreen';
import { RoutineEditorScreen } from '@/screens/train/routines/RoutineEditorScreen';
import { GeneratedSessionScreen } from '@/screens/train/session/GeneratedSessionScreen';
import { VolumeGapSessionScreen } from '@/screens/train/session/VolumeGapSessionScreen';
import { RunnerScreen } from '@/screens/runner/RunnerScreen';
import { WorkoutConflictScreen } from '@/screens/runner/WorkoutConflictScreen';
import { ImportScreen } from '@/screens/me/data/import/ImportScreen';
import { RestoreScreen } from '@/screens/me/data/RestoreScreen';
import { CalculationsScreen } from '@/screens/progress/CalculationsScreen';
import { ExerciseProgressScreen } from '@/screens/progress/ExerciseProgressScreen';
import { HealthTrendsScreen } from '@/screens/progress/HealthTrendsScreen';
import { RecordsScreen } from '@/screens/progress/RecordsScreen';
import { WeeklyVolumeScreen } from '@/screens/progress/WeeklyVolumeScreen';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

/** iOS presents a page that opens from a modal as a sheet, whose insets are not the window's. */
function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'ios' ? <SafeAreaProvider>{children}</SafeAreaProvider> : children;
}

/** With the inline requires of metro.config.js, `getComponent` evaluates a screen when it opens. */
export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pageAnimation = isMotionReduced ? 'fade' : 'slide_from_right';
  const sheetAnimation = isMotionReduced ? 'fade' : 'slide_from_bottom';
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        animation: pageAnimation,
        // From iOS 26, a swipe anywhere goes back, which takes drags from the charts and the ruler.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />

      {/* Map */}
      <Stack.Screen
        name="Muscle"
        getComponent={() => MuscleScreen}
        options={{ presentation: 'transparentModal', animation: 'fade' }}
      />

      {/* Library */}
      <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
      <Stack.Screen name="ExerciseDetail" getComponent={() => ExerciseDetailScreen} />
      <Stack.Screen name="ExerciseHistory" getComponent={() => ExerciseHistoryScreen} />

      {/* Session builder and routines */}
      <Stack.Screen name="SessionBuilder" getComponent={() => SessionBuilderScreen} />
      <Stack.Screen name="GeneratedSession" getComponent={() => GeneratedSessionScreen} />
      <Stack.Screen name="VolumeGapSession" getComponent={() => VolumeGapSessionScreen} />
      <Stack.Screen name="RoutineEditor" getComponent={() => RoutineEditorScreen} />

      {/* Programs and HIIT */}
      <Stack.Screen name="Programs" getComponent={() => ProgramsScreen} />
      <Stack.Screen name="ProgramDetail" getComponent={() => ProgramDetailScreen} />
      <Stack.Screen name="HiitCircuits" getComponent={() => HiitCircuitsScreen} />
      <Stack.Screen name="HiitCircuitEditor" getComponent={() => HiitCircuitEditorScreen} />
      <Stack.Screen
        name="HiitClock"
        getComponent={() => HiitClockScreen}
        options={{ animation: sheetAnimation, gestureEnabled: false }}
      />

      {/* Runner */}
      <Stack.Screen
        name="Runner"
        getComponent={() => RunnerScreen}
        options={{ animation: sheetAnimation }}
      />
      <Stack.Screen
        name="WorkoutConflict"
        getComponent={() => WorkoutConflictScreen}
        options={{ presentation: 'modal', animation: sheetAnimation }}
      />

      {/* Log */}
      <Stack.Screen
        name="WorkoutSummary"
        getComponent={() => WorkoutSummaryScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="WorkoutDetail" getComponent={() => WorkoutDetailScreen} />
      <Stack.Screen name="WorkoutEditor" getComponent={() => WorkoutEditorScreen} />

      {/* Progress */}
      <Stack.Screen name="Calculations" getComponent={() => CalculationsScreen} />
      <Stack.Screen name="ExerciseProgress" getComponent={() => ExerciseProgressScreen} />
      <Stack.Screen name="HealthTrends" getComponent={() => HealthTrendsScreen} />
      <Stack.Screen name="Records" getComponent={() => RecordsScreen} />
      <Stack.Screen name="WeeklyVolume" getComponent={() => WeeklyVolumeScreen} />

      {/* Me */}
      <Stack.Screen name="HealthSamples" getComponent={() => HealthSamplesScreen} />
      <Stack.Screen name="VolumeTargets" getComponent={() => VolumeTargetsScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
      <Stack.Group screenOptions={{ presentation: 'modal', animation: sheetAnimation }}>
        <Stack.Screen name="SampleEditor" getComponent={() => SampleEditorScreen} />
        <Stack.Screen name="InjuryEditor" getComponent={() => InjuryEditorScreen} />
      </Stack.Group>

      {/* Import and restore */}
      <Stack.Screen name="ImportWorkouts" getComponent={() => ImportScreen} />
      <Stack.Screen name="RestoreBackup" getComponent={() => RestoreScreen} />
    </Stack.Navigator>
  );
}
