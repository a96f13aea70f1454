import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyThumbnail } from '@/components/body/BodyThumbnail';
import { CautionBadge } from '@/components/exercise/CautionBadge';
import { listCautionedExercises } from '@/domain/cautions';
import { listPrimaryMuscleIds } from '@/domain/exercise';
import type { Routine } from '@/domain/workoutPlan';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { formatPlanSummary } from '@/screens/train/formatPlanSummary';
import { useRoutineActions } from '@/screens/train/routines/useRoutineActions';
import { IconButton } from '@/ui/IconButton';
import { Stack } from '@/ui/layout/Stack';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

type RoutineRowProps = { routine: Routine };

function RoutineRow({ routine }: RoutineRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const injuries = useStoreValue('injuries');
  const { getExercise } = useStoreValue('catalog');
  const { startRoutine } = useRoutineActions();
  const exercises = routine.exercises.map(planned => getExercise(planned.exerciseId));
  const [cautionedExercise] = listCautionedExercises(exercises, injuries);
  return (
    <ListRow
      title={routine.name}
      subtitle={formatPlanSummary(routine.exercises, getExercise)}
      leading={
        <BodyThumbnail primaryMuscles={[...new Set(exercises.flatMap(listPrimaryMuscleIds))]} />
      }
      badge={cautionedExercise && <CautionBadge exercise={cautionedExercise} />}
      onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
      action={
        <IconButton
          icon={Play}
          iconFilled
          label={t('train.routine.start', { name: routine.name })}
          variant="subtle"
          onPress={() => startRoutine(routine)}
        />
      }
    />
  );
}

export function RoutinesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const routines = useStoreValue('routines');
  const createRoutine = () =>
    navigation.navigate('RoutineEditor', { draft: { name: '', exercises: [] } });
  return (
    <Stack gap="sm">
      <SectionHeader
        title={t('train.routine.section')}
        action={{ label: t('train.routine.create'), onPress: createRoutine }}
      />
      <ListGroup separatorInset="thumbnail">
        {routines.map(routine => (
          <RoutineRow key={routine.id} routine={routine} />
        ))}
        {routines.length === 0 && (
          <ListRow
            icon={ListPlus}
            title={t('train.routine.emptyTitle')}
            subtitle={t('train.routine.emptyMessage')}
            onPress={createRoutine}
          />
        )}
      </ListGroup>
    </Stack>
  );
}
