import { readFile } from 'node:fs/promises'

import sharp from 'sharp'

import { APPEARANCES } from '../../rules/status.js'
import { MARKER_SIZE } from '../../src/styles/mapSizes.js'

import { MARKERS } from './markers.js'
import { adaptiveIconLayer, BARE_WOLF, FACE, ROUNDED_ICON, SQUARE_ICON, STENCIL } from './wolf.js'

const ANDROID = 'android/app/src/main'
const IOS = 'ios/Ulvekort/Images.xcassets'

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const FONT_PACKAGES = {
  RobotoSlab: import.meta.resolve('@expo-google-fonts/roboto-slab'),
  RobotoMono: import.meta.resolve('@expo-google-fonts/roboto-mono')
}

const draw = (svg, pixels) => sharp(Buffer.from(svg)).resize(pixels).png()

const picture = (file, svg, pixels) => ({ file, make: () => draw(svg, pixels).toBuffer() })

const pictureAtScales = (name, svg, size, scales) =>
  scales.map(scale => picture(`${name}${scale > 1 ? `@${scale}x` : ''}.png`, svg, size * scale))

const iconLayer = (name, shapes) => ({
  file: `${ANDROID}/res/drawable/${name}.xml`,
  make: () => adaptiveIconLayer(shapes)
})

function fontFiles([family, packageUrl]) {
  const from = source => () => readFile(new URL(source, packageUrl))
  const boldFont = from(`700Bold/${family}_700Bold.ttf`)
  // Android finds a font by its file name and iOS by its PostScript name, so the two must agree.
  return [
    { file: `assets/fonts/${family}-Bold.ttf`, make: boldFont },
    { file: `${ANDROID}/assets/fonts/${family}-Bold.ttf`, make: boldFont },
    { file: `assets/fonts/${family}-LICENSE.txt`, make: from('LICENSE_FONT') }
  ]
}

/** Every file that `npm run assets` writes, with a function that makes its content. */
export const CATALOGUE = [
  ...APPEARANCES.flatMap(name =>
    pictureAtScales(`assets/markers/${name}`, MARKERS[name], MARKER_SIZE, [1, 2, 3, 4])
  ),
  ...Object.entries(FONT_PACKAGES).flatMap(fontFiles),
  picture('assets/icon.png', ROUNDED_ICON, 192),

  iconLayer('wolf', FACE),
  iconLayer('wolf_stencil', STENCIL),
  ...Object.entries(ANDROID_DENSITIES).map(([density, scale]) =>
    picture(`${ANDROID}/res/mipmap-${density}/ic_launcher.png`, ROUNDED_ICON, 48 * scale)
  ),

  ...pictureAtScales(`${IOS}/Wolf.imageset/wolf`, BARE_WOLF, 128, [2, 3]),
  {
    file: `${IOS}/AppIcon.appiconset/icon.png`,
    // The App Store refuses an icon with an alpha channel.
    make: () => draw(SQUARE_ICON, 1024).removeAlpha().toBuffer()
  }
]
