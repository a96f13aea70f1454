import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyPair } from '@/components/body/BodyPair';
import { useArchiving } from '@/components/exercise/custom/useArchiving';
import { listExerciseMuscles, type Exercise } from '@/domain/exercise';
import { useIsAboveDraft } from '@/screens/library/useIsAboveDraft';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import type { CustomOverlay } from './CustomExerciseOverlays';

type CustomExerciseNoticesProps = { exercise: Exercise; onOpen: (overlay: CustomOverlay) => void };

const BODY_HEIGHT = 140;

/** Says that a custom exercise is archived, or that it has no muscles, as after an import. */
export function CustomExerciseNotices({
  exercise,
  onOpen,
}: CustomExerciseNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { restoreExercise } = useArchiving();
  const isAboveDraft = useIsAboveDraft();
  const mergeAction = { label: t('customExercise.mergeInto'), onPress: () => onOpen('merge') };
  return (
    <>
      {exercise.isArchived && (
        <Banner
          variant="info"
          title={t('customExercise.archivedTitle')}
          message={t('customExercise.archivedMessage')}
          action={{ label: t('customExercise.restore'), onPress: () => restoreExercise(exercise) }}
        />
      )}
      {listExerciseMuscles(exercise).length === 0 && (
        <Card>
          <EmptyState
            illustration={<BodyPair height={BODY_HEIGHT} muscleColors={{}} />}
            title={t('customExercise.incompleteTitle')}
            message={t('customExercise.incompleteMessage')}
            action={{
              label: t('customExercise.addMuscles'),
              variant: 'inverse',
              size: 'medium',
              onPress: () => onOpen('form'),
            }}
            secondaryAction={isAboveDraft ? undefined : mergeAction}
          />
        </Card>
      )}
    </>
  );
}
