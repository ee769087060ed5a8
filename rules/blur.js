import { DENMARK, toRadians, travel } from './geography.js'

export const GRID_METRES = 500
export const KILL_OFFSET_METRES = 1000

// One metre is left for the cutting of decimals.
const FRESH_OFFSET_METRES = 200
const KEYED_OFFSET_METRES = KILL_OFFSET_METRES - FRESH_OFFSET_METRES - 1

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

// The only position that the server may store. Most of a kill's offset comes from `keyedBytes(cell)`,
// which is the same for one install in one cell, so that its kills do not average out to the cell.
// The rest comes from `freshBytes`, so that they do not share a point.
export function blurPosition(kind, fix, keyedBytes, freshBytes) {
  const cell = snapToGrid(fix)
  if (kind !== 'kill') return cell
  const moved = scatter(cell, KEYED_OFFSET_METRES, keyedBytes(cell))
  return toFiveDecimals(scatter(moved, FRESH_OFFSET_METRES, freshBytes))
}

// Takes eight bytes. The square root spreads points evenly over the disc, not around its centre.
function scatter(centre, maxMetres, bytes) {
  const words = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const [area, turn] = [0, 4].map(offset => words.getUint32(offset) / 2 ** 32)
  return travel(centre, maxMetres * Math.sqrt(area), 2 * Math.PI * turn)
}
