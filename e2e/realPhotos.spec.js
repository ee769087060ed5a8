import sharp from 'sharp'

import { call } from '../test/server/http.js'
import { newInstall } from '../test/server/install.js'

import { expect, test } from './support/fixtures.js'
import { REAL_PHOTOS } from './support/realPhotos.js'

const parseExifTime = (text, zone) =>
  Date.parse(text.slice(0, 19).replace(/:(\d\d):(\d\d) /, '-$1-$2T') + zone)

// The phone in these tests is set to UTC.
function timeOf({ dateTimeOriginal, offsetTimeOriginal, gpsDateTime }) {
  if (!dateTimeOriginal) return null
  const byCamera = parseExifTime(dateTimeOriginal, offsetTimeOriginal ?? 'Z')
  const bySatellite = !offsetTimeOriginal && gpsDateTime ? parseExifTime(gpsDateTime, 'Z') : NaN
  return Math.abs(bySatellite - byCamera) <= 14 * 3_600_000 ? bySatellite : byCamera
}

const hasMetadata = async jpeg => {
  const { exif, xmp, iptc, orientation } = await sharp(jpeg).metadata()
  return Boolean(exif ?? xmp ?? iptc ?? orientation)
}

const thumbnail = file =>
  sharp(file, { failOn: 'error' })
    .autoOrient()
    .resize(16, 16, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer()

async function expectUpright(jpeg, original, { mime, width, height }) {
  const served = await sharp(jpeg).metadata()
  expect(served.width / served.height).toBeCloseTo(width / height, 1)

  // The server in this process has switched off sharp's readers for the other formats.
  if (!['image/jpeg', 'image/png', 'image/webp'].includes(mime)) return
  const [ours, theirs] = await Promise.all([jpeg, original].map(thumbnail))
  const difference = ours.reduce((sum, level, index) => sum + Math.abs(level - theirs[index]), 0)
  expect(difference / ours.length).toBeLessThan(12)
}

for (const { name, expected, read } of REAL_PHOTOS) {
  test(`${name} is read right, and comes back upright with no metadata`, async ({
    install,
    server
  }) => {
    const phone = await install({ timezoneId: 'UTC' })
    const uploads = await phone.watchUploads()
    await phone.report({ photo: read() })

    const [form] = uploads
    const numberOf = (field, parse) => (form.has(field) ? parse(form.get(field)) : null)
    const near = (value, digits) => (value === null ? null : expect.closeTo(value, digits))
    expect({
      lat: numberOf('exifLat', Number),
      lng: numberOf('exifLng', Number),
      time: numberOf('exifTakenAt', Date.parse)
    }).toEqual({
      lat: near(expected.lat, 6),
      lng: near(expected.lng, 6),
      time: near(timeOf(expected), -3.4)
    })

    const [{ photoUrl }] = (await newInstall(server.url).list()).body
    const { body: served } = await call(server.url + photoUrl)
    const uploaded = Buffer.from(await form.get('photo').arrayBuffer())
    expect(await Promise.all([uploaded, served].map(hasMetadata))).toEqual([false, false])
    await expectUpright(served, read(), expected)
  })
}
