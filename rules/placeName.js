import { snapToGrid } from './blur.js'
import { bearingBetween, metresBetween, toRadians } from './geography.js'
import towns from './towns.json' with { type: 'json' }

const DIRECTIONS = ['nord', 'nordøst', 'øst', 'sydøst', 'syd', 'sydvest', 'vest', 'nordvest']

// The nearest of the eight points of the compass, in Danish.
export const directionBetween = (from, to) =>
  DIRECTIONS.at(Math.round(bearingBetween(from, to) / (Math.PI / 4)))

// Compares flat distances, which rank the towns as well and are far quicker for a long list.
function nearestTown({ lat, lng }) {
  const eastScale = Math.cos(toRadians(lat))
  let nearest
  let least = Infinity
  for (const town of towns) {
    const squared = (town.lat - lat) ** 2 + ((town.lng - lng) * eastScale) ** 2
    if (squared < least) [nearest, least] = [town, squared]
  }
  return nearest
}

// Such as "ca. 3 km nord for Kibæk". It is worked out from the rounded position, so a name says no
// more than the map does, and a fix has the same name as its sighting.
export function placeName(position) {
  const place = snapToGrid(position)
  const town = nearestTown(place)
  const km = Math.round(metresBetween(town, place) / 1000)
  return km === 0
    ? `ved ${town.name}`
    : `ca. ${km} km ${directionBetween(town, place)} for ${town.name}`
}
