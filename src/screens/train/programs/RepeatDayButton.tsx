import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProgramActions } from '@/components/program/useProgramActions';
import type { ProgramPosition } from '@/domain/workout';
import type { TodayProgramDay } from '@/hooks/useTodayProgramDay';
import { Button } from '@/ui/Button';
import { spacing } from '@/ui/theme/tokens';

type RepeatDayButtonProps = { programDay: TodayProgramDay; position: ProgramPosition };

export function RepeatDayButton({ programDay, position }: RepeatDayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { repeatDay } = useProgramActions(programDay);
  return (
    <Button
      label={t('programs.repeatDay')}
      icon={Repeat}
      variant="subtle"
      size="small"
      onPress={() => repeatDay(position)}
      style={styles.repeatButton}
    />
  );
}

const styles = StyleSheet.create({ repeatButton: { margin: spacing.sm, marginRight: spacing.lg } });
