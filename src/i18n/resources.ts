import { common, failure, tabs, validation } from './en/common';
import { terms } from './en/terms';
import { train } from './en/train';

export const englishStrings = {
  common,
  failure,
  tabs,
  terms,
  train,
  validation,
};
