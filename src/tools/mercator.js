import { toDegrees, toRadians } from '../../rules/geography.js'

// A view is `{ lat, lng, zoom }`, a size `{ width, height }` in dp, and bounds
// `{ south, north, west, east }` in degrees.

const worldWidth = zoom => 256 * 2 ** zoom

// Where a position lies, in dp, on the flat world that both Google Maps and Leaflet draw.
export function project({ lat, lng }, zoom) {
  const width = worldWidth(zoom)
  return {
    x: (width * lng) / 360,
    y: (-width * Math.asinh(Math.tan(toRadians(lat)))) / (2 * Math.PI)
  }
}

export function unproject({ x, y }, zoom) {
  const width = worldWidth(zoom)
  return {
    lat: toDegrees(Math.atan(Math.sinh((-2 * Math.PI * y) / width))),
    lng: (360 * x) / width
  }
}

// Moves a view's centre by that many dp to the right and down.
export function panView(view, right, down) {
  const { x, y } = project(view, view.zoom)
  return { ...unproject({ x: x + right, y: y + down }, view.zoom), zoom: view.zoom }
}

export function boundsOfView(view, { width, height }) {
  const { lat: north, lng: west } = panView(view, -width / 2, -height / 2)
  const { lat: south, lng: east } = panView(view, width / 2, height / 2)
  return { south, north, west, east }
}

// The closest view that shows all of `bounds`. Its centre is north of their mean latitude.
export function viewOfBounds({ south, north, west, east }, { width, height = Infinity }) {
  const topLeft = project({ lat: north, lng: west }, 0)
  const bottomRight = project({ lat: south, lng: east }, 0)
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y))
  const centre = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 }
  return { ...unproject(centre, 0), zoom: Math.log2(scale) }
}
