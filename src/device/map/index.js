export { MapCanvas } from './MapCanvas'
export { MAX_ZOOM, MIN_ZOOM } from './zoomLimits'
