import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { startProgram } from '@/application/programRuns';
import { useSave } from '@/components/useSave';
import { parseLocalDate, toLocalDate, type LocalDate } from '@/domain/calendar';
import type { ExerciseSwaps } from '@/domain/program';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { useTodayProgramDay } from '@/hooks/useTodayProgramDay';
import { formatRelativeDate } from '@/i18n/formatDates';
import { Button } from '@/ui/Button';
import { DateTimeField } from '@/ui/inputs/DateTimeField';
import { Row } from '@/ui/layout/Row';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { spacing } from '@/ui/theme/tokens';

type StartProgramFooterProps = { templateId: string; exerciseSwaps: ExerciseSwaps };

export function StartProgramFooter({
  templateId,
  exerciseSwaps,
}: StartProgramFooterProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const navigation = useAppNavigation();
  const save = useSave();
  const today = useToday();
  const activeDay = useTodayProgramDay();
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const startDate = chosenDate ?? today;

  function startRun(): void {
    if (save(() => startProgram(application, { templateId, startDate, exerciseSwaps }))) {
      navigation.popTo('Tabs', { screen: 'Train' });
    }
  }

  return (
    <Row wrap>
      <DateTimeField
        variant="button"
        label={t('programs.startDate')}
        icon={Calendar}
        mode="date"
        value={parseLocalDate(startDate)}
        formattedValue={formatRelativeDate(startDate, today)}
        onChange={date => setChosenDate(toLocalDate(date))}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
      />
      <Button
        label={t('programs.startProgram')}
        onPress={activeDay ? () => setIsPromptOpen(true) : startRun}
        style={styles.startButton}
      />
      {activeDay && (
        <ConfirmDialog
          visible={isPromptOpen}
          title={t('programs.abandonTitle', { name: activeDay.template.name })}
          message={t('programs.abandonMessage', { week: activeDay.run.currentWeek })}
          confirmLabel={t('programs.abandonConfirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={startRun}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ startButton: { flexGrow: 1, paddingHorizontal: spacing.md } });
