const EARTH_RADIUS_METRES = 6_371_008.8

export const DENMARK = { south: 54.5, north: 57.8, west: 8.0, east: 15.2 }

export const toRadians = degrees => (degrees * Math.PI) / 180
export const toDegrees = radians => (radians * 180) / Math.PI

export const isWithin = ({ lat, lng }, { south, north, west, east }) =>
  lat >= south && lat <= north && lng >= west && lng <= east

export const isInDenmark = position => isWithin(position, DENMARK)

export function metresBetween(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

export const nearestFirst = (positions, from) =>
  positions
    .map(position => ({ position, metres: metresBetween(from, position) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ position }) => position)

// The bearing is in radians, clockwise from north.
export function travel(from, metres, bearing) {
  const arc = metres / EARTH_RADIUS_METRES
  const fromLat = toRadians(from.lat)
  const toLat = Math.asin(
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing)
  )
  const eastward = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * Math.sin(toLat)
  )
  return { lat: toDegrees(toLat), lng: from.lng + toDegrees(eastward) }
}

// Clockwise from north, in radians from -π to π. Exact enough across Denmark.
export const bearingBetween = (from, to) =>
  Math.atan2((to.lng - from.lng) * Math.cos(toRadians((from.lat + to.lat) / 2)), to.lat - from.lat)

export function boundsAround(positions) {
  const bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity }
  for (const { lat, lng } of positions) {
    bounds.south = Math.min(bounds.south, lat)
    bounds.north = Math.max(bounds.north, lat)
    bounds.west = Math.min(bounds.west, lng)
    bounds.east = Math.max(bounds.east, lng)
  }
  return bounds
}

// A line east from a position inside the polygon crosses its edges an odd number of times.
export function isInPolygon({ lat, lng }, corners) {
  const crossed = corners.filter((from, index) => {
    const to = corners.at(index - 1)
    if (from.lat > lat === to.lat > lat) return false
    return lng < from.lng + ((to.lng - from.lng) * (lat - from.lat)) / (to.lat - from.lat)
  })
  return crossed.length % 2 === 1
}
