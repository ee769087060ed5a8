import { isInPolygon } from '../../rules/geography'

import collection from './territories.json'

export const TERRITORIES = collection.features.map(({ id, properties, geometry }) => ({
  id,
  name: properties.name,
  corners: geometry.coordinates[0].map(([lng, lat]) => ({ lat, lng }))
}))

export const territoryAt = position =>
  TERRITORIES.find(({ corners }) => isInPolygon(position, corners))
