import { memo } from 'react'

import { MARKER_IMAGES } from '../../styles'

const RULES = Object.entries(MARKER_IMAGES)
  .map(([name, url]) => `.symbol-${name} { background: url(${url}) center / contain }`)
  .join('\n')

document.head.append(Object.assign(document.createElement('style'), { textContent: RULES }))

// Fetched at the start, or a report that turns red on a weak signal would have no picture.
for (const src of Object.values(MARKER_IMAGES)) Object.assign(new Image(), { src })

// A class is several times as quick to draw as an image, whose address is parsed each time.
export const MarkerSymbol = memo(function MarkerSymbol({ appearance, style }) {
  return <span className={`symbol-${appearance}`} style={style} />
})
