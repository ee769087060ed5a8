import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { StyleSheet } from 'react-native'

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import sharp from 'sharp'

import { exifClock } from '../../../../demo/exifTags'
import { travel } from '../../../../rules/geography'
import { toWholeMinute } from '../../../../rules/reportChecks'
import { HOUR, MINUTE } from '../../../../rules/time'
import * as app from '../../../../test/app'
import { blobUtil } from '../../../../test/phone/blobUtil'
import { phone } from '../../../../test/phone/phone'
import { countWrongPixels, isUpright, makeGradient, makePhoto } from '../../../../test/photos'
import { call } from '../../../../test/server/http'
import * as exifValues from '../../../device/photo/exifValues'
import { NO_EDITS, relativeTo } from '../../../device/photo/geometry'
import { timeOfStamp } from '../../../tools/serverClock'

const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')

const away = metres => travel(phone.location.position, metres, 1)

const GREY = 'Du kan indsende rapporten, men markøren bliver grå.'

const expectFiles = count => waitFor(() => expect(phone.files()).toHaveLength(count))

// Reads the form's own time, so that a minute passing changes nothing.
function formTime() {
  const { openedAt } = JSON.parse(phone.storage.get(app.storedKeys('draft')[0]))
  return toWholeMinute(timeOfStamp(openedAt))
}

test.each([
  ['1,990 m away', 1990, 0, null, null],
  ['2,010 m away', 2010, 0, 'Fotoet er taget 2,1 km fra din position.', /^Her, hvor jeg står, /],
  ['2 h 59 before', 0, 3 * HOUR - MINUTE, null, /^Lige nu/],
  [
    '3 h 01 before',
    0,
    3 * HOUR + MINUTE,
    'Fotoet er taget 3 timer og 1 minut fra det valgte tidspunkt.',
    /^Lige nu/
  ]
])('preview and server agree on a photo taken %s', async (_, metres, ago, reason, answer) => {
  await app.startReport()
  await app.pickPhoto(await app.photoTaken(away(metres), formTime() - ago))

  await app.see(reason ? 'Foto matcher ikke' : 'Foto matcher')
  if (reason) await app.see(`${reason} ${GREY}`)
  if (answer) await app.tap('Indsend')
  expect((await app.sendAndRead(answer ?? 'Indsend')).verified).toBe(!reason)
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
  expect((await app.sendAndRead()).verified).toBe(true)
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

test('a photo whose file has gone can be picked again', async () => {
  await app.startReport('Aflivning')
  await app.pickPhoto(await makePhoto())
  rmSync(phone.files()[0])

  await app.tap('Indsend')
  await app.tap('Offentliggør')
  await app.see('Appens kopi af fotoet er væk. Vælg det igen.')
  await app.tap('Ret rapporten')
  await app.pickPhoto(await makePhoto())
  expect((await app.sendAndRead()).kind).toBe('kill')
})

test('a tap on the photo shows the very file that is uploaded', async () => {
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

test('a photo that is ready only after the form has closed is not kept', async () => {
  await app.openApp()
  await app.openForm()
  const write = jest.spyOn(blobUtil, 'writeFile')
  let choose
  phone.gallery.next = new Promise(resolve => (choose = resolve))
  await app.tap(/^Vælg foto/)
  await app.tap('Tilbage')

  phone.gallery.next = await makePhoto()
  choose(phone.gallery.next)
  await waitFor(() => expect(write).toHaveBeenCalled())
  await write.mock.results[0].value
  write.mockRestore()
  await expectFiles(0)
})

describe('the editor', () => {
  const CANVAS = { width: 390, height: 600 }
  const CROP = { left: 0.25, top: 0.5, right: 1, bottom: 1 }
  const PLATE = { left: 0.4, top: 0.6, right: 0.7, bottom: 0.8 }
  const FACE = { left: 0.8, top: 0.55, right: 0.9, bottom: 0.7 }

  const touch = (event, nativeEvent) =>
    act(async () => screen.getByTestId('editor-canvas').props[event]({ nativeEvent }))

  // Points are `[x, y]`, in fractions of the part of the photo that is on show.
  async function drag(from, to, { fingers = 1 } = {}) {
    const view = StyleSheet.flatten(screen.getByTestId('editor-view').props.style)
    const at = ([across, down]) => {
      const x = CANVAS.width / 2 + (across - 0.5) * view.width
      const y = CANVAS.height / 2 + (down - 0.5) * view.height
      return { locationX: x, locationY: y, pageX: x, pageY: y + 80, touches: Array(fingers) }
    }
    await touch('onResponderGrant', at(from))
    await touch('onResponderStart', at(from))
    await touch('onResponderMove', at(to))
    await touch('onResponderRelease', at(to))
  }

  async function drawBox(box, view = NO_EDITS.crop) {
    const { left, top, right, bottom } = relativeTo(view, box)
    await app.choose('Dæk over')
    await drag([left, top], [right, bottom])
  }

  async function openEditor() {
    await app.tap('Beskær eller dæk over')
    fireEvent(await screen.findByTestId('editor-canvas'), 'layout', {
      nativeEvent: { layout: CANVAS }
    })
  }

  const expectClosed = () =>
    waitFor(() => expect(screen.queryByTestId('editor-canvas')).not.toBeOnTheScreen())

  async function finish() {
    await app.tap('Færdig')
    await expectClosed()
  }

  async function startEditing() {
    await app.startReport('Aflivning')
    await app.pickPhoto(
      await makeGradient({ orientation: 6, ...away(0), ...exifClock(Date.now()) })
    )
    await openEditor()
  }

  // The one file on the phone, which is also the one on show.
  async function expectStored(edits) {
    await expectFiles(1)
    const [file] = phone.files()
    expect(fileURLToPath(screen.getByTestId('whole-photo').props.source.uri)).toBe(file)
    expect(await countWrongPixels(readFileSync(file), edits)).toBe(0)
  }

  test('keeps earlier edits when it is used again, also after a restart, and the photo still matches', async () => {
    await startEditing()
    await drawBox(PLATE)
    await finish()
    await expectStored({ ...NO_EDITS, boxes: [PLATE] })

    await openEditor()
    expect(screen.getAllByTestId('box')).toHaveLength(1)
    await drag([0, 0], [CROP.left, CROP.top])
    await finish()
    await expectStored({ crop: CROP, boxes: [PLATE] })

    await app.restartApp()
    await openEditor()
    expect(app.button('Fortryd')).toBeDisabled()
    await drawBox(FACE, CROP)
    await finish()
    await app.see('Foto matcher')

    const { verified, photoUrl } = await app.sendAndRead()
    const { body } = await call(app.server.url + photoUrl)
    expect(verified).toBe(true)
    expect(await countWrongPixels(body, { crop: CROP, boxes: [PLATE, FACE] })).toBe(0)
    await expectFiles(0)
  })

  test('undoes one step at a time, even one from its last use, and a pinch draws nothing', async () => {
    await startEditing()
    await drag([0, 0], [CROP.left, CROP.top])
    await drawBox(PLATE, CROP)
    await drawBox(FACE, CROP)
    await drag([0.1, 0.1], [0.9, 0.9], { fingers: 2 })
    await app.tap('Fortryd')
    await finish()
    await expectStored({ crop: CROP, boxes: [PLATE] })

    await openEditor()
    await app.tap('Fortryd')
    await app.tap('Fortryd')
    await finish()
    await expectStored(NO_EDITS)
  })

  test('changes nothing on "Annullér", keeps its boxes on Back, and starts afresh with another photo', async () => {
    await startEditing()
    await drawBox(PLATE)
    await finish()

    await openEditor()
    await app.tap('Fortryd')
    await drawBox(FACE)
    await app.tap('Annullér')
    await expectClosed()
    await expectStored({ ...NO_EDITS, boxes: [PLATE] })

    await openEditor()
    await drawBox(FACE)
    await phone.pressBack()
    await expectClosed()
    await expectStored({ ...NO_EDITS, boxes: [PLATE, FACE] })

    await app.pickPhoto(await makeGradient())
    await openEditor()
    expect(screen.queryByTestId('box')).toBeNull()
  })

  test('stays open with its edits if the disk is full', async () => {
    await startEditing()
    await drawBox(PLATE)
    jest.spyOn(blobUtil, 'writeFile').mockImplementationOnce(async path => {
      writeFileSync(path, 'The first part')
      throw new Error('No space left on device')
    })
    await app.tap('Færdig')
    await app.see(/^Fotoet kunne ikke gemmes/)

    await finish()
    await expectStored({ ...NO_EDITS, boxes: [PLATE] })
  })
})
