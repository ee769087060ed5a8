import Leaflet from 'leaflet'

import { MARKER_IMAGES, MARKER_SIZE } from '../../styles'

const iconSize = [MARKER_SIZE, MARKER_SIZE]
// Leaflet stacks markers by their height on the screen, which the rank must outweigh.
const RANK_WEIGHT = 10_000

export function drawMarker(map, { lat, lng, appearance, count, rank, label }, onPress) {
  const icon =
    appearance === 'group'
      ? Leaflet.divIcon({ iconSize, className: 'group', html: String(count) })
      : Leaflet.icon({ iconSize, iconUrl: MARKER_IMAGES[appearance] })

  const marker = Leaflet.marker([lat, lng], { icon, zIndexOffset: rank * RANK_WEIGHT })
    .on('click', onPress)
    .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && onPress())
    .addTo(map)
  marker.getElement().ariaLabel = label
  marker.getElement().dataset.testid = `marker-${appearance}`
  return marker
}
