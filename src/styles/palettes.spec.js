import { PALETTES } from './palettes'

const INKS_ON_PAGES = ['onSurface', 'onSurfaceVariant', 'primary', 'error']

const TEXT_PAIRS = [
  ...INKS_ON_PAGES.flatMap(ink => [
    [ink, 'background'],
    [ink, 'surface']
  ]),
  ['onBar', 'bar'],
  ['onBarVariant', 'bar'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onGroup', 'group'],
  ['onNewTag', 'newTag'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onWarningContainer', 'warningContainer'],
  ['onSurface', 'surfaceVariant'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['onSurfaceVariant', 'land'],
  ['onSurfaceVariant', 'sea']
]
const LINE_PAIRS = [
  ['outline', 'background'],
  ['outline', 'surface'],
  ['territory', 'land'],
  ['position', 'land'],
  ['primary', 'land']
]

// WCAG's relative luminance.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(level => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  test.each([
    ['text', 4.5, TEXT_PAIRS],
    ['lines', 3, LINE_PAIRS]
  ])('gives %s a contrast of %d', (_, least, pairs) => {
    const tooFaint = pairs.filter(pair => {
      const levels = pair.map(name => luminance(colors[name]) + 0.05)
      return Math.max(...levels) / Math.min(...levels) < least
    })
    expect(tooFaint).toEqual([])
  })
})
