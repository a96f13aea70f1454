export const MAP_VIEWS = ['front', 'back', 'model'] as const;
export const MAP_MODES = ['readiness', 'volume'] as const;

export type MapView = (typeof MAP_VIEWS)[number];
export type MapMode = (typeof MAP_MODES)[number];
