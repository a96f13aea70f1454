import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

type NoteCardProps = { note: string };

/** Renders nothing when `note` is empty. */
export function NoteCard({ note }: NoteCardProps): ReactElement | null {
  const { t } = useTranslation();
  return note ? (
    <Card gap="xs">
      <Text variant="label" color="textSecondary" uppercase>
        {t('log.summary.note')}
      </Text>
      <Text>{note}</Text>
    </Card>
  ) : null;
}
