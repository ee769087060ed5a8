import { makePhoto } from '../../../test/photos'

const TAKEN = { lat: 56.25, lng: -8.5, dateTimeOriginal: '2026:07:15 12:00:00' }
const TAGS = { latitude: 56.25, longitude: -8.5, DateTimeOriginal: TAKEN.dateTimeOriginal }

// exifr looks at its surroundings once, as it loads.
function loadAsOnAPhone() {
  const { Buffer, TextDecoder } = global
  Object.assign(global, {
    navigator: { product: 'ReactNative' },
    Buffer: undefined,
    TextDecoder: undefined
  })
  try {
    return require('./readTags').readTags
  } finally {
    Object.assign(global, { Buffer, TextDecoder })
  }
}

const readTags = loadAsOnAPhone()

const word = number => Buffer.from(number.toString(16).padStart(8, '0'), 'hex')
const hex = text => Buffer.from(text.replaceAll(' ', ''), 'hex')

function box(kind, ...contents) {
  const body = Buffer.concat([kind, ...contents].map(part => Buffer.from(part)))
  return Buffer.concat([word(body.length + 4), body])
}

// A HEIC with no picture: the nine brands of iOS 18, and one item, which is the JPEG's EXIF.
function heicAround(jpeg) {
  const exif = Buffer.concat([word(6), jpeg.subarray(jpeg.indexOf('Exif\0\0'))])
  const head = offset =>
    Buffer.concat([
      box('ftyp', 'heic', word(0), 'mif1MiHBMiHAheixMiHEMiPrmiafheictmap'),
      box(
        'meta',
        word(0),
        box('iinf', hex('00000000 0001'), box('infe', hex('02000000 0001 0000'), 'Exif\0')),
        box('iloc', hex('00000000 4400 0001 0001 0000 0001'), word(offset), word(exif.length))
      )
    ])
  return Buffer.concat([head(head(0).length + 8), box('mdat', exif)])
}

test('reads a JPEG whose other tags are not UTF-8', async () => {
  const jpeg = await makePhoto(TAKEN)
  jpeg.write('Søren', jpeg.indexOf('Testkamera'), 'latin1')

  expect(await readTags(new Uint8Array(jpeg))).toMatchObject(TAGS)
})

test('reads a HEIC from iOS 18', async () => {
  const heic = heicAround(await makePhoto(TAKEN))
  expect(await readTags(new Uint8Array(heic))).toMatchObject(TAGS)
})

test('finds no tags in a file of an unknown kind', async () => {
  expect(await readTags(new Uint8Array(100))).toEqual({})
})
