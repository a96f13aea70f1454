import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/layout/Screen';

export function MissingWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon={CalendarX}
        title={t('log.detail.missingTitle')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
