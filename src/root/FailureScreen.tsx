import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewerFormatError, StorageWriteError } from '@/data/errors';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/layout/Screen';

type FailureScreenProps = { error: unknown; onRetry: () => void };

export function FailureScreen({ error, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      {error instanceof NewerFormatError ? (
        <EmptyState
          icon={CircleArrowUp}
          title={t('failure.newerFormatTitle')}
          message={t('failure.newerFormatMessage')}
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          title={t('failure.unexpectedTitle')}
          message={t(
            error instanceof StorageWriteError ? 'common.saveFailed' : 'failure.unexpectedMessage',
          )}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </Screen>
  );
}
