import { MARKER_IMAGES } from '../../styles'

const RULES = Object.entries(MARKER_IMAGES)
  .map(([name, url]) => `.symbol-${name} { background: url(${url}) center / contain }`)
  .join('\n')

document.head.append(Object.assign(document.createElement('style'), { textContent: RULES }))

// A class is several times as quick to draw as an image, whose address is parsed each time.
export function MarkerSymbol({ appearance, style }) {
  return <span className={`symbol-${appearance}`} style={style} />
}
