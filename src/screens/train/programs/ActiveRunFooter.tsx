import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgramActions } from '@/components/program/useProgramActions';
import type { TodayProgramDay } from '@/hooks/useTodayProgramDay';
import { ButtonRow } from '@/ui/layout/ButtonRow';

type ActiveRunFooterProps = { programDay: TodayProgramDay };

export function ActiveRunFooter({ programDay }: ActiveRunFooterProps): ReactElement {
  const { t } = useTranslation();
  const { startAction, skipDay } = useProgramActions(programDay);
  return (
    <ButtonRow
      buttons={[
        { label: t('programs.skipDay'), variant: 'secondary', onPress: skipDay },
        { ...startAction, icon: Play, iconFilled: true },
      ]}
    />
  );
}
