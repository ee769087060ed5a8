// Zoom 5 fits Denmark on the smallest screen. At 13, 500 m is about one marker wide.
export const MIN_ZOOM = 5
export const MAX_ZOOM = 13
