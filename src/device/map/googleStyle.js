const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }]
})
const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }]
})

// A quiet map in the theme's colours, on which the markers are the only pins.
export const googleStyle = colors => [
  paint('all', 'geometry', colors.land),
  paint('water', 'geometry', colors.sea),
  paint('poi.park', 'geometry', colors.abroad),
  paint('road', 'geometry', colors.coast),
  paint('administrative', 'geometry.stroke', colors.outline),
  paint('all', 'labels.text.fill', colors.onSurfaceVariant),
  paint('all', 'labels.text.stroke', colors.land),
  hide('all', 'labels.icon'),
  hide('poi.business', 'all')
]
