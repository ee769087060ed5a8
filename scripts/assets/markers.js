import { mdiCheckBold, mdiCloseThick, mdiPaw } from '@mdi/js'

import { MARKER_SIZE } from '../../src/styles/mapSizes.js'

const GREY = '#626D74'
const GREEN = '#17793A'
const RED = '#C4231C'
const DARK = '#1B2226'

const rimmed = (shape, colour) =>
  `<g fill="${colour}" stroke="#fff" stroke-width="2.4" filter="url(#shadow)">${shape}</g>`

const circle = colour => rimmed('<circle r="15.8"/>', colour)

const diamond = colour =>
  rimmed('<rect x="-14" y="-14" width="28" height="28" rx="4" transform="rotate(45)"/>', colour)

const icon = (path, size) =>
  `<path d="${path}" fill="#fff" transform="scale(${size / 24}) translate(-12 -12)"/>`

// The icon set's question mark is too thin to read at badge size.
const questionMark = colour => `
  <path d="M-4.4-4.4a4.4 4.1 0 1 1 6.7 3.5C.9-.1 0 .7 0 2.4" fill="none"
    stroke="${colour}" stroke-width="3.3" stroke-linecap="round"/>
  <circle cy="7.9" r="2.1" fill="${colour}"/>`

const questionBadge = `
  <g transform="translate(11.5 -11.5)">
    <circle r="8" fill="#fff" stroke="${RED}" stroke-width="1.2" filter="url(#shadow)"/>
    <g transform="scale(.54)">${questionMark(DARK)}</g>
  </g>`

const marker = (...layers) => `
  <svg xmlns="http://www.w3.org/2000/svg"
    viewBox="${-MARKER_SIZE / 2} ${-MARKER_SIZE / 2} ${MARKER_SIZE} ${MARKER_SIZE}">
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dx="0" dy="0" stdDeviation="1" flood-opacity=".55"/>
    </filter>
    ${layers.join('')}
  </svg>`

export const MARKERS = {
  unverified: marker(circle(GREY), icon(mdiPaw, 20)),
  verified: marker(circle(GREEN), icon(mdiCheckBold, 21)),
  disputed: marker(circle(RED), questionMark('#fff')),
  kill: marker(diamond(DARK), icon(mdiCloseThick, 20)),
  disputedKill: marker(diamond(RED), icon(mdiCloseThick, 20), questionBadge)
}
