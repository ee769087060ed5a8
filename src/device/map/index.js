export { CREDITS_HEIGHT, MAX_ZOOM, MIN_ZOOM } from './limits'
export { MapCanvas } from './MapCanvas'
export { MarkerArt, NewTag, OwnPositionDot } from './MarkerArt'
export { shapeOf } from './markerShapes'
