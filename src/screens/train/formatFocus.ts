import { MUSCLES } from '@/content/muscles';
import { isBroadFocus, type Focus } from '@/domain/focus';
import { i18n } from '@/i18n/i18n';

export function formatFocus(focus: Focus): string {
  return isBroadFocus(focus) ? i18n.t(`terms.focus.${focus}`) : MUSCLES[focus].name;
}
