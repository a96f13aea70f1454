import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { ActiveProgramCard } from '@/components/program/ActiveProgramCard';
import { PROGRAM_TEMPLATES } from '@/content/programs/programTemplates';
import { useTodayProgramDay } from '@/hooks/useTodayProgramDay';
import type { ScreenProps } from '@/navigation/routes';
import { SectionHeader } from '@/ui/SectionHeader';
import { ProgramListCard } from './ProgramListCard';

export function ProgramsScreen({ navigation }: ScreenProps<'Programs'>): ReactElement {
  const { t } = useTranslation();
  const programDay = useTodayProgramDay();
  return (
    <DetailScreen title={t('programs.title')}>
      {programDay && (
        <>
          <ActiveProgramCard programDay={programDay} />
          <SectionHeader title={t('programs.allPrograms')} />
        </>
      )}
      {PROGRAM_TEMPLATES.map(template => (
        <ProgramListCard
          key={template.id}
          template={template}
          onPress={() => navigation.navigate('ProgramDetail', { templateId: template.id })}
        />
      ))}
    </DetailScreen>
  );
}
