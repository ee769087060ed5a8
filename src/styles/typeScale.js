const SLAB = { fontFamily: 'RobotoSlab-Bold' }
const MONO = { fontFamily: 'RobotoMono-Bold' }
const MEDIUM = { fontWeight: '500' }

// Reading text follows the system's size in full. Text that is large already, or that must share
// a line with its neighbours, stops at `maxGrowth`.
const VARIANTS = {
  title: { size: 22, maxGrowth: 1.1, ...SLAB },
  heading: { size: 20, maxGrowth: 1.4, ...SLAB },
  subhead: { size: 16, ...SLAB },
  body: { size: 16 },
  strong: { size: 16, ...MEDIUM },
  small: { size: 14 },
  button: { size: 17, maxGrowth: 1.5, ...MEDIUM },
  control: { size: 14, maxGrowth: 1.3, ...MEDIUM },
  caption: { size: 13, maxGrowth: 1.3 },
  figure: { size: 24, maxGrowth: 1.4, ...MONO },
  code: { size: 48, maxGrowth: 1, ...MONO }
}

export function makeTypeScale(fontScale) {
  return Object.fromEntries(
    Object.entries(VARIANTS).map(([name, { size, maxGrowth = Infinity, ...font }]) => {
      const fontSize = Math.round(size * Math.min(fontScale, maxGrowth))
      return [name, { ...font, fontSize, lineHeight: Math.round(fontSize * 1.35) }]
    })
  )
}
