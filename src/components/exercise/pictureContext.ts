/// <reference types="expo/types/metro-require" />

/** Metro bundles every matching file, so a new demo needs no change in the source. */
export const pictureContext = require.context('../../../assets', true, /^\.\/exercises\/.+\.webp$/);
