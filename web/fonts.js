import { readdirSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import subsetFont from 'subset-font'

const ICONS = '../node_modules/@react-native-vector-icons/material-design-icons'
const LATIN = String.fromCodePoint(...Array(256).keys()) + '–‘’“”•…›'

const pathTo = relative => fileURLToPath(new URL(relative, import.meta.url))

export const GLYPH_MAP = pathTo(`${ICONS}/glyphmaps/MaterialDesignIcons.json`)

// The glyph of each icon whose name stands in quotes anywhere in the app's source.
export function iconsInUse() {
  const glyphs = JSON.parse(readFileSync(GLYPH_MAP))
  const quoted = readdirSync(pathTo('../src'), { recursive: true })
    .filter(file => /(?<!\.spec)\.jsx?$/.test(file))
    .flatMap(
      file => readFileSync(pathTo(`../src/${file}`), 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? []
    )
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.includes(name)))
}

async function fontFace(folder, family, characters) {
  const font = readFileSync(pathTo(`${folder}/fonts/${family}.ttf`))
  const subset = await subsetFont(font, characters, {
    targetFormat: 'woff2',
    noLayoutClosure: true
  })
  const url = `data:font/woff2;base64,${subset.toString('base64')}`
  return `@font-face { font-family: ${family}; src: url(${url}) }`
}

// The fonts, cut down to the characters in use. They are inlined, so that no screen waits for one.
export async function fontsCss() {
  const faces = await Promise.all([
    fontFace(ICONS, 'MaterialDesignIcons', String.fromCodePoint(...Object.values(iconsInUse()))),
    fontFace('../assets', 'RobotoSlab-Bold', LATIN),
    fontFace('../assets', 'RobotoMono-Bold', LATIN)
  ])
  return faces.join('\n')
}
