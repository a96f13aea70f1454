import BedDouble from 'lucide-react-native/icons/bed-double';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { MUSCLES } from '@/content/muscles';
import type { MuscleId } from '@/domain/muscle';
import { HIGH_READINESS_THRESHOLD } from '@/domain/readiness';
import { generateSession } from '@/domain/session-builder/generateSession';
import { isRecovered, listMusclesUnderTarget } from '@/domain/session-builder/goals';
import { createVolumeGapRequest } from '@/domain/session-builder/requests';
import type { BuilderContext } from '@/domain/session-builder/session';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { useBuilderContext } from '@/screens/train/useBuilderContext';
import { EmptyState } from '@/ui/EmptyState';
import { SessionEditor } from './SessionEditor';

type NoSessionStateProps = { context: BuilderContext };

function formatMuscleNames(muscleIds: readonly MuscleId[]): string {
  return muscleIds.map(muscleId => MUSCLES[muscleId].name.toLowerCase()).join(', ');
}

function NoSessionState({ context }: NoSessionStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const muscleIds = listMusclesUnderTarget(context);
  const recoveredMuscleIds = muscleIds.filter(muscleId => isRecovered(muscleId, context));
  const builderAction = {
    label: t('train.closeWeek.openBuilder'),
    onPress: () => navigation.replace('SessionBuilder'),
  };

  if (muscleIds.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('train.closeWeek.completeTitle')}
        message={t('train.closeWeek.completeMessage')}
        action={builderAction}
      />
    );
  }
  if (recoveredMuscleIds.length === 0) {
    return (
      <EmptyState
        icon={BedDouble}
        title={t('train.closeWeek.recoveringTitle')}
        message={t('train.closeWeek.recoveringMessage', {
          muscles: formatMuscleNames(muscleIds),
          readiness: HIGH_READINESS_THRESHOLD,
        })}
        action={builderAction}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('train.closeWeek.noMatchTitle')}
      message={t('train.closeWeek.noMatchMessage', {
        muscles: formatMuscleNames(recoveredMuscleIds),
      })}
      action={builderAction}
    />
  );
}

/** "Close my week", with the time and equipment of the last generated session. */
export function VolumeGapSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useBuilderContext();
  const request = createVolumeGapRequest(useStoreValue('builderInputs'), context, useToday());
  const [session] = useState(() => generateSession(request));
  const title = t('train.closeWeek.title');

  return session.exercises.length > 0 ? (
    <SessionEditor
      title={title}
      focusName={t('train.closeWeek.focus')}
      workoutName={title}
      request={request}
      initialSession={session}
    />
  ) : (
    <DetailScreen title={title}>
      <NoSessionState context={context} />
    </DetailScreen>
  );
}
