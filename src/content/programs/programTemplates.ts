import type { ProgramTemplate } from '@/domain/program';
import { BODYWEIGHT_ONLY } from './bodyweightOnly';
import { BRO_SPLIT } from './broSplit';
import { DUMBBELLS_AT_HOME } from './dumbbellsAtHome';
import { FIVE_BY_FIVE } from './fiveByFive';
import { FULL_BODY } from './fullBody';
import { GLUTE_FOCUS } from './gluteFocus';
import { PUSH_PULL_LEGS } from './pushPullLegs';
import { UPPER_LOWER } from './upperLower';

export const PROGRAM_TEMPLATES: readonly ProgramTemplate[] = [
  FULL_BODY,
  UPPER_LOWER,
  PUSH_PULL_LEGS,
  BRO_SPLIT,
  FIVE_BY_FIVE,
  DUMBBELLS_AT_HOME,
  BODYWEIGHT_ONLY,
  GLUTE_FOCUS,
];

export function getProgramTemplate(templateId: string): ProgramTemplate {
  const template = PROGRAM_TEMPLATES.find(({ id }) => id === templateId);
  if (!template) {
    throw new RangeError(`templateId must name a bundled program, received "${templateId}"`);
  }
  return template;
}
