import { toRadians } from '../../rules/geography'

const WORLD_WIDTH_AT_ZOOM_0 = 256

// Where a position lies, in dp, on the flat world that both Google Maps and Leaflet draw.
export function project({ lat, lng }, zoom) {
  const worldWidth = WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom
  return {
    x: (worldWidth * lng) / 360,
    y: (-worldWidth * Math.asinh(Math.tan(toRadians(lat)))) / (2 * Math.PI)
  }
}

export const zoomShowing = (degreesOfLongitude, width) =>
  Math.log2((360 * width) / (WORLD_WIDTH_AT_ZOOM_0 * degreesOfLongitude))
