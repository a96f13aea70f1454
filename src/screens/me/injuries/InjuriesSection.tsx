import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareKeys } from '@/domain/collections';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { InjuryRow } from './InjuryRow';

export function InjuriesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [areResolvedShown, setAreResolvedShown] = useState(false);
  const injuries = [...useStoreValue('injuries')].sort((first, second) =>
    compareKeys(second.startDate, first.startDate),
  );
  const activeInjuries = injuries.filter(injury => injury.status === 'active');
  const resolvedInjuries = injuries.filter(injury => injury.status === 'resolved');
  return (
    <>
      <SectionHeader
        variant="label"
        title={t('injuries.title')}
        action={{ label: t('injuries.add'), onPress: () => navigation.navigate('InjuryEditor') }}
      />
      <ListGroup separatorInset="icon">
        {activeInjuries.length === 0 && (
          <ListRow
            icon={ShieldCheck}
            title={t('injuries.emptyTitle')}
            subtitle={t('injuries.emptyMessage')}
          />
        )}
        {[...activeInjuries, ...(areResolvedShown ? resolvedInjuries : [])].map(injury => (
          <InjuryRow key={injury.id} injury={injury} />
        ))}
        {resolvedInjuries.length > 0 && (
          <Button
            variant="text"
            size="small"
            label={
              areResolvedShown
                ? t('injuries.hideResolved')
                : t('injuries.showResolved', { count: resolvedInjuries.length })
            }
            onPress={() => setAreResolvedShown(!areResolvedShown)}
          />
        )}
      </ListGroup>
    </>
  );
}
