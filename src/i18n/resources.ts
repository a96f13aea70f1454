import { common, failure, tabs, validation } from './en/common';
import { injuries, me } from './en/me';
import { library } from './en/library';
import { log, periods, records } from './en/log';
import { programs } from './en/programs';
import { terms } from './en/terms';
import { train } from './en/train';

export const englishStrings = {
  common,
  failure,
  injuries,
  me,
  library,
  log,
  periods,
  programs,
  records,
  tabs,
  terms,
  train,
  validation,
};
