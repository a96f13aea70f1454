import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Injury } from '@/domain/injury';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/formatDates';
import { formatInjury } from '@/i18n/formatTraining';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { useInjuryActions } from './useInjuryActions';

type InjuryRowProps = { injury: Injury };

export function InjuryRow({ injury }: InjuryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { saveInjury, resolveInjury } = useInjuryActions();
  const date = formatDate(injury.startDate, useToday(), 'short');
  const name = formatInjury(injury);
  const isActive = injury.status === 'active';
  const status = t(isActive ? 'injuries.activeSince' : 'injuries.resolvedDetail', { date });
  return (
    <ListRow
      icon={isActive ? TriangleAlert : Check}
      title={name}
      subtitle={status}
      aria-label={`${name}, ${status}`}
      onPress={() => navigation.navigate('InjuryEditor', { injury })}
      action={
        <Button
          variant="subtle"
          size="small"
          label={t(isActive ? 'injuries.resolve' : 'injuries.reopen')}
          aria-label={t(isActive ? 'injuries.resolveLabel' : 'injuries.reopenLabel', { name })}
          onPress={() =>
            isActive ? resolveInjury(injury) : saveInjury({ ...injury, status: 'active' })
          }
        />
      }
    />
  );
}
