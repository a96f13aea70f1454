import { fireEvent, render, screen } from '@testing-library/react-native';
import { BodyFigure } from '../BodyFigure';

function pressRegion(side, slug) {
  const onMusclePress = jest.fn();
  render(<BodyFigure side={side} height={400} muscleColors={{}} onMusclePress={onMusclePress} />);
  fireEvent.press(screen.UNSAFE_getAllByProps({ id: slug })[0]);
  return onMusclePress;
}

test.each([
  ['front', 'shoulders'],
  ['back', 'rear-delts'],
])('the %s deltoids select %s', (side, expectedMuscleId) => {
  expect(pressRegion(side, 'deltoids')).toHaveBeenCalledWith(expectedMuscleId);
});

test('the head selects no muscle', () => {
  expect(pressRegion('front', 'head')).not.toHaveBeenCalled();
});
