// The side of a marker's picture in dp. The report's position is its centre.
export const MARKER_SIZE = 44

// Zoom 5 fits Denmark on the smallest screen. At 13, 500 m is about one marker wide.
export const MIN_ZOOM = 5
export const MAX_ZOOM = 13

// No control may cover this many dp at the map's foot. Google's logo is there, and in the browser
// the scale bar and the data's credit.
export const CREDITS_HEIGHT = 32
