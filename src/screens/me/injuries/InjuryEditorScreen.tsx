import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardPrompt } from '@/components/useDiscardPrompt';
import { INJURY_AREAS, INJURY_SIDES, type Injury, type InjuryArea } from '@/domain/injury';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { EditorButtons } from '@/screens/me/EditorButtons';
import { PastDateField } from '@/screens/me/PastDateField';
import { Banner } from '@/ui/Banner';
import { ChipGroup } from '@/ui/ChipGroup';
import { TextField } from '@/ui/inputs/TextField';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { SectionHeader } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { useInjuryActions } from './useInjuryActions';

type InjuryForm = Omit<Injury, 'id' | 'area'> & { area: InjuryArea | null };

const MAX_NOTE_LENGTH = 500;

export function InjuryEditorScreen({
  navigation,
  route,
}: ScreenProps<'InjuryEditor'>): ReactElement {
  const { t } = useTranslation();
  const { createId } = useApplication().services;
  const { saveInjury, deleteInjury } = useInjuryActions();
  const { exercises } = useStoreValue('catalog');
  const today = useToday();
  const injury = route.params?.injury;
  const { control, formState, getValues } = useForm<InjuryForm>({
    defaultValues: injury ?? {
      area: null,
      side: 'both',
      note: '',
      startDate: today,
      status: 'active',
    },
  });
  const area = useController({ control, name: 'area' }).field;
  const side = useController({ control, name: 'side' }).field;
  const startDate = useController({ control, name: 'startDate' }).field;
  const note = useController({ control, name: 'note' }).field;
  const { discardDialog, leaveScreen } = useDiscardPrompt(formState.isDirty);
  const cautionCount = exercises.filter(({ injuryTags }) =>
    injuryTags.some(tag => tag === area.value),
  ).length;

  function saveAndLeave() {
    if (!area.value) return;
    const id = injury?.id ?? createId();
    if (saveInjury({ ...getValues(), id, area: area.value, note: note.value.trim() }))
      leaveScreen();
  }

  return (
    <ModalScreen
      title={t(injury ? 'injuries.edit' : 'injuries.add')}
      closeLabel={t('common.close')}
      onClose={() => navigation.goBack()}
      footer={
        <EditorButtons
          canSave={area.value !== null}
          onSave={saveAndLeave}
          onDelete={injury && (() => deleteInjury(injury) && leaveScreen())}
        />
      }
    >
      <ChipGroup
        role="radio"
        title={t('injuries.area')}
        options={INJURY_AREAS}
        formatOption={option => t(`terms.injuryArea.${option}`)}
        selectedValues={area.value ? [area.value] : []}
        onPress={area.onChange}
      />
      {cautionCount > 0 && injury?.status !== 'resolved' && (
        <Text variant="caption" color="textSecondary">
          {t('injuries.effect', { count: cautionCount })}
        </Text>
      )}
      <SectionHeader variant="label" title={t('injuries.side')} />
      <SegmentedControl
        label={t('injuries.side')}
        options={INJURY_SIDES.map(value => ({ value, label: t(`terms.injurySide.${value}`) }))}
        value={side.value}
        onChange={side.onChange}
      />
      <PastDateField
        label={t('injuries.startDate')}
        value={startDate.value}
        onChange={startDate.onChange}
      />
      <TextField
        multiline
        label={t('injuries.note')}
        placeholder={t('injuries.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={note.value}
        onChangeText={note.onChange}
      />
      <Banner
        variant="info"
        title={t('injuries.disclaimerTitle')}
        message={t('injuries.disclaimer')}
      />
      {discardDialog}
    </ModalScreen>
  );
}
