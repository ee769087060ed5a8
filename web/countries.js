import { createRequire } from 'node:module'

import { feature } from 'topojson-client'

// Natural Earth's outlines of these countries, as GeoJSON.
export function countriesNamed(names) {
  const world = createRequire(import.meta.url)('world-atlas/countries-10m.json')
  const geometries = world.objects.countries.geometries.filter(({ properties }) =>
    names.includes(properties.name)
  )
  return feature(world, { type: 'GeometryCollection', geometries })
}
