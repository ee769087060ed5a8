import fc from 'fast-check'
import sharp from 'sharp'

import { makePhoto } from '../../../test/photos'
import { placeAndTimeOf } from './exifValues'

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

// `iloc` boxes that locate item 1 at `at`, or at the start of the `idat` box.
const ILOCS = {
  'its extent': (at, length) => [hex('00000000 4400 0001 0001 0000 0001'), word(at), word(length)],
  'a base offset': (at, length) => [
    hex('00000000 4440 0002 0007 0000 00000000 0002 00000001 00000001 00000002 00000001 0001 0000'),
    ...[word(at - 3), hex('0001'), word(3), word(length)]
  ],
  'a base offset, in version 2': (at, length) => [
    hex('02000000 0444 00000001 00000001 0000 0000'),
    ...[word(at), hex('0001 00000000'), word(length)]
  ],
  'the idat box': (_, length) => [
    hex('01000000 4400 0001 0001 0001 0000 0001 00000000'),
    word(length)
  ]
}

// A HEIC with no picture: the nine brands of iOS 18, and one item, which is the JPEG's EXIF.
function heicAround(jpeg, iloc) {
  const exif = Buffer.concat([word(6), jpeg.subarray(jpeg.indexOf('Exif\0\0'))])
  const isInIdat = iloc === ILOCS['the idat box']
  const head = at =>
    Buffer.concat([
      box('ftyp', 'heic', word(0), 'mif1MiHBMiHAheixMiHEMiPrmiafheictmap'),
      box(
        'meta',
        word(0),
        box('iinf', hex('00000000 0001'), box('infe', hex('02000000 0001 0000'), 'Exif\0')),
        box('iloc', ...iloc(at, exif.length)),
        isInIdat ? box('idat', exif) : ''
      )
    ])
  return Buffer.concat([head(head(8).length + 8), box('mdat', isInIdat ? '' : exif)])
}

test('reads a JPEG whose other tags are not UTF-8', async () => {
  const jpeg = await makePhoto(TAKEN)
  jpeg.write('Søren', jpeg.indexOf('Testkamera'), 'latin1')

  expect(await readTags(new Uint8Array(jpeg))).toMatchObject(TAGS)
})

test.each(Object.entries(ILOCS))('reads a HEIC whose EXIF is found by %s', async (_, iloc) => {
  const heic = heicAround(await makePhoto(TAKEN), iloc)
  expect(await readTags(new Uint8Array(heic))).toMatchObject(TAGS)
})

describe.each(['png', 'webp', 'avif'])('a %s', format => {
  let file
  beforeAll(async () => {
    const jpeg = await makePhoto({ width: 16, height: 16, ...TAKEN })
    file = new Uint8Array(await sharp(jpeg).keepExif().toFormat(format).toBuffer())
  })

  test('is read', async () => {
    expect(await readTags(file)).toMatchObject(TAGS)
  })

  test('with any damage gives tags or none, and never an error', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.constantFrom(0, 1, 255), fc.nat(), async (at, byte, cut) => {
        const damaged = file.slice(0, cut % (2 * file.length))
        damaged[at % file.length] = byte
        expect(placeAndTimeOf(await readTags(damaged))).toHaveProperty('takenAt')
      }),
      { seed: 3, numRuns: 300 }
    ))
})

test('finds no tags in a file of an unknown kind', async () => {
  expect(await readTags(new Uint8Array(100))).toEqual({})
})
