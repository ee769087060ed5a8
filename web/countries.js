import { createRequire } from 'node:module'

import { feature } from 'topojson-client'

import { isWithin } from '../rules/geography.js'

// Coasts beyond this show only in the overview, where every tenth point is enough.
const IN_DETAIL = { south: 54.2, north: 57.95, west: 7.5, east: 15.7 }
const FAR_STEP = 10
const MIN_RING_LENGTH = 4

const thin = ring =>
  ring.filter(
    ([lng, lat], index) =>
      index % FAR_STEP === 0 || index === ring.length - 1 || isWithin({ lat, lng }, IN_DETAIL)
  )

// Natural Earth's outlines of these countries, as GeoJSON. Each is a MultiPolygon.
export function countriesNamed(names) {
  const world = createRequire(import.meta.url)('world-atlas/countries-10m.json')
  const geometries = world.objects.countries.geometries.filter(({ properties }) =>
    names.includes(properties.name)
  )
  const countries = feature(world, { type: 'GeometryCollection', geometries })

  for (const { geometry } of countries.features) {
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates
    geometry.type = 'MultiPolygon'
    geometry.coordinates = polygons
      .map(rings => rings.map(thin))
      .filter(([outline]) => outline.length >= MIN_RING_LENGTH)
  }
  return countries
}
