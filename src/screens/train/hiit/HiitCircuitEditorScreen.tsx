import { useNavigationState } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DetailScreen } from '@/components/DetailScreen';
import { useDiscardPrompt } from '@/components/useDiscardPrompt';
import { useSave } from '@/components/useSave';
import { CIRCUIT_TEMPLATES } from '@/content/circuits';
import { upsertById } from '@/domain/collections';
import { useApplication } from '@/hooks/useApplication';
import { useStoreSelector, useStoreValue } from '@/hooks/useStoreValue';
import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { useToast } from '@/ui/overlays/useToast';
import { CircuitExercises } from './CircuitExercises';
import { CircuitFields } from './CircuitFields';
import { parseCircuit, parseTiming, toFormValues } from './circuitForm';
import { CircuitOverview } from './CircuitOverview';
import { DeleteCircuitButton } from './DeleteCircuitButton';

const NEW_CIRCUIT = { workSec: 40, restSec: 20, leadInSec: 0, rounds: 8, exerciseIds: [] };

/** Saving a template stores a copy under a new id. */
export function HiitCircuitEditorScreen({
  route,
  navigation,
}: ScreenProps<'HiitCircuitEditor'>): ReactElement {
  const sourceId = route.params?.circuitId;
  const { t } = useTranslation();
  const { services, stores } = useApplication();
  const save = useSave();
  const { showToast } = useToast();
  const ownCircuit = useStoreValue('hiitCircuits').find(({ id }) => id === sourceId);
  const template = CIRCUIT_TEMPLATES.find(({ id }) => id === sourceId);
  const activeWorkoutName = useStoreSelector('activeWorkout', ({ workout }) => workout?.name);
  const [circuitId] = useState(() => ownCircuit?.id ?? services.createId());
  const { control, formState } = useForm({
    mode: 'onChange',
    defaultValues: toFormValues(
      ownCircuit ?? template ?? { ...NEW_CIRCUIT, name: t('hiit.defaultName') },
    ),
  });
  const values = useWatch({ control, compute: formValues => formValues });
  // The clock closes this screen when it opens the summary, which must not raise the prompt.
  const isClockOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'HiitClock'),
  );
  const { discardDialog, leaveScreen } = useDiscardPrompt(formState.isDirty && !isClockOpen);

  const timing = parseTiming(values);
  const circuit = parseCircuit(circuitId, values);
  const unreachedCount = timing ? values.exerciseIds.length - timing.rounds : 0;

  function saveCircuit(): void {
    if (circuit && save(() => stores.hiitCircuits.updateValue(all => upsertById(all, circuit)))) {
      showToast({ message: t('hiit.saved') });
      leaveScreen();
    }
  }

  function startCircuit(): void {
    if (circuit) {
      Keyboard.dismiss();
      navigation.navigate('HiitClock', { circuit });
    }
  }

  const disabled = circuit === undefined;
  return (
    <DetailScreen
      title={t(sourceId ? 'hiit.circuit' : 'hiit.newCircuit')}
      actions={ownCircuit && <DeleteCircuitButton circuit={ownCircuit} onDeleted={leaveScreen} />}
      footer={
        <ButtonRow
          buttons={[
            {
              label: t(template ? 'hiit.saveCopy' : 'common.save'),
              variant: 'secondary',
              disabled,
              onPress: saveCircuit,
            },
            {
              label: t('hiit.start'),
              icon: Play,
              iconFilled: true,
              disabled,
              onPress: startCircuit,
            },
          ]}
        />
      }
    >
      <CircuitOverview timing={timing} />
      {activeWorkoutName !== undefined && (
        <Banner
          variant="info"
          title={t('hiit.workoutInProgress')}
          message={t('hiit.workoutInProgressMessage', { name: activeWorkoutName })}
        />
      )}
      <CircuitFields control={control} />
      {unreachedCount > 0 && (
        <Banner
          variant="caution"
          title={t('hiit.tooFewRounds')}
          message={t('hiit.unreachedExercises', { count: unreachedCount })}
        />
      )}
      <Controller
        control={control}
        name="exerciseIds"
        render={({ field }) => (
          <CircuitExercises exerciseIds={field.value} onChange={field.onChange} />
        )}
      />
      {discardDialog}
    </DetailScreen>
  );
}
