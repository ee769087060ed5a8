import sharp from 'sharp'

import { countWrongPixels, makeGradient } from '../test/photos.js'
import { call } from '../test/server/http.js'
import { newInstall } from '../test/server/install.js'

import { expect, test } from './support/fixtures.js'
import { dragOnPhoto } from './support/tour/photo.js'

// Where an element of the editor is drawn, in fractions of the whole photo. `view` is the part of
// the photo that is on show.
async function drawnAt({ page }, testId, view) {
  const [outer, inner] = await Promise.all(
    ['editor-view', testId].map(id => page.getByTestId(id).boundingBox())
  )
  const x = at => view.left + ((at - outer.x) / outer.width) * (view.right - view.left)
  const y = at => view.top + ((at - outer.y) / outer.height) * (view.bottom - view.top)
  return {
    left: x(inner.x),
    top: y(inner.y),
    right: x(inner.x + inner.width),
    bottom: y(inner.y + inner.height)
  }
}

// The mouse moves in whole pixels, so an edit is only near what was meant.
const near = rect =>
  Object.fromEntries(Object.entries(rect).map(([side, at]) => [side, expect.closeTo(at, 1.7)]))

async function dragFrame(phone) {
  await dragOnPhoto(phone, [0, 0], [0.05, 0.25])
  await dragOnPhoto(phone, [1, 0.6], [0.85, 0.6])
  const crop = await drawnAt(phone, 'crop-frame', { left: 0, top: 0, right: 1, bottom: 1 })
  expect(crop).toEqual(near({ left: 0.05, top: 0.25, right: 0.85, bottom: 1 }))
  return crop
}

async function drawBox(phone, crop) {
  await phone.choose('Dæk over')
  await dragOnPhoto(phone, [0.5, 0.2], [0.75, 0.6])
  const box = await drawnAt(phone, 'box', crop)
  expect(box).toEqual(near({ left: 0.45, top: 0.4, right: 0.65, bottom: 0.7 }))
  return box
}

async function startEditing(phone, photo) {
  await phone.openForm()
  await phone.takeFix()
  await phone.pickPhoto(photo)
  await phone.tap('Beskær eller dæk over')
}

async function finishEditing(phone) {
  await phone.tap('Færdig')
  await phone.button('Færdig').waitFor({ state: 'hidden' })
}

async function expectServed(server, edits) {
  const [{ id, photoUrl }] = (await newInstall(server.url).list()).body
  for (const [query, width] of [
    ['', 1600],
    ['?size=small', 480]
  ]) {
    const { body } = await call(server.url + photoUrl + query)
    expect((await sharp(body).metadata()).width).toBe(width)
    expect(await countWrongPixels(body, edits)).toBe(0)
  }
  server.moderation.remove(id)
}

// The browser turns a JPEG as it decodes it, and the app turns a WebP.
for (const [format, orientations] of [
  ['jpeg', [1, 2, 3, 4]],
  ['jpeg', [5, 6, 7, 8]],
  ['webp', [2, 6, 7]]
]) {
  test(`a ${format} in orientation ${orientations.join(', ')} is served as the editor showed it`, async ({
    install,
    server
  }) => {
    const phone = await install()
    for (const orientation of orientations) {
      const jpeg = await makeGradient({ width: 2100, height: 1050, orientation })
      await startEditing(
        phone,
        await sharp(jpeg).keepExif().toFormat(format, { quality: 95, effort: 0 }).toBuffer()
      )
      const crop = await dragFrame(phone)
      const box = await drawBox(phone, crop)
      await finishEditing(phone)
      await phone.send()
      await expectServed(server, { crop, boxes: [box] })
      await phone.tap('Tilbage')
    }
  })
}

// Runs in the page.
const readStoredPhotos = () =>
  new Promise(resolve => {
    indexedDB.open('photos').onsuccess = ({ target: { result: database } }) => {
      const [name] = database.objectStoreNames
      database.transaction(name).objectStore(name).getAll().onsuccess = ({ target }) =>
        resolve(target.result)
    }
  })

test('only the edited photo is stored, outside localStorage, and it can be edited after a restart', async ({
  install,
  server
}) => {
  const phone = await install()
  const { page } = phone
  await startEditing(phone, await makeGradient({ width: 2100, height: 1050 }))
  const crop = await dragFrame(phone)
  await finishEditing(phone)
  await page.reload()
  await phone.tap('Beskær eller dæk over')
  const edits = { crop, boxes: [await drawBox(phone, crop)] }
  await finishEditing(phone)

  await expect.poll(() => page.evaluate(readStoredPhotos)).toHaveLength(1)
  const [uri] = await page.evaluate(readStoredPhotos)
  expect(await countWrongPixels(Buffer.from(uri.split(',')[1], 'base64'), edits)).toBe(0)
  expect(await page.evaluate(() => JSON.stringify(localStorage).length)).toBeLessThan(5000)

  await phone.send()
  await expectServed(server, edits)
  await expect.poll(() => page.evaluate(readStoredPhotos)).toEqual([])
})
