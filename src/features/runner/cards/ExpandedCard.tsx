import Disc from 'lucide-react-native/icons/disc-2';
import Pin from 'lucide-react-native/icons/pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseCard } from '@/components/workout-editor/ExerciseCard';
import { ExerciseNote } from '@/components/workout-editor/ExerciseNote';
import type { ExerciseOutline } from '@/components/workout-editor/useExerciseOutline';
import { getExercisePreference } from '@/domain/exercisePreference';
import { PlateCalculator } from '@/features/runner/plates/PlateCalculator';
import { useStoreValue } from '@/hooks/useStoreValue';
import { formatClock } from '@/i18n/formatDates';
import { PageModal } from '@/ui/overlays/PageModal';
import { ExerciseSettingsDialog } from './ExerciseSettingsDialog';
import { ProgressionNotice } from './ProgressionNotice';
import { useLiveExerciseActions } from './useLiveExerciseActions';

type ExpandedCardProps = { outline: ExerciseOutline };

/** The shared exercise card, with the tools of a workout in progress. */
export function ExpandedCard({ outline }: ExpandedCardProps): ReactElement {
  const { exercise, restSec } = outline;
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'plates' | 'settings'>();
  const { pinnedNote } = getExercisePreference(useStoreValue('exercisePreferences'), exercise.id);
  const liveActions = useLiveExerciseActions(outline);
  const closeOverlay = () => setOverlay(undefined);
  const platesAction = {
    label: t('runner.plates.title'),
    icon: Disc,
    onPress: () => setOverlay('plates'),
  };
  const settingsAction = {
    label: t('runner.settings.open'),
    icon: SlidersHorizontal,
    onPress: () => setOverlay('settings'),
  };

  return (
    <>
      <ExerciseCard
        outline={outline}
        detail={restSec > 0 ? t('runner.card.rest', { time: formatClock(restSec) }) : undefined}
        extraActions={[
          ...(exercise.equipment.includes('barbell') ? [platesAction] : []),
          ...liveActions,
          settingsAction,
        ]}
      >
        {pinnedNote ? <ExerciseNote icon={Pin} text={pinnedNote} /> : null}
        <ProgressionNotice outline={outline} />
      </ExerciseCard>
      {overlay === 'settings' && (
        <ExerciseSettingsDialog outline={outline} onClose={closeOverlay} />
      )}
      <PageModal visible={overlay === 'plates'} onClose={closeOverlay}>
        <PlateCalculator outline={outline} onClose={closeOverlay} />
      </PageModal>
    </>
  );
}
