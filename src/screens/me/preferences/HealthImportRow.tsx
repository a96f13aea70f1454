import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  applyHealthAccess,
  disableHealthImport,
  requestHealthAccess,
} from '@/application/health/healthAccess';
import { useSave } from '@/components/useSave';
import { toLocalDate } from '@/domain/calendar';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, formatTimeOfDay } from '@/i18n/formatDates';
import { SwitchRow } from '@/ui/SwitchRow';
import { HealthImportNotice } from './HealthImportNotice';

export function HealthImportRow(): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  const today = useToday();
  const { healthImport, lastHealthSync } = useStoreValue('settings');
  const { problem } = useStoreValue('healthImportStatus');
  const [isRequesting, setIsRequesting] = useState(false);

  async function enableImport() {
    setIsRequesting(true);
    const access = await requestHealthAccess(application);
    save(() => applyHealthAccess(application, access));
    setIsRequesting(false);
  }

  function handleChange(isEnabled: boolean) {
    if (isEnabled) void enableImport();
    else save(() => disableHealthImport(application));
  }

  function formatStatus(): string | undefined {
    if (isRequesting) return t('healthImport.connecting');
    if (!healthImport) return undefined;
    if (lastHealthSync === null) return problem ? undefined : t('healthImport.importing');
    return t('healthImport.lastSync', {
      date: formatRelativeDate(toLocalDate(lastHealthSync), today),
      time: formatTimeOfDay(lastHealthSync),
    });
  }

  return (
    <>
      <SwitchRow
        icon={HeartPulse}
        title={t('healthImport.title')}
        subtitle={formatStatus()}
        value={healthImport || isRequesting}
        disabled={isRequesting}
        onChange={handleChange}
      />
      {!isRequesting && <HealthImportNotice />}
    </>
  );
}
