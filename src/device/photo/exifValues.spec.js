import { execFileSync } from 'node:child_process'

import { placeAndTimeOf } from './exifValues'

const SUMMER_NOON = '2026:07:15 12:00:00'
const HEATH = { GPSLatitude: [56, 15, 0], GPSLongitude: [8, 30, 0] }
const HELSINKI = { GPSLatitude: [60, 10, 0], GPSLongitude: [24, 56, 0] }
const gps = (GPSDateStamp, ...GPSTimeStamp) => ({ GPSDateStamp, GPSTimeStamp })
const takenAt = tags => new Date(placeAndTimeOf(tags).takenAt).toISOString()

test.each([
  ['no position', {}],
  ['0,0', { GPSLatitude: [0, 0, 0], GPSLongitude: [0, 0, 0] }],
  ['empty GPS tags', { GPSLatitude: [NaN, NaN, NaN], GPSLongitude: [NaN, NaN, NaN] }]
])('finds no place in %s', (_, tags) => {
  expect(placeAndTimeOf(tags)).toEqual({ lat: null, lng: null, takenAt: null })
})

test.each([
  ['its own offset', { OffsetTimeOriginal: '-03:30' }, '15:30:00'],
  ['an offset of zero', { OffsetTimeOriginal: '+00:00' }, '12:00:00'],
  [
    'the offset before GPS',
    { OffsetTimeOriginal: '+02:00', ...gps('2026:07:15', 9, 0, 0) },
    '10:00:00'
  ],
  [
    'GPS time when it is from abroad',
    { ...HELSINKI, ...gps('2026:07:15', 8, 59, 58.5) },
    '08:59:58'
  ],
  [
    'GPS time when the camera is set to UTC',
    { ...HEATH, ...gps('2026:07:15', 11, 59, 59) },
    '11:59:59'
  ],
  [
    'GPS time when the camera is on winter time',
    { ...HEATH, ...gps('2026:07:15', 11, 0, 0) },
    '11:00:00'
  ],
  [
    'the camera when its fix is one hour old',
    { ...HEATH, ...gps('2026:07:15', 9, 0, 0) },
    '10:00:00'
  ],
  [
    'the camera when its fix is five hours old',
    { ...HEATH, ...gps('2026:07:15', 5, 0, 0) },
    '10:00:00'
  ],
  ['the phone’s zone when GPS time is stale', gps('2026:07:12', 9, 0, 0), '10:00:00'],
  ['the phone’s zone when GPS time is empty', gps('2026:07:15', NaN, NaN, NaN), '10:00:00'],
  ['the phone’s zone when the offset is blank', { OffsetTimeOriginal: '   :  ' }, '10:00:00']
])('times a summer photo by %s', (_, tags, utc) => {
  expect(takenAt({ DateTimeOriginal: SUMMER_NOON, ...tags })).toBe(`2026-07-15T${utc}.000Z`)
})

test.each([
  ['decimal minutes', [56, 18.75, NaN]],
  ['decimal degrees', [56.3125, NaN, NaN]]
])('reads a position in %s, with 0/0 for the rest', (_, GPSLatitude) => {
  expect(placeAndTimeOf({ ...HEATH, GPSLatitude })).toMatchObject({ lat: 56.3125, lng: 8.5 })
})

test.each([
  [{ CreateDate: SUMMER_NOON }, '10:00:00'],
  [{ CreateDate: SUMMER_NOON, OffsetTimeDigitized: '+01:00' }, '11:00:00'],
  [{ DateTimeOriginal: '0000:00:00 00:00:00', CreateDate: SUMMER_NOON }, '10:00:00'],
  [{ ModifyDate: SUMMER_NOON }, '10:00:00'],
  [{ DateTimeOriginal: SUMMER_NOON, ModifyDate: '2026:07:15 20:00:00' }, '10:00:00'],
  [{ ...gps('2026:07:15', 7, 30, NaN), ModifyDate: SUMMER_NOON }, '07:30:00'],
  [{ DateTimeOriginal: '2026:07:16 24:04:20' }, '22:04:20'],
  [{ DateTimeOriginal: `${SUMMER_NOON}+0000` }, '12:00:00'],
  [{ DateTimeOriginal: `${SUMMER_NOON} -03:30` }, '15:30:00'],
  [{ DateTimeOriginal: '2026-07-15T12:00:00.250Z' }, '12:00:00']
])('reads %j as %s UTC', (tags, utc) => {
  expect(takenAt(tags)).toBe(`2026-07-15T${utc}.000Z`)
})

test('times a winter photo by the winter offset', () => {
  expect(takenAt({ DateTimeOriginal: '2026:01:15 12:00:00' })).toBe('2026-01-15T11:00:00.000Z')
})

test.each(['0000:00:00 00:00:00', '    :  :     :  :  ', '2026:02:30 12:00:00'])(
  'finds no time in "%s"',
  DateTimeOriginal => expect(placeAndTimeOf({ DateTimeOriginal }).takenAt).toBeNull()
)

// A process cannot change its zone from inside Jest, so this one starts another.
test('keeps to the offset on a phone set to UTC', () => {
  const script = `
    import { placeAndTimeOf } from './src/device/photo/exifValues.js'
    const times = ['+02:00', undefined].map(OffsetTimeOriginal =>
      new Date(placeAndTimeOf({ DateTimeOriginal: '${SUMMER_NOON}', OffsetTimeOriginal }).takenAt))
    console.log(JSON.stringify(times))`
  const printed = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    env: { TZ: 'UTC' }
  })

  expect(JSON.parse(printed)).toEqual(['2026-07-15T10:00:00.000Z', '2026-07-15T12:00:00.000Z'])
})
