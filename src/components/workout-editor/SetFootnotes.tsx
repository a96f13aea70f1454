import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import { listSets, type SetEntry } from '@/domain/workout';
import { joinDetails } from '@/i18n/formatTraining';
import { FieldError } from '@/ui/inputs/FieldError';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { RecordNotice } from './RecordNotice';
import { useSetRecordMessage } from './useSetRecordMessage';

type SetFootnotesProps = { set: SetEntry; exercise: Exercise; error: string | undefined };

/** The lines under a set row: its error, its record, and its effort and note. */
export function SetFootnotes({ set, exercise, error }: SetFootnotesProps): ReactElement | null {
  const { t } = useTranslation();
  const recordMessage = useSetRecordMessage(exercise, content =>
    listSets(content).filter(({ id }) => id === set.id),
  );
  const details = joinDetails([
    set.rpe !== null && t('workoutEditor.effortValue', { rpe: set.rpe }),
    set.note,
  ]);
  if (!error && !recordMessage && !details) {
    return null;
  }
  return (
    <Stack gap="xxs" align="flex-end" style={styles.footnotes}>
      {error ? <FieldError message={error} /> : null}
      {recordMessage ? <RecordNotice message={recordMessage} /> : null}
      {details ? (
        <Text variant="caption" color="textSecondary" align="right">
          {details}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footnotes: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.xxs },
});
