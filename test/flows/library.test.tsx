import { createHistoryScenario } from '@test/fixtures/history';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useReducedMotion } from 'react-native-reanimated';
import { addKneeInjury } from '@dev/scenarios/kneeInjury';
import { createWorkoutFixture, getExercise, NOW } from '@test/fixtures/workouts';
import {
  listExerciseRows,
  openExercise,
  openLibrary,
  searchExercises,
} from '@test/support/library';
import {
  pressButton,
  queryButton,
  readActiveWorkout,
  renderApp,
  selectOption,
  user,
} from '@test/support/renderApp';
import { startWorkout } from '@/application/workoutLifecycle';
import { HOUR_MS } from '@/domain/calendar';
import { listExerciseIds } from '@/domain/workout';
import { planExercise } from '@/domain/workoutPlan';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

const SQUAT = 'barbell-back-squat';

const listActiveExerciseIds = services => listExerciseIds(readActiveWorkout(services));

function getDemoUri() {
  const images = screen.UNSAFE_getAllByType(Image);
  return images.find(image => image.props.accessible).props.source.uri;
}

async function chooseFilter(filterName, optionName) {
  await pressButton(filterName);
  await selectOption(optionName);
}

function addSquatWorkouts(workoutCount) {
  return ({ stores }) =>
    stores.history
      .getValue()
      .saveWorkouts(
        Array.from({ length: workoutCount }, (_, index) =>
          createWorkoutFixture(
            { [SQUAT]: [{ weightKg: 100 - index }] },
            { name: `Legs ${index}`, startedAt: NOW - (1 + 24 * index) * HOUR_MS },
          ),
        ),
      );
}

describe('Library', () => {
  it('lists the exercise that gym shorthand names first', async () => {
    await renderApp();
    await openLibrary();

    await searchExercises('rdl');

    expect(listExerciseRows()[0]).toHaveTextContent(/^Barbell Romanian deadlift/);
  });

  it('combines the muscle, type and equipment filters', async () => {
    await renderApp();
    await openLibrary();

    await chooseFilter('Muscle', 'Chest');
    await chooseFilter('Type', 'Isolation');
    await chooseFilter('Equipment', 'Band');

    expect(listExerciseRows()).toHaveLength(1);
    expect(listExerciseRows()[0]).toHaveTextContent(/^Band chest fly/);
  });

  it('offers to clear a search that matches nothing', async () => {
    await renderApp();
    await openLibrary();
    await searchExercises('zzzz');
    expect(screen.getByText('No exercises found')).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(screen.getByText('A to Z')).toBeOnTheScreen();
  });
});

describe('Exercise detail', () => {
  it('shows the muscle scores as estimates', async () => {
    await renderApp();
    await openExercise('Back squat');

    expect(screen.getByLabelText('Quads, primary, 100 out of 100')).toBeOnTheScreen();
    expect(screen.getByText('Scores are estimates, out of 100.')).toBeOnTheScreen();
  });

  it('switches from the steps to the mistakes', async () => {
    await renderApp();
    await openExercise('Back squat');
    expect(screen.getByText('Take a big breath and brace.')).toBeOnTheScreen();

    await selectOption('Mistakes');

    expect(screen.getByText(getExercise(SQUAT).mistakes[0])).toBeOnTheScreen();
  });

  it('says that a caution is not medical advice', async () => {
    await renderApp(addKneeInjury);
    await openExercise('Back squat');

    expect(screen.getByText('Caution: left knee')).toBeOnTheScreen();
    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });

  it('pauses the loop on the start photo', async () => {
    await renderApp();
    await openExercise('Back squat');
    expect(getDemoUri()).toBe('./exercises/barbell-back-squat/loop.webp');

    await pressButton('Pause demonstration');

    expect(getDemoUri()).toBe('./exercises/barbell-back-squat/start.webp');
  });

  it('offers only the photos under reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await renderApp();
    await openExercise('Back squat');

    await pressButton('Show end position');

    expect(getDemoUri()).toBe('./exercises/barbell-back-squat/end.webp');
    expect(queryButton('Play demonstration')).toBeNull();
  });

  it('starts a free workout when none is active', async () => {
    const services = await renderApp();
    await openExercise('Back squat');

    await pressButton('Add to current workout');

    expect(readActiveWorkout(services)).toMatchObject({
      source: 'free',
      exercises: [{ exerciseId: SQUAT }],
    });
  });

  it('appends the exercise to the active workout', async () => {
    const services = await renderApp();
    await openExercise('Bench press');
    await pressButton('Add to current workout');
    await pressButton(/^Minimi[sz]e/);
    await openExercise('Back squat');

    await pressButton('Add to current workout');

    expect(listActiveExerciseIds(services)).toEqual(['barbell-bench-press', SQUAT]);
  });
});

describe('Exercise history', () => {
  async function openSquatHistory(workoutCount) {
    await renderApp(addSquatWorkouts(workoutCount));
    await openExercise('Back squat');
    await pressButton('View history');
  }

  it('has an empty state', async () => {
    await openSquatHistory(0);

    expect(screen.getByText('No sets logged yet')).toBeOnTheScreen();
  });

  it('shows the records', async () => {
    await openSquatHistory(2);

    expect(screen.getByRole('button', { name: /Estimated 1RM/ })).toHaveTextContent(/116\.7\skg/);
  });

  it('marks a drop set without giving it a set number', async () => {
    const workout = createWorkoutFixture({
      [SQUAT]: [{}, { weightKg: 80, technique: 'drop' }, { weightKg: 90 }],
    });
    await renderApp(createHistoryScenario(workout));
    await openExercise('Back squat');

    await pressButton('View history');

    const texts = within(queryButton('90 kg × 5')).getAllByText(/^(\d|D)$/);
    expect(texts.map(text => String(text.props.children))).toEqual(['1', 'D', '2']);
  });

  it('opens the workout of a performance', async () => {
    await openSquatHistory(2);

    await pressButton('99 kg × 5');

    expect(screen.getByRole('heading', { name: 'Legs 1' })).toBeOnTheScreen();
  });

  it('loads older performances at the end of the list', async () => {
    await openSquatHistory(25);
    const getList = () => screen.UNSAFE_getAllByProps({ testID: 'exercise-history' })[0];
    expect(getList().props.data).toHaveLength(20);

    fireEvent(screen.getByTestId('exercise-history'), 'endReached');

    expect(getList().props.data).toHaveLength(25);
  });
});

describe('pickers', () => {
  async function resumeBenchWorkout(setUp) {
    const services = await renderApp(application => {
      setUp(application);
      const exercises = [planExercise(getExercise('barbell-bench-press'), 1)];
      startWorkout(application, { name: 'Push', source: 'free', exercises });
    });
    await pressButton('Resume');
    return services;
  }

  it('offers recently logged exercises first', async () => {
    await resumeBenchWorkout(addSquatWorkouts(1));

    await pressButton('Add exercise');

    expect(listExerciseRows()[0]).toHaveTextContent(/^Back squat/);
  });

  it('keeps the selection across searches, in its order', async () => {
    const services = await resumeBenchWorkout(() => {});
    await pressButton('Add exercise');
    for (const name of ['Pull-up', 'Back squat']) {
      await searchExercises(name);
      await user.press(listExerciseRows()[0]);
    }

    await pressButton('Add 2 exercises');

    expect(listActiveExerciseIds(services)).toEqual(['barbell-bench-press', 'pull-up', SQUAT]);
  });

  it('deselects an exercise that the current search hides', async () => {
    const services = await resumeBenchWorkout(() => {});
    await pressButton('Add exercise');
    for (const name of ['Pull-up', 'Back squat']) {
      await searchExercises(name);
      await user.press(listExerciseRows()[0]);
    }

    await pressButton('Deselect Pull-up');
    await pressButton('Add 1 exercise');

    expect(listActiveExerciseIds(services)).toEqual(['barbell-bench-press', SQUAT]);
  });

  it('offers alternatives for the equipment of the last generated session', async () => {
    const services = await resumeBenchWorkout(({ stores }) =>
      stores.builderInputs.updateValue(inputs => ({ ...inputs, equipment: ['band'] })),
    );
    await pressButton('Swap Bench press');

    await user.press(listExerciseRows()[0]);

    expect(listActiveExerciseIds(services)).toEqual(['band-chest-press']);
  });
});
