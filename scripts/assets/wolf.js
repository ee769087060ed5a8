const PETROL = '#0B4F63'
const SNOW = '#F8FAFB'
const FROST = '#CDE6EF'
const ICE = '#8FC3D5'
const SHADE = '#4F93AA'
const INK = '#062B37'

// The right half of a face 100 units tall, centred on the origin. The left half mirrors it.
const OUTLINE = '0,-25 13,-27 34,-50 39,-19 37,-12 47,6 40,7 44,19 24,31 11,47 0,50'
const INNER_EAR = '21,-25 31,-38 33,-19'
const EYE = '9,3 14,-4 26,-8 21,1'
const EYE_AND_MUZZLE = '9,3 14,-4 26,-8 21,1 13,2.4 16.5,32 14.5,38'
const NOSE = '0,29 7.5,29 8,33 2.5,39 0,39'

const mirror = points => points.replace(/([\d.]+),/g, '-$1,')
const bothHalves = points => `M${points}Z M${mirror(points)}Z`

export const FACE = [
  [FROST, OUTLINE],
  [ICE, '13,-27 34,-50 39,-19 37,-12'],
  [SNOW, '0,-25 13,-27 37,-12 26,-8 14,-4 9,3 15,35 11,47 0,50'],
  [ICE, '0,-25 7,-15 0,6'],
  [ICE, '21,1 26,-8 37,-12 47,6 40,7'],
  [SHADE, '9,3 21,1 15,35'],
  [ICE, '21,1 24,31 11,47 15,35'],
  [INK, INNER_EAR],
  [INK, EYE],
  [INK, NOSE]
].map(([colour, points]) => ({ colour, path: bothHalves(points) }))

/** The face in one colour, for Android's themed icons. Even-odd filling cuts out the features. */
export const STENCIL = [
  { colour: SNOW, path: [OUTLINE, INNER_EAR, EYE_AND_MUZZLE, NOSE].map(bothHalves).join(' ') }
]

const FACE_SVG = FACE.map(({ colour, path }) => `<path fill="${colour}" d="${path}"/>`).join('')

const svg = content =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${content}</svg>`

const onPetrol = cornerRadius =>
  svg(`
    <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${PETROL}"/>
    <g transform="scale(.7)">${FACE_SVG}</g>`)

export const BARE_WOLF = svg(FACE_SVG)
export const SQUARE_ICON = onPetrol(0)
export const ROUNDED_ICON = onPetrol(22)

const drawablePath = ({ colour, path }) =>
  `<path android:fillColor="${colour}" android:fillType="evenOdd" android:pathData="${path}" />`

/** One layer of an adaptive icon, scaled to stay inside the 66 dp circle that no launcher crops. */
export const adaptiveIconLayer = shapes => `<!-- Made by npm run assets. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="54" android:translateY="54" android:scaleX="0.5" android:scaleY="0.5">
        ${shapes.map(drawablePath).join('\n        ')}
    </group>
</vector>
`
