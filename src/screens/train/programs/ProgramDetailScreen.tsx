import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRun } from '@/application/programRuns';
import { DetailScreen } from '@/components/DetailScreen';
import { ProgramOptionsButton } from '@/components/program/ProgramOptionsButton';
import { useSave } from '@/components/useSave';
import { getProgramTemplate } from '@/content/programs/programTemplates';
import { listCautionedExercises } from '@/domain/cautions';
import { getProgramWeek, type ExerciseSwaps } from '@/domain/program';
import { getDayStatus, getRunPosition } from '@/domain/programRun';
import { applyExerciseSwaps } from '@/domain/programSwaps';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useTodayProgramDay } from '@/hooks/useTodayProgramDay';
import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { Text } from '@/ui/Text';
import { ActiveRunFooter } from './ActiveRunFooter';
import { ProgramAbout } from './ProgramAbout';
import { ProgramDayCard } from './ProgramDayCard';
import { ProgramDayExercises } from './ProgramDayExercises';
import { ProgramOverview } from './ProgramOverview';
import { RepeatDayButton } from './RepeatDayButton';
import { StartProgramFooter } from './StartProgramFooter';
import { WeeklySets } from './WeeklySets';
import { WeekSelector } from './WeekSelector';

export function ProgramDetailScreen({ route }: ScreenProps<'ProgramDetail'>): ReactElement {
  const { templateId } = route.params;
  const { t } = useTranslation();
  const { stores } = useApplication();
  const save = useSave();
  const { getExercise } = useStoreValue('catalog');
  const injuries = useStoreValue('injuries');
  const todayProgramDay = useTodayProgramDay();
  const programDay = todayProgramDay?.run.templateId === templateId ? todayProgramDay : undefined;
  const run = programDay?.run;
  // Until the user chooses, the week and the expanded day follow the run. Null collapses every day.
  const [chosenWeek, setChosenWeek] = useState<number>();
  const [chosenDay, setChosenDay] = useState<number | null>();
  /** Swaps made before the program is started. */
  const [draftSwaps, setDraftSwaps] = useState<ExerciseSwaps>({});

  const runPosition = run ? getRunPosition(run) : { week: 1, day: 1 };
  const weekNumber = chosenWeek ?? runPosition.week;
  const expandedDay = chosenDay === undefined ? runPosition.day : chosenDay;
  const swaps = run?.exerciseSwaps ?? draftSwaps;
  const bundledTemplate = getProgramTemplate(templateId);
  const template = useMemo(
    () => applyExerciseSwaps(bundledTemplate, swaps, getExercise),
    [bundledTemplate, swaps, getExercise],
  );
  const week = getProgramWeek(template, weekNumber);
  const weekExercises = week.days.flatMap(day =>
    day.exercises.map(planned => getExercise(planned.exerciseId)),
  );
  const cautionCount = listCautionedExercises(weekExercises, injuries).length;

  function changeSwaps(exerciseSwaps: ExerciseSwaps): void {
    if (run) {
      save(() => saveRun(stores, { ...run, exerciseSwaps }));
    } else {
      setDraftSwaps(exerciseSwaps);
    }
  }

  return (
    <DetailScreen
      title={t('programs.detailTitle')}
      actions={programDay && <ProgramOptionsButton programDay={programDay} />}
      footer={
        programDay ? (
          <ActiveRunFooter programDay={programDay} />
        ) : (
          <StartProgramFooter templateId={templateId} exerciseSwaps={swaps} />
        )
      }
    >
      <ProgramOverview template={template} activeRun={run} />
      {cautionCount > 0 && (
        <Banner
          variant="caution"
          title={t('programs.cautionCount', { count: cautionCount })}
          message={t('programs.cautionMessage')}
        />
      )}
      <WeekSelector
        weekCount={template.weeks.length}
        weekNumber={weekNumber}
        onChange={setChosenWeek}
      />
      <Text variant="caption" color="textSecondary">
        <Text variant="captionStrong">{t(`programs.phase.${week.phase}`)}</Text>
        {` · ${t(`programs.phaseAdvice.${week.phase}`)}`}
      </Text>
      {week.days.map((day, index) => {
        const position = { week: weekNumber, day: index + 1 };
        const status = getDayStatus(run, position);
        const isExpanded = expandedDay === position.day;
        return (
          <ProgramDayCard
            key={position.day}
            day={day}
            dayNumber={position.day}
            status={status}
            isExpanded={isExpanded}
            onToggle={() => setChosenDay(isExpanded ? null : position.day)}
          >
            <ProgramDayExercises
              bundledTemplate={bundledTemplate}
              position={position}
              day={day}
              swaps={swaps}
              onSwapsChange={changeSwaps}
            />
            {programDay && (status === 'done' || status === 'skipped') && (
              <RepeatDayButton programDay={programDay} position={position} />
            )}
          </ProgramDayCard>
        );
      })}
      <WeeklySets week={week} weekNumber={weekNumber} />
      <ProgramAbout template={template} />
    </DetailScreen>
  );
}
