import { APPEARANCES } from '../../../rules/status'
import { MARKER_IMAGES, PALETTES } from '../../styles'

import { countFontSize, PAD_BORDER, shapeOf } from './markerShapes'

// One element, whose class holds the pad and the toes as backgrounds. An element for each of them
// makes a filter change up to two thirds slower.
export function MarkerPicture({ count, appearances }) {
  return (
    <span
      className={`marker-picture ${classOf(count, appearances)}`}
      style={{ fontSize: countFontSize(count) }}
    >
      {count > 1 && count}
    </span>
  )
}

const classOf = (count, appearances) => [count === 1 ? 'single' : 'group', ...appearances].join('-')

const layerOf = (image, { left, top, width, height }) =>
  `${image} ${left}px ${top}px / ${width}px ${height}px no-repeat`

// Each edge fades over one pixel, since a hard stop would be jagged.
const discOf = ({ group, onGroup }) =>
  `radial-gradient(closest-side, ${group} calc(100% - ${PAD_BORDER + 0.5}px),
    ${onGroup} calc(100% - ${PAD_BORDER - 0.5}px) calc(100% - 0.5px), transparent)`

function ruleOf(count, appearances, colors) {
  const { width, height, pad, symbols } = shapeOf(count, appearances)
  const toes = appearances.map((name, at) => layerOf(`url(${MARKER_IMAGES[name]})`, symbols[at]))
  const contents = pad
    ? `background: ${toes.reverse()}, ${layerOf(discOf(colors), pad)};
       color: ${colors.onGroup}; line-height: ${pad.height}px; padding-top: ${pad.top}px`
    : `background: ${toes}`
  return `.${classOf(count, appearances)} { width: ${width}px; height: ${height}px; ${contents} }`
}

const EVERY_MIX = APPEARANCES.reduce(
  (mixes, last) => [...mixes, [last], ...mixes.map(mix => [...mix, last])],
  []
)

const RULES = Object.entries(PALETTES).map(
  ([scheme, colors]) => `@media (prefers-color-scheme: ${scheme}) {
    ${APPEARANCES.map(name => ruleOf(1, [name], colors)).join('')}
    ${EVERY_MIX.map(mix => ruleOf(2, mix, colors)).join('')}
  }`
)
document.head.append(
  Object.assign(document.createElement('style'), { textContent: RULES.join('') })
)

// Fetched at the start, or a report that turns red on a weak signal would have no picture.
for (const src of Object.values(MARKER_IMAGES)) Object.assign(new Image(), { src })
