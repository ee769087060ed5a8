import Leaflet from 'leaflet'
import countries from 'virtual:countries'

import towns from '../../../rules/towns.json'

// The browser's map contacts no tile host. It is a bundled coastline, town names and a scale bar.
export function addBackdrop(map) {
  Leaflet.geoJSON(countries, {
    interactive: false,
    renderer: Leaflet.svg({ pane: 'tilePane', padding: 1 }),
    style: ({ properties }) => ({ className: properties.name === 'Denmark' ? 'land' : 'abroad' })
  }).addTo(map)

  Leaflet.control.scale({ imperial: false }).addTo(map)
  Leaflet.control.attribution({ prefix: 'GeoNames (CC BY 4.0) · Natural Earth' }).addTo(map)
  addTowns(map)
}

function addTowns(map) {
  const labels = towns.map(town => {
    const html = Object.assign(document.createElement('span'), { textContent: town.name })
    const icon = Leaflet.divIcon({ className: 'town', html, iconSize: [6, 6] })
    const options = { icon, pane: 'shadowPane', interactive: false, keyboard: false }
    return { town, layer: Leaflet.marker(town, options) }
  })

  const showLabels = () => {
    const nearView = map.getBounds().pad(0.5)
    for (const { town, layer } of labels) {
      if (map.getZoom() >= town.fromZoom && nearView.contains(town)) layer.addTo(map)
      else layer.remove()
    }
  }
  showLabels()
  map.on('moveend', showLabels)
}
