import type { FakeServices } from '@dev/fakes/fakeServices';
import { openApplication } from '@/application/openApplication';
import { addCustomExercises } from './customExercises';
import {
  startEmptyWorkout,
  startLongWorkout,
  startRecordWorkout,
  startUpperWorkout,
  startIdleWorkout,
} from './activeWorkouts';
import { addDemoHistory } from './demoHistory';
import { addHealthSamples, addShortSleep } from './healthSamples';
import { addKneeInjury } from './kneeInjury';
import { addRoutines } from './routines';
import { dismissMapHint } from './mapHint';
import { PROGRAM_SCENARIOS } from './programRuns';
import type { Scenario } from './scenario';
import { addDamagedRecord, emptyStore, markAsNewerFormat } from './storageFaults';
import { addUnusualWorkouts } from './unusualWorkouts';
import { clearWeeklyMinimums } from './volumeTargets';

const SCENARIOS: Record<string, Scenario> = {
  ...PROGRAM_SCENARIOS,
  'custom-exercises': addCustomExercises,
  'active-workout': startUpperWorkout,
  'empty-workout': startEmptyWorkout,
  'idle-workout': startIdleWorkout,
  'long-workout': startLongWorkout,
  'record-workout': startRecordWorkout,
  'emptied-store': emptyStore,
  'damaged-record': addDamagedRecord,
  demo: (application, services) => {
    addDemoHistory(application, services);
    addHealthSamples(application, services);
  },
  'health-samples': addHealthSamples,
  'knee-injury': addKneeInjury,
  'no-map-hint': dismissMapHint,
  'newer-format': markAsNewerFormat,
  'no-weekly-minimums': clearWeeklyMinimums,
  routines: addRoutines,
  'short-sleep': addShortSleep,
  'unusual-workouts': addUnusualWorkouts,
};

export function applyScenarios(names: readonly string[], services: FakeServices): void {
  const application = openApplication(services);
  for (const name of names) {
    const scenario = SCENARIOS[name];
    if (!scenario) {
      const knownNames = Object.keys(SCENARIOS).join(', ');
      throw new RangeError(`scenario must be one of ${knownNames}, received "${name}"`);
    }
    scenario(application, services);
  }
}
