import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/Banner';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { Stack } from '@/ui/layout/Stack';
import { Stat } from '@/ui/Stat';

type SaveFailureProps = { roundCount: number; onRetry: () => void; onDiscard: () => void };

export function SaveFailure({ roundCount, onRetry, onDiscard }: SaveFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Stack gap="xl" flex={1} justify="center">
        <Banner
          variant="error"
          title={t('hiit.clock.notSaved')}
          message={t('hiit.clock.notSavedMessage')}
        />
        <Stat
          value={t('hiit.roundCount', { count: roundCount })}
          caption={t('hiit.clock.completed')}
          size="large"
          align="center"
          onInverse
        />
      </Stack>
      <ButtonRow
        buttons={[
          { label: t('hiit.clock.discard'), variant: 'onInverse', onPress: onDiscard },
          { label: t('common.retry'), onPress: onRetry },
        ]}
      />
    </>
  );
}
