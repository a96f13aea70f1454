/** The change of one tap, on the running timer and on an exercise's setting. */
export const REST_STEP_SEC = 15;
