// Draws a polygon around the centre of each territory in the bundled file that has none.
import { readFile, writeFile } from 'node:fs/promises'

import { geoContains } from 'd3-geo'
import { format, resolveConfig } from 'prettier'

import { travel } from '../rules/geography.js'
import { countriesNamed } from '../web/countries.js'

const FILE = new URL('../src/data/territories.json', import.meta.url)
// About 200 km², the middle of what a Central European pack holds.
const RADIUS_METRES = 8000
const STEP_METRES = 250
const CORNERS = 32

const denmark = countriesNamed(['Denmark'])

function cornerOnLand(centre, bearing) {
  for (let metres = RADIUS_METRES; metres > 0; metres -= STEP_METRES) {
    const { lat, lng } = travel(centre, metres, bearing)
    if (geoContains(denmark, [lng, lat])) return [lng, lat].map(value => Number(value.toFixed(4)))
  }
  throw new Error(`${centre.name} is not on Danish land`)
}

// Anticlockwise, as GeoJSON wants an outer ring.
function outline(centre) {
  const corners = Array.from({ length: CORNERS }, (_, index) =>
    cornerOnLand(centre, (-2 * Math.PI * index) / CORNERS)
  )
  return { type: 'Polygon', coordinates: [[...corners, corners[0]]] }
}

const territories = JSON.parse(await readFile(FILE, 'utf8'))
for (const territory of territories.features) {
  territory.geometry ??= outline(territory.properties.centre)
}
const style = { ...(await resolveConfig(FILE)), parser: 'json' }
await writeFile(FILE, await format(JSON.stringify(territories), style))
