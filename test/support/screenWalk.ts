import { act, screen } from '@testing-library/react-native';
import { applyScenarios } from '@dev/scenarios/applyScenarios';
import { CIRCUIT_TEMPLATES } from '@/content/circuits';
import { DEFAULT_BUILDER_INPUTS } from '@/domain/session-builder/builderInputs';
import type { StackRoutes } from '@/navigation/routes';
import { TabBar } from '@/navigation/TabBar';
import { advanceTime, openTab, pressButton, readStores, renderApp } from './renderApp';

const TAB_NAMES = ['Map', 'Train', 'Log', 'Progress', 'Me'];
const exerciseId = 'barbell-bench-press';

function listRouteParams(workoutId: string): Omit<StackRoutes, 'Tabs'> {
  return {
    Muscle: { muscleId: 'chest' },
    Library: undefined,
    ExerciseDetail: { exerciseId },
    ExerciseHistory: { exerciseId },
    SessionBuilder: undefined,
    GeneratedSession: { inputs: DEFAULT_BUILDER_INPUTS },
    VolumeGapSession: undefined,
    RoutineEditor: { draft: { name: 'Push', exercises: [] } },
    Programs: undefined,
    ProgramDetail: { templateId: 'full-body' },
    HiitCircuits: undefined,
    HiitCircuitEditor: { circuitId: CIRCUIT_TEMPLATES[0].id },
    Runner: undefined,
    WorkoutConflict: { plan: { name: 'Push', source: 'free', exercises: [] } },
    WorkoutSummary: { workoutId },
    WorkoutDetail: { workoutId },
    WorkoutEditor: { workoutId },
    Records: undefined,
    ExerciseProgress: { exerciseId },
    WeeklyVolume: undefined,
    HealthTrends: undefined,
    Calculations: undefined,
    HealthSamples: { metric: 'bodyweight' },
    SampleEditor: { metric: 'bodyweight' },
    VolumeTargets: undefined,
    Privacy: undefined,
    InjuryEditor: undefined,
    ImportWorkouts: undefined,
    RestoreBackup: undefined,
    // Last, because the clock asks before it closes.
    HiitClock: { circuit: CIRCUIT_TEMPLATES[0] },
  };
}

/** Opens every tab and route of an app with history, and calls `visit` on each. */
export async function walkScreens(visit: (screenName: string) => void) {
  const services = await renderApp((_application, fakes) =>
    applyScenarios(['demo', 'routines', 'knee-injury', 'active-workout'], fakes),
  );
  const [{ workoutId }] = readStores(services).history.getValue().listLatestReferences(1);
  await pressButton('Resume');
  await pressButton('Minimise workout');
  for (const tabName of TAB_NAMES) {
    await openTab(tabName);
    visit(tabName);
  }
  const navigation = screen.UNSAFE_getByType(TabBar).props.navigation.getParent();
  for (const [routeName, params] of Object.entries(listRouteParams(workoutId))) {
    act(() => navigation.popTo('Tabs'));
    act(() => navigation.navigate(routeName, params));
    await advanceTime(0);
    visit(routeName);
  }
}
