import { mapMuscles, type Muscle, type PerMuscle } from '@/domain/muscle';

const BOTH_SIDES = ['front', 'back'] as const;

const DEFINITIONS: PerMuscle<Omit<Muscle, 'id' | 'meshId'>> = {
  chest: { name: 'Chest', view: 'front', views: ['front'], regionPath: 'chest', group: 'chest' },
  shoulders: {
    name: 'Shoulders',
    view: 'front',
    views: ['front'],
    regionPath: 'deltoids',
    group: 'shoulders',
  },
  'rear-delts': {
    name: 'Rear delts',
    view: 'back',
    views: ['back'],
    regionPath: 'deltoids',
    group: 'shoulders',
  },
  biceps: { name: 'Biceps', view: 'front', views: ['front'], regionPath: 'biceps', group: 'arms' },
  triceps: {
    name: 'Triceps',
    view: 'back',
    views: BOTH_SIDES,
    regionPath: 'triceps',
    group: 'arms',
  },
  forearms: {
    name: 'Forearms',
    view: 'front',
    views: BOTH_SIDES,
    regionPath: 'forearm',
    group: 'arms',
  },
  neck: { name: 'Neck', view: 'front', views: BOTH_SIDES, regionPath: 'neck', group: 'shoulders' },
  traps: { name: 'Traps', view: 'back', views: BOTH_SIDES, regionPath: 'trapezius', group: 'back' },
  lats: { name: 'Lats', view: 'back', views: ['back'], regionPath: 'upper-back', group: 'back' },
  'lower-back': {
    name: 'Lower back',
    view: 'back',
    views: ['back'],
    regionPath: 'lower-back',
    group: 'back',
  },
  abs: { name: 'Abs', view: 'front', views: ['front'], regionPath: 'abs', group: 'core' },
  obliques: {
    name: 'Obliques',
    view: 'front',
    views: ['front'],
    regionPath: 'obliques',
    group: 'core',
  },
  glutes: { name: 'Glutes', view: 'back', views: ['back'], regionPath: 'gluteal', group: 'legs' },
  quads: {
    name: 'Quads',
    view: 'front',
    views: ['front'],
    regionPath: 'quadriceps',
    group: 'legs',
  },
  hamstrings: {
    name: 'Hamstrings',
    view: 'back',
    views: ['back'],
    regionPath: 'hamstring',
    group: 'legs',
  },
  adductors: {
    name: 'Adductors',
    view: 'front',
    views: BOTH_SIDES,
    regionPath: 'adductors',
    group: 'legs',
  },
  calves: { name: 'Calves', view: 'back', views: BOTH_SIDES, regionPath: 'calves', group: 'legs' },
  tibialis: {
    name: 'Tibialis',
    view: 'front',
    views: ['front'],
    regionPath: 'tibialis',
    group: 'legs',
  },
};

export const MUSCLES: PerMuscle<Muscle> = mapMuscles(id => ({
  id,
  meshId: id,
  ...DEFINITIONS[id],
}));
