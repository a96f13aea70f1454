import { createCustomExercise } from '@/domain/customExercise';
import { listSimilarExercises } from '@/domain/exerciseSuggestion';

const exercises = ['Bench press', 'Landmine press', 'Back squat'].map(name =>
  createCustomExercise(name, name),
);

const listSimilarNames = name =>
  listSimilarExercises(name, exercises).map(exercise => exercise.name);

it('lists the exercises that share a word, closest first', () => {
  expect(listSimilarNames('Kneeling Landmine Press')).toEqual(['Landmine press', 'Bench press']);
});

it('lists nothing for a name with no word in common', () => {
  expect(listSimilarNames('Treadmill')).toEqual([]);
});
