import { DENMARK, metresBetween, toRadians, travel } from './geography.js'

export const GRID_METRES = 500
export const KILL_OFFSET_METRES = 1000

const LATITUDE_STEP = 0.0045

const snap = (value, step) => Math.round(value / step) * step
const toFiveDecimals = ({ lat, lng }) => ({
  lat: Number(lat.toFixed(5)),
  lng: Number(lng.toFixed(5))
})

export function snapToGrid(fix) {
  const lat = snap(fix.lat, LATITUDE_STEP)
  // The cosine uses the snapped latitude. The raw one could be worked out from the stored longitude.
  const lng = snap(fix.lng, LATITUDE_STEP / Math.cos(toRadians(lat)))
  return toFiveDecimals({ lat, lng })
}

// A position as a phone may keep it: on the grid, and like the position itself inside Denmark.
export function roundWithinDenmark(position) {
  const { lat, lng } = snapToGrid(position)
  const { south, north, west, east } = DENMARK
  return { lat: Math.min(Math.max(lat, south), north), lng: Math.min(Math.max(lng, west), east) }
}

// The only position that the server may store. `random` returns continuous values in [0, 1).
export function blurPosition(kind, fix, random) {
  const gridPoint = snapToGrid(fix)
  return kind === 'kill' ? scatter(gridPoint, random) : gridPoint
}

function scatter(centre, random) {
  // The square root spreads points evenly over the disc; without it they crowd the centre.
  const metres = KILL_OFFSET_METRES * Math.sqrt(random())
  const point = toFiveDecimals(travel(centre, metres, 2 * Math.PI * random()))
  // Cutting decimals can push a point on the rim just past it.
  return metresBetween(centre, point) <= KILL_OFFSET_METRES ? point : scatter(centre, random)
}
