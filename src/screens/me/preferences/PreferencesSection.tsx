import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/ui/ListGroup';
import { SectionHeader } from '@/ui/SectionHeader';
import { UnitsRow } from './UnitsRow';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader variant="label" title={t('me.preferences')} />
      <ListGroup separatorInset="icon">
        <UnitsRow />
      </ListGroup>
    </>
  );
}
