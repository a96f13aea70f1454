import type { Exercise, ExerciseDefinition } from '@/domain/exercise';

import { BACK_EXTENSIONS } from './exercises/backExtensions';
import { CALVES_AND_SHINS } from './exercises/calvesAndShins';
import { CHEST_FLYS } from './exercises/chestFlys';
import { CHEST_PRESSES } from './exercises/chestPresses';
import { CONDITIONING } from './exercises/conditioning';
import { CORE_STABILITY } from './exercises/coreStability';
import { CRUNCHES_AND_LEG_RAISES } from './exercises/crunchesAndLegRaises';
import { CURLS } from './exercises/curls';
import { FOREARMS_AND_CARRIES } from './exercises/forearmsAndCarries';
import { HINGES } from './exercises/hinges';
import { HIP_ABDUCTION_AND_ADDUCTION } from './exercises/hipAbductionAndAdduction';
import { HIP_EXTENSIONS } from './exercises/hipExtensions';
import { LEG_EXTENSIONS_AND_CURLS } from './exercises/legExtensionsAndCurls';
import { LUNGES } from './exercises/lunges';
import { POWER_LIFTS } from './exercises/powerLifts';
import { PUSH_UPS_AND_DIPS } from './exercises/pushUpsAndDips';
import { REAR_DELTS_AND_ROTATORS } from './exercises/rearDeltsAndRotators';
import { ROWS } from './exercises/rows';
import { SHOULDER_PRESSES } from './exercises/shoulderPresses';
import { SHOULDER_RAISES } from './exercises/shoulderRaises';
import { SHRUGS_AND_NECK } from './exercises/shrugsAndNeck';
import { SQUATS } from './exercises/squats';
import { TRICEPS_EXTENSIONS } from './exercises/tricepsExtensions';
import { TRUNK_ROTATIONS } from './exercises/trunkRotations';
import { VERTICAL_PULLS } from './exercises/verticalPulls';

const DEFINITIONS: readonly ExerciseDefinition[] = [
  ...CHEST_PRESSES,
  ...PUSH_UPS_AND_DIPS,
  ...CHEST_FLYS,
  ...SHOULDER_PRESSES,
  ...SHOULDER_RAISES,
  ...REAR_DELTS_AND_ROTATORS,
  ...ROWS,
  ...VERTICAL_PULLS,
  ...SHRUGS_AND_NECK,
  ...CURLS,
  ...TRICEPS_EXTENSIONS,
  ...FOREARMS_AND_CARRIES,
  ...SQUATS,
  ...LEG_EXTENSIONS_AND_CURLS,
  ...LUNGES,
  ...HINGES,
  ...BACK_EXTENSIONS,
  ...HIP_EXTENSIONS,
  ...HIP_ABDUCTION_AND_ADDUCTION,
  ...CALVES_AND_SHINS,
  ...CRUNCHES_AND_LEG_RAISES,
  ...CORE_STABILITY,
  ...TRUNK_ROTATIONS,
  ...CONDITIONING,
  ...POWER_LIFTS,
];

function createBundledExercise(definition: ExerciseDefinition): Exercise {
  const directory = `assets/exercises/${definition.id}`;
  return {
    ...definition,
    photos: [`${directory}/start.webp`, `${directory}/end.webp`],
    isCustom: false,
    isArchived: false,
  };
}

export const BUNDLED_EXERCISES: readonly Exercise[] = DEFINITIONS.map(createBundledExercise);

const exercisesById = new Map(BUNDLED_EXERCISES.map(exercise => [exercise.id, exercise]));

export function findBundledExercise(id: string): Exercise | undefined {
  return exercisesById.get(id);
}
