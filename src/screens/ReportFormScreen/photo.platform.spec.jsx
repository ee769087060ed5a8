import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { screen, waitFor } from '@testing-library/react-native'
import sharp from 'sharp'

import { travel } from '../../../rules/geography'
import { toWholeMinute } from '../../../rules/reportChecks'
import { HOUR, MINUTE } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'
import { isUpright, makePhoto } from '../../../test/photos'
import { call } from '../../../test/server/http'
import * as exifValues from '../../device/photo/exifValues'
import { timeOfStamp } from '../../tools/serverClock'

const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')

const away = metres => travel(phone.location.position, metres, 1)

const GREY = 'Du kan indsende rapporten, men markøren bliver grå.'

// Reads the form's own time, so that a minute passing changes nothing.
function formTime() {
  const { openedAt } = JSON.parse(phone.storage.get(app.storedKeys('draft')[0]))
  return toWholeMinute(timeOfStamp(openedAt))
}

test.each([
  ['1,990 m away', 1990, 0, null, null],
  ['2,010 m away', 2010, 0, 'Fotoet er taget 2,1 km fra din position.', ['Her']],
  ['2 h 59 before', 0, 3 * HOUR - MINUTE, null, null],
  [
    '3 h 01 before',
    0,
    3 * HOUR + MINUTE,
    'Fotoet er taget 3 timer og 1 minut fra det valgte tidspunkt.',
    ['Her', 'Da jeg startede rapporten']
  ]
])('preview and server agree on a photo taken %s', async (_, metres, ago, reason, answers) => {
  await app.startReport()
  await app.pickPhoto(await app.photoTaken(away(metres), formTime() - ago))

  await app.see(reason ? 'Foto matcher ikke' : 'Foto matcher')
  if (reason) {
    await app.see(`${reason} ${GREY}`)
    await app.answerQuestions(...answers)
  }
  expect((await app.sendAndRead(reason ? 'Send' : 'Indsend')).verified).toBe(!reason)
})

test.each([
  ['no metadata', () => makePhoto(), /^Fotoet indeholder ikke sted eller tidspunkt\./],
  ['GPS of 0,0', () => app.photoTaken({ lat: 0, lng: 0 }), /^Fotoet indeholder ikke et sted\./],
  ['no time', () => makePhoto(away(0)), /^Fotoet indeholder ikke et tidspunkt\./]
])('a photo with %s says so and is sent unverified', async (_, photo, reason) => {
  await app.startReport()
  await app.pickPhoto(await photo())

  await app.see(reason)
  expect(await app.sendAndRead()).toMatchObject({ verified: false, photoUrl: expect.any(String) })
})

test('the preview follows the position and the time, and offers the photo’s time', async () => {
  const place = { ...away(10_000), accuracy: 5 }
  await app.openApp()
  await app.openForm()
  await app.pickPhoto(await app.photoTaken(place, Date.now() - 5 * HOUR))

  await app.takeFix()
  await app.see(/^Fotoet er taget 10 km fra din position\. Fotoet er taget [45] timer/)
  await app.tap('Brug fotoets tidspunkt')
  await app.see(`Fotoet er taget 10 km fra din position. ${GREY}`)

  await phone.moveTo(place)
  await app.takeFix()
  await app.see('Foto matcher')
  await app.answerQuestions('Her')
  expect((await app.sendAndRead('Send')).verified).toBe(true)
})

test('a large photo with orientation 6 comes back upright, smaller and with no metadata', async () => {
  await app.startReport()
  await app.pickPhoto(await makePhoto({ width: 1500, height: 2000, orientation: 6, ...away(0) }))

  const { body } = await call(app.server.url + (await app.sendAndRead()).photoUrl)
  const { width, height, exif } = await sharp(body).metadata()
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined })
  expect(await isUpright(body)).toBe(true)
})

test.each([
  ['a cut-off JPEG', async () => (await makePhoto()).subarray(0, 1500)],
  ['an SVG named .jpg', async () => SVG]
])('%s is refused, and the earlier photo stays', async (_, file) => {
  await app.startReport()
  await app.pickPhoto(await app.photoTaken(away(0)))
  await app.pickPhoto(await file())

  await app.see(/^Filen kan ikke læses som et foto/)
  expect((await app.sendAndRead()).verified).toBe(true)
})

test('one stripped copy is kept while it is needed, and none after', async () => {
  const expectFiles = count => waitFor(() => expect(phone.files()).toHaveLength(count))
  await app.startReport()

  await app.pickPhoto(await makePhoto())
  await app.pickPhoto(await app.photoTaken(away(0)))
  await app.pickPhoto(null)
  await app.see('Foto matcher')
  await expectFiles(1)

  await app.tap('Fjern foto')
  await expectFiles(0)

  await app.pickPhoto(await makePhoto())
  phone.network.failNext('POST /reports')
  await app.tap('Indsend')
  await app.see(/^Vi fik ikke svar/)
  await expectFiles(1)
  await app.send('Prøv igen')
  await expectFiles(0)
})

test('a photo that the system has cleared away can be picked again', async () => {
  await app.startReport('Aflivning')
  await app.pickPhoto(await makePhoto())
  phone.clearCache()

  await app.tap('Indsend')
  await app.see('Appens kopi af fotoet er væk. Vælg det igen.')
  await app.pickPhoto(await makePhoto())
  expect((await app.sendAndRead()).kind).toBe('kill')
})

test('a tap on the thumbnail shows the very file that is uploaded', async () => {
  await app.startReport()
  await app.pickPhoto(await app.photoTaken(away(0)))
  await app.tap('Vis fotoet, som andre vil se det')

  const { uri } = screen.getByTestId('full-photo').props.source
  expect((await sharp(readFileSync(fileURLToPath(uri))).metadata()).exif).toBeUndefined()
  expect(phone.files()).toHaveLength(1)
  await app.tap('Luk fotoet')
  expect(screen.queryByTestId('full-photo')).toBeNull()
})

test('the error about a file goes when the photo is removed', async () => {
  await app.startReport()
  await app.pickPhoto(await makePhoto())
  await app.pickPhoto(SVG)
  await app.see(/^Filen kan ikke læses/)

  await app.tap('Fjern foto')
  expect(screen.queryByText(/^Filen kan ikke læses/)).toBeNull()
})

test('a bug in reading a photo is logged, and not blamed on the photo', async () => {
  await app.startReport()
  jest.spyOn(exifValues, 'placeAndTimeOf').mockImplementationOnce(() => {
    throw new TypeError('Broken at 56.2634')
  })
  await app.pickPhoto(await makePhoto())

  await app.see('Noget gik galt. Prøv igen.')
  const logged = app.loggedErrors.splice(0)
  expect(logged).toMatchObject([{ error: 'TypeError' }])
  expect(JSON.stringify(logged)).not.toContain('56.2634')
})
