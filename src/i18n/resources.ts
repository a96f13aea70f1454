import { common, failure, tabs, validation } from './en/common';
import { terms } from './en/terms';

export const englishStrings = {
  common,
  failure,
  tabs,
  terms,
  validation,
};
