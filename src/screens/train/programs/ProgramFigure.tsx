import type { ReactElement } from 'react';
import { BodyPair } from '@/components/body/BodyPair';
import { getMuscleRoleColors } from '@/components/body/muscleColors';
import { MUSCLE_IDS } from '@/domain/muscle';
import { countWeeklySets, getProgramWeek, type ProgramTemplate } from '@/domain/program';
import { DEFAULT_VOLUME_BAND } from '@/domain/volume';
import { useStoreValue } from '@/hooks/useStoreValue';

type ProgramFigureProps = { template: ProgramTemplate; height: number };

/** Highlights the muscles that reach the default band in week 1, for an inverse card. */
export function ProgramFigure({ template, height }: ProgramFigureProps): ReactElement {
  const { getExercise } = useStoreValue('catalog');
  const sets = countWeeklySets(getProgramWeek(template, 1), getExercise);
  const muscleIds = MUSCLE_IDS.filter(muscleId => sets[muscleId] >= DEFAULT_VOLUME_BAND.minSets);
  const muscleColors = getMuscleRoleColors(muscleIds, [], true);
  return <BodyPair height={height} muscleColors={muscleColors} variant="onInverse" />;
}
