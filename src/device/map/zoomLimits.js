// Zoom 6 fits Denmark on a phone. At 13, 500 m is about one marker wide.
export const MIN_ZOOM = 6
export const MAX_ZOOM = 13
