import Leaflet from 'leaflet'
import countries from 'virtual:countries'

import towns from '../../data/towns.json'

// The browser's map contacts no tile host: it is a bundled coastline and some town names.
export function addBackdrop(map) {
  Leaflet.geoJSON(countries, {
    interactive: false,
    renderer: Leaflet.svg({ pane: 'tilePane', padding: 1 }),
    style: ({ properties }) => ({ className: properties.name === 'Denmark' ? 'land' : 'abroad' })
  }).addTo(map)

  const labels = towns.map(({ name, lat, lng, fromZoom }) => {
    const icon = Leaflet.divIcon({ className: 'town', html: name, iconSize: [120, 16] })
    const options = { icon, pane: 'shadowPane', interactive: false, keyboard: false }
    return { fromZoom, layer: Leaflet.marker([lat, lng], options) }
  })

  const showLabels = () => {
    for (const { fromZoom, layer } of labels) {
      if (map.getZoom() >= fromZoom) layer.addTo(map)
      else layer.remove()
    }
  }
  showLabels()
  map.on('zoomend', showLabels)
}
