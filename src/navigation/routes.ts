import type { NavigationContainerRef, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LocalDate } from '@/domain/calendar';
import type { Focus } from '@/domain/focus';
import type { HealthMetric, HealthSample } from '@/domain/healthSample';
import type { Injury } from '@/domain/injury';
import type { HiitCircuit } from '@/domain/hiitCircuit';
import type { MuscleId } from '@/domain/muscle';
import type { BuilderInputs } from '@/domain/session-builder/builderInputs';
import type { RoutineDraft, WorkoutPlan } from '@/domain/workoutPlan';

export type TabRoutes = {
  Map: undefined;
  Train: undefined;
  /** The Log starts at the week of `date`, or with `isDayFiltered` lists that date alone. */
  Log: { date?: LocalDate; isDayFiltered?: boolean } | undefined;
  Progress: undefined;
  Me: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Map
  Muscle: { muscleId: MuscleId };

  // Library
  Library: { muscleId?: MuscleId } | undefined;
  ExerciseDetail: { exerciseId: string };
  ExerciseHistory: { exerciseId: string };

  // Session builder and routines
  SessionBuilder: { focus?: Focus } | undefined;
  GeneratedSession: { inputs: BuilderInputs };
  VolumeGapSession: undefined;
  RoutineEditor: { routineId: string } | { draft: RoutineDraft };

  // Programs and HIIT
  Programs: undefined;
  ProgramDetail: { templateId: string };
  HiitCircuits: undefined;
  HiitCircuitEditor: { circuitId: string } | undefined;
  HiitClock: { circuit: HiitCircuit };

  // Runner
  Runner: undefined;
  WorkoutConflict: { plan: WorkoutPlan };

  // Log
  WorkoutSummary: { workoutId: string };
  WorkoutDetail: { workoutId: string };
  /** Edits a finished workout, or logs a past one on `date`. */
  WorkoutEditor: { workoutId: string } | { date: LocalDate };

  // Progress
  Records: undefined;
  ExerciseProgress: { exerciseId: string };
  WeeklyVolume: undefined;
  HealthTrends: undefined;
  Calculations: undefined;

  // Me
  HealthSamples: { metric: HealthMetric };
  SampleEditor: { metric: HealthMetric; sample?: HealthSample };
  VolumeTargets: undefined;
  Privacy: undefined;
  Licences: undefined;
  InjuryEditor: { injury: Injury } | undefined;

  // Import and restore
  ImportWorkouts: undefined;
  RestoreBackup: undefined;
};

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;
export type NavigationRef = NavigationContainerRef<StackRoutes>;
export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
