import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { MUSCLES } from '@/content/muscles';
import type { BodySide, MuscleId } from '@/domain/muscle';

/** Returns the first SVG path of a muscle on the Map's figure. */
export function getMuscleRegion(side: BodySide, muscleId: MuscleId) {
  return screen
    .getByTestId(`body-${side}`, { includeHiddenElements: true })
    .findAllByType(Path)
    .find(path => path.props.id === MUSCLES[muscleId].regionPath)!;
}
