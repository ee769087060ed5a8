export { MapCanvas } from './MapCanvas'
export { MarkerArt, NewTag, OwnPositionDot } from './MarkerArt'
export { shapeOf } from './markerShapes'
