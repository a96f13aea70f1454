import type { ReactElement } from 'react';
import { WorkoutEditorContext } from '@/components/workout-editor/workoutEditor';
import { RunnerList } from '@/features/runner/cards/RunnerList';
import { Dock } from '@/features/runner/dock/Dock';
import { RunnerHeader } from '@/features/runner/RunnerHeader';
import { useRunnerEditor } from '@/features/runner/useRunnerEditor';
import { Screen } from '@/ui/layout/Screen';

export function RunnerScreen(): ReactElement {
  return (
    <WorkoutEditorContext value={useRunnerEditor()}>
      <Screen header={<RunnerHeader />} scroll={false}>
        <RunnerList />
        <Dock />
      </Screen>
    </WorkoutEditorContext>
  );
}
