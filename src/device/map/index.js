export { MapCanvas } from './MapCanvas'
export { MarkerArt, NewTag, OwnPositionDot } from './MarkerArt'
export { shapeOf } from './markerShapes'
export { MAX_ZOOM, MIN_ZOOM } from './zoomLimits'
