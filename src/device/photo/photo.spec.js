import { randomBytes } from 'node:crypto'
import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { Platform } from 'react-native'
import sharp from 'sharp'

import { folders, listBackedUpFiles } from '../../../test/phone/disk'
import { phone } from '../../../test/phone/phone'
import { isUpright, makePhoto } from '../../../test/photos'
import { chooseFromGallery } from './gallery'
import { sweepFiles } from '../files'
import { createPhoto, discardPhoto, photoUri, pickOriginal, restorePhotos } from '.'

const HEATH = { lat: 56.2634, lng: 8.4812 }
const AT_HEATH = { lat: expect.closeTo(HEATH.lat, 5), lng: expect.closeTo(HEATH.lng, 5) }
const SUMMER_NOON = { dateTimeOriginal: '2026:07:15 12:00:00' }
const TEN_UTC = Date.parse('2026-07-15T10:00Z')

async function pick(file) {
  phone.gallery.next = await file
  return createPhoto(await pickOriginal())
}

const pathOf = photo => fileURLToPath(photoUri(photo))
const bytesOf = photo => readFileSync(pathOf(photo))
const plain = (width, height, options) =>
  sharp({ create: { width, height, channels: 4, background: '#0000', ...options } })

test('reads place and time, and keeps only a small copy that has neither', async () => {
  const photo = await pick(makePhoto({ width: 4000, height: 3000, ...HEATH, ...SUMMER_NOON }))

  expect(photo.exif).toEqual({ ...AT_HEATH, takenAt: TEN_UTC })
  const { format, width, height, exif, xmp } = await sharp(bytesOf(photo)).metadata()
  expect({ format, width, height, exif, xmp }).toEqual({
    format: 'jpeg',
    width: 1600,
    height: 1200
  })
  expect(phone.files()).toEqual([pathOf(photo)])
})

test.each([
  ['an offset', { offset: '+03:00' }],
  ['GPS time', { gpsTime: '2026:07:15 09:00:00' }]
])('times a photo from abroad by %s', async (_, zone) => {
  const { exif } = await pick(makePhoto({ ...SUMMER_NOON, lat: 60.17, lng: 24.94, ...zone }))
  expect(exif.takenAt).toBe(Date.parse('2026-07-15T09:00Z'))
})

test('takes GPS of 0,0 for no position', async () => {
  const { exif } = await pick(makePhoto({ lat: 0, lng: 0, ...SUMMER_NOON }))
  expect(exif).toEqual({ lat: null, lng: null, takenAt: TEN_UTC })
})

test('loses only the position when Android may not reveal it', async () => {
  phone.gallery.allowsMediaLocation = false
  const { exif } = await pick(makePhoto({ ...HEATH, ...SUMMER_NOON }))

  const place = Platform.select({ android: { lat: null, lng: null }, ios: AT_HEATH })
  expect(exif).toEqual({ ...place, takenAt: TEN_UTC })
})

test.each([1, 2, 3, 4, 5, 6, 7, 8])('turns orientation %i upright', async orientation => {
  const jpeg = bytesOf(await pick(makePhoto({ width: 2000, height: 1000, orientation })))

  expect(await isUpright(jpeg)).toBe(true)
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1600, height: 800 })
})

test('reads a WebP and turns it upright', async () => {
  const jpeg = await makePhoto({ orientation: 6, ...HEATH, ...SUMMER_NOON })
  const photo = await pick(sharp(jpeg).keepExif().webp().toBuffer())

  expect(photo.exif).toEqual({ ...AT_HEATH, takenAt: TEN_UTC })
  expect(await isUpright(bytesOf(photo))).toBe(true)
})

test('puts a transparent PNG on white, at its own size', async () => {
  const photo = await pick(plain(40, 30).png().toBuffer())

  const { data, info } = await sharp(bytesOf(photo)).raw().toBuffer({ resolveWithObject: true })
  expect(info).toMatchObject({ width: 40, height: 30 })
  expect(Math.min(...data)).toBeGreaterThan(250)
  expect(photo.exif).toEqual({ lat: null, lng: null, takenAt: null })
})

test('lowers the quality of a photo that compresses badly', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 17 }
  const grainy = await plain(1600, 1200, { channels: 3, noise }).png().toBuffer()
  expect((await sharp(grainy).jpeg({ quality: 80 }).toBuffer()).length).toBeGreaterThan(400_000)

  expect(bytesOf(await pick(grainy)).length).toBeLessThanOrEqual(400_000)
  expect(phone.files()).toHaveLength(1)
})

test('takes a motion photo, whose video follows the JPEG', async () => {
  const photo = await pick(Buffer.concat([await makePhoto(), randomBytes(5000)]))
  expect(await isUpright(bytesOf(photo))).toBe(true)
})

test('takes a Samsung panorama, which has a trailer in place of its end marker', async () => {
  const pixels = (await makePhoto({ ...HEATH, ...SUMMER_NOON })).subarray(0, -2)
  const photo = await pick(
    Buffer.concat([pixels, Buffer.from('\0\0Image_UTC_DataSEFH\0\0\0\0SEFT')])
  )

  expect(photo.exif).toEqual({ ...AT_HEATH, takenAt: TEN_UTC })
  expect(await isUpright(bytesOf(photo))).toBe(true)
})

test.each([
  ['its time only in CreateDate', { IFD2: { DateTimeDigitized: '2026:07:15 12:00:00' } }],
  ['its time only in ModifyDate', { IFD0: { DateTime: '2026:07:15 12:00:00' } }],
  ['an offset in its time', { IFD2: { DateTimeOriginal: '2026:07:15 10:00:00+0000' } }]
])('reads a photo with %s, and with seconds of 0/0', async (_, time) => {
  const IFD3 = { GPSLatitude: '56/1 15804/1000 0/0', GPSLongitude: '8/1 28872/1000 0/0' }
  const { exif } = await pick(
    plain(40, 30)
      .withExif({ ...time, IFD3 })
      .jpeg()
      .toBuffer()
  )

  expect(exif).toEqual({ ...AT_HEATH, takenAt: TEN_UTC })
})

test.each([
  ['a cut-off JPEG', 'unreadable', async () => (await makePhoto(HEATH)).subarray(0, -500)],
  [
    'an SVG',
    'unreadable',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')
  ],
  ['an empty file', 'unreadable', () => Buffer.alloc(0)],
  ['over 30 MB', 'too_large', () => Buffer.alloc(30_000_001)],
  ['108 megapixels', 'too_large', () => plain(12_000, 9000).jpeg().toBuffer()]
])('refuses %s as %s, and keeps no copy', async (_, reason, makeFile) => {
  await expect(pick(makeFile())).rejects.toMatchObject({ reason })
  expect(phone.files()).toEqual([])
})

test('returns null on cancel, and a reason when the picker fails', async () => {
  expect(await pickOriginal()).toBeNull()

  phone.gallery.isBroken = true
  await expect(pick(makePhoto())).rejects.toMatchObject({ reason: 'unavailable' })
})

test('discards a photo, even twice', async () => {
  const photo = await pick(makePhoto())
  await discardPhoto(photo)
  expect(phone.files()).toEqual([])

  jest.spyOn(console, 'error').mockImplementationOnce(() => {})
  await expect(discardPhoto(photo)).resolves.toBeUndefined()
})

test('sweeps a picker’s copy that a killed app left, and nothing else', async () => {
  const photo = await pick(makePhoto(HEATH))
  await chooseFromGallery()
  const stranger = join(folders.temporary, 'map-tiles.db')
  writeFileSync(stranger, '')
  expect(phone.files()).toHaveLength(3)

  await sweepFiles()
  expect(phone.files().sort()).toEqual([stranger, pathOf(photo)].sort())
})

test('a photo outlasts the caches, stays out of backups, and names no path', async () => {
  const photo = await pick(makePhoto())
  for (const folder of [folders.cache, folders.temporary])
    rmSync(folder, { recursive: true, force: true })

  expect(await restorePhotos([photo])).toEqual([photo])
  expect(listBackedUpFiles()).toEqual([])
  expect(JSON.stringify(photo)).not.toContain('/')
})

test('a launch keeps only the drafts’ photos, and tells which are gone', async () => {
  expect(await restorePhotos([{ id: 'from-before' }])).toEqual([])
  const [kept, lost] = [await pick(makePhoto()), await pick(makePhoto())]
  await pick(makePhoto())
  rmSync(pathOf(lost))

  expect(await restorePhotos([lost, kept])).toEqual([kept])
  expect(phone.files()).toEqual([pathOf(kept)])
})
