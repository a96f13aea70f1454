import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveManualSample } from '@/application/health/manualSamples';
import { useDiscardPrompt } from '@/components/useDiscardPrompt';
import { useSave } from '@/components/useSave';
import { useUndoToast } from '@/components/useUndoToast';
import { HOUR_MS } from '@/domain/calendar';
import {
  getSampleRule,
  toDisplayValue,
  toStoredValue,
  type HealthSample,
} from '@/domain/healthSample';
import { parseNumberInput } from '@/domain/numberInput';
import { useApplication } from '@/hooks/useApplication';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatDuration } from '@/i18n/formatDates';
import { getMetricUnit } from '@/i18n/formatHealth';
import { validateNumberInput, validateWeightInput } from '@/i18n/validateNumberInput';
import type { ScreenProps } from '@/navigation/routes';
import { EditorButtons } from '@/screens/me/EditorButtons';
import { PastDateField } from '@/screens/me/PastDateField';
import { NumberField } from '@/ui/inputs/NumberField';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { Text } from '@/ui/Text';
import { SampleNotices } from './SampleNotices';

export function SampleEditorScreen({
  navigation,
  route,
}: ScreenProps<'SampleEditor'>): ReactElement {
  const { t } = useTranslation();
  const { metric, sample } = route.params;
  const application = useApplication();
  const repository = application.stores.healthSamples.getValue();
  const save = useSave();
  const showUndoToast = useUndoToast();
  const unit = useWeightUnit();
  const today = useToday();
  const { control, formState } = useForm({
    mode: 'onChange',
    defaultValues: {
      text: sample ? String(toDisplayValue(metric, sample.value, unit)) : '',
      date: sample?.date ?? today,
    },
  });
  const date = useController({ control, name: 'date' }).field;
  const rule = getSampleRule(metric, unit);
  const input = parseNumberInput(useWatch({ control, name: 'text' }), rule);
  const { discardDialog, leaveScreen } = useDiscardPrompt(formState.isDirty);
  const isSleep = metric === 'sleepHours';

  function saveAndLeave() {
    if (!input.isValid) return;
    const value = toStoredValue(metric, input.value, unit, sample?.value);
    const entry = { metric, value, date: date.value };
    if (save(() => saveManualSample(application, entry, sample))) leaveScreen();
  }

  function deleteSample(deletedSample: HealthSample) {
    if (!save(() => repository.removeSample(deletedSample))) return;
    leaveScreen();
    showUndoToast(t('samples.deletedToast'), () => repository.saveSamples([deletedSample]));
  }

  return (
    <ModalScreen
      title={sample ? t(`terms.healthMetric.${metric}`) : t(`samples.add.${metric}`)}
      closeLabel={t('common.close')}
      onClose={() => navigation.goBack()}
      footer={
        <EditorButtons
          canSave={input.isValid}
          onSave={saveAndLeave}
          onDelete={sample && (() => deleteSample(sample))}
        />
      }
    >
      <NumberField
        control={control}
        name="text"
        label={t(`samples.field.${metric}`)}
        unit={getMetricUnit(metric, unit)}
        keypad={rule.decimalCount > 0 ? 'decimal' : 'integer'}
        textVariant="titleLarge"
        autoFocus={!sample}
        validate={text =>
          metric === 'bodyweight'
            ? validateWeightInput(text, unit, rule)
            : validateNumberInput(text, rule)
        }
      />
      {isSleep && (
        <Text variant="caption" color="textSecondary">
          {input.isValid ? formatDuration(input.value * HOUR_MS) : t('samples.sleepHint')}
        </Text>
      )}
      <PastDateField
        label={t(isSleep ? 'samples.wakingDate' : 'samples.date')}
        value={date.value}
        onChange={date.onChange}
      />
      <SampleNotices metric={metric} date={date.value} editedSample={sample} />
      {discardDialog}
    </ModalScreen>
  );
}
