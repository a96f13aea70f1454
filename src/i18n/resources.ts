import { csvImport, data, fileProblem, rowProblem } from './en/data';
import { common, failure, tabs, validation } from './en/common';
import { healthImport, injuries, me, samples, volumeTargets } from './en/me';
import { hiit } from './en/hiit';
import { customExercise, exerciseDetail, exerciseHistory, library } from './en/library';
import { log, periods, records } from './en/log';
import { privacy } from './en/privacy';
import { bodyViewer, map, muscleSheet } from './en/map';
import { charts, progress } from './en/progress';
import { programs } from './en/programs';
import { runner } from './en/runner';
import { workoutEditor } from './en/workoutEditor';
import { terms } from './en/terms';
import { train } from './en/train';

export const englishStrings = {
  bodyViewer,
  charts,
  common,
  csvImport,
  data,
  failure,
  fileProblem,
  rowProblem,
  healthImport,
  hiit,
  injuries,
  me,
  customExercise,
  exerciseDetail,
  exerciseHistory,
  library,
  log,
  map,
  muscleSheet,
  periods,
  programs,
  progress,
  records,
  privacy,
  samples,
  tabs,
  terms,
  train,
  validation,
  volumeTargets,
  runner,
  workoutEditor,
};
