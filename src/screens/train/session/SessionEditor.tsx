import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { PlanList } from '@/components/plan/PlanList';
import { useScreenUndoToast } from '@/components/useUndoToast';
import { fromPlanItems, toPlanItems, type PlanItem } from '@/domain/planEditing';
import { generateAlternativeSession } from '@/domain/session-builder/generateSession';
import type { Session, SessionRequest } from '@/domain/session-builder/session';
import { fillsTime } from '@/domain/session-builder/setAllocation';
import { estimateMinutes } from '@/domain/workoutPlan';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import { Banner } from '@/ui/Banner';
import { IconButton } from '@/ui/IconButton';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { useToast } from '@/ui/overlays/useToast';
import { SessionTimeCard } from './SessionTimeCard';

/** Separates the seeds of successive generations, each of which retries with consecutive seeds. */
const SEED_STRIDE = 1009;

type SessionEditorProps = {
  title: string;
  focusName: string;
  workoutName: string;
  request: SessionRequest;
  initialSession: Session;
};

type SessionDraft = Pick<Session, 'limitingFactor'> & { items: readonly PlanItem[] };

export function SessionEditor({
  title,
  focusName,
  workoutName,
  request,
  initialSession,
}: SessionEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { createId } = useApplication().services;
  const { getExercise } = useStoreValue('catalog');
  const { launchWorkout } = useWorkoutLauncher();
  const { showToast } = useToast();
  const showUndoToast = useScreenUndoToast();
  const generationCountRef = useRef(0);
  const toDraft = ({ exercises, limitingFactor }: Session): SessionDraft => ({
    items: toPlanItems(exercises, createId),
    limitingFactor,
  });
  const [draft, setDraft] = useState(() => toDraft(initialSession));
  const exercises = fromPlanItems(draft.items);
  const isEmpty = exercises.length === 0;
  const isShort = !fillsTime(estimateMinutes(exercises, getExercise), request.minutes);

  function generateAgain() {
    generationCountRef.current += 1;
    const seed = request.seed + generationCountRef.current * SEED_STRIDE;
    const session = generateAlternativeSession({ ...request, seed }, exercises);
    if (!session) {
      showToast({ message: t('train.session.noAlternative') });
      return;
    }
    setDraft(toDraft(session));
    showUndoToast(t('train.session.regenerated'), () => setDraft(draft));
  }

  return (
    <DetailScreen
      title={title}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('train.session.generateAgain')}
          onPress={generateAgain}
        />
      }
      scroll={false}
      footer={
        <ButtonRow
          buttons={[
            {
              label: t('train.session.saveRoutine'),
              variant: 'secondary',
              disabled: isEmpty,
              onPress: () =>
                navigation.navigate('RoutineEditor', { draft: { name: workoutName, exercises } }),
            },
            {
              label: t('train.session.start'),
              icon: Play,
              iconFilled: true,
              disabled: isEmpty,
              onPress: () => launchWorkout({ name: workoutName, source: 'builder', exercises }),
            },
          ]}
        />
      }
    >
      <PlanList
        items={draft.items}
        equipment={request.equipment}
        onChange={update => setDraft(current => ({ ...current, items: update(current.items) }))}
        header={
          <>
            <SessionTimeCard
              exercises={exercises}
              availableMinutes={request.minutes}
              focusName={focusName}
            />
            {isShort && draft.limitingFactor && (
              <Banner
                variant="info"
                title={t('train.session.shorterTitle', { minutes: request.minutes })}
                message={t(`train.session.shorter.${draft.limitingFactor}`)}
              />
            )}
          </>
        }
      />
    </DetailScreen>
  );
}
