import Link from 'lucide-react-native/icons/link';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CautionBadge } from '@/components/exercise/CautionBadge';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import type { ExerciseOutline } from './useExerciseOutline';

const THUMBNAIL_SIZE = 48;

type ExerciseHeadingProps = { outline: ExerciseOutline; caption: string; children?: ReactNode };

export function ExerciseHeading({
  outline,
  caption,
  children,
}: ExerciseHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { exercise, isInSuperset } = outline;
  return (
    <Row gap="md">
      <ExerciseThumbnail exercise={exercise} size={THUMBNAIL_SIZE} />
      <Stack gap="xxs" flex={1}>
        <Row wrap gap="xs">
          <Text variant="headline">{exercise.name}</Text>
          {isInSuperset && (
            <Badge variant="accentSubtle" icon={Link} label={t('workoutEditor.superset')} />
          )}
          <CautionBadge exercise={exercise} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
