import fc from 'fast-check'
import sharp from 'sharp'

import { phone } from '../../../test/phone/phone'
import { countWrongPixels, makeGradient } from '../../../test/photos'
import { call } from '../../../test/server/http'
import { newInstall } from '../../../test/server/install'
import { startServer } from '../../../test/server/startServer'
import { readPhoto } from '../files'
import { NO_EDITS, planRender, WHOLE } from './geometry'
import { asOriginal, createPhoto, pickOriginal } from '.'

// Nothing here is symmetric. One box reaches out of the crop, and one lies outside it.
const EDITS = {
  crop: { left: 0.05, top: 0.3, right: 0.85, bottom: 0.9 },
  boxes: [
    { left: 0.5, top: 0.4, right: 0.6, bottom: 0.55 },
    { left: 0, top: 0.8, right: 0.3, bottom: 1 },
    { left: 0.9, top: 0, right: 1, bottom: 0.2 }
  ]
}

async function pick(file) {
  phone.gallery.next = await file
  return pickOriginal()
}

const editedBytes = async (original, edits) => readPhoto(await createPhoto(original, edits))

describe('as the server serves it', () => {
  let server
  beforeAll(async () => (server = await startServer()))
  afterAll(() => server.stop())

  test.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %i is cropped and boxed', async orientation => {
    const original = await pick(makeGradient({ width: 2500, height: 500, orientation }))
    const photo = Buffer.from(await editedBytes(original, EDITS))
    const { id } = (await newInstall(server.url).report({ photo })).body

    for (const [query, size] of [
      ['', { width: 1600, height: 240 }],
      ['?size=small', { width: 480, height: 72 }]
    ]) {
      const { body } = await call(`${server.url}/reports/${id}/photo${query}`)
      expect(await sharp(body).metadata()).toMatchObject(size)
      expect(await countWrongPixels(body, EDITS)).toBe(0)
    }
  })
})

test('the count of wrong pixels sees a box or a crop that is a little off', async () => {
  const jpeg = await editedBytes(await pick(makeGradient()), EDITS)
  const [box, ...others] = EDITS.boxes

  for (const edits of [
    { ...EDITS, boxes: [{ ...box, right: box.right + 0.005 }, ...others] },
    { ...EDITS, boxes: [{ ...box, top: box.top + 0.02 }, ...others] },
    { ...EDITS, crop: { ...EDITS.crop, top: 0.25 } }
  ]) {
    expect(await countWrongPixels(jpeg, edits)).toBeGreaterThan(0)
  }
})

test('a crop keeps detail that shrinking the whole photo loses', async () => {
  const [width, height] = [4800, 40]
  const stripes = Buffer.alloc(width * height, Buffer.from([0, 255]))
  const original = await pick(
    sharp(stripes, { raw: { width, height, channels: 1 } })
      .png()
      .toBuffer()
  )
  const contrastOf = async edits =>
    (await sharp(await editedBytes(original, edits)).stats()).channels[0].stdev

  expect(await contrastOf(NO_EDITS)).toBeLessThan(50)
  expect(
    await contrastOf({ crop: { ...WHOLE, left: 0.5, right: 0.7 }, boxes: [] })
  ).toBeGreaterThan(120)
})

test('what a box hides leaves no trace in the file', async () => {
  const box = { left: 0.25, top: 0.25, right: 0.5, bottom: 0.5 }
  const scene = await makeGradient()
  const plate = { create: { width: 200, height: 150, channels: 3, background: 'white' } }
  const files = []
  for (const layers of [[], [{ input: plate, left: 200, top: 150 }]]) {
    const original = await pick(sharp(scene).composite(layers).png().toBuffer())
    files.push(Buffer.from(await editedBytes(original, { crop: WHOLE, boxes: [box] })))
  }

  expect(files[0].equals(files[1])).toBe(true)
})

test('a stored photo is edited as it is, and is not turned again', async () => {
  const original = await pick(makeGradient({ orientation: 6 }))
  const stored = await createPhoto(original, { ...EDITS, crop: WHOLE })

  const jpeg = await editedBytes(await asOriginal(stored), { ...EDITS, boxes: [] })
  expect(await countWrongPixels(jpeg, EDITS)).toBe(0)
})

test('any edits of any image plan whole pixels inside it, and lose no box', () => {
  const side = fc.integer({ min: 1, max: 9000 })
  const span = fc
    .uniqueArray(fc.nat(1000), { minLength: 2, maxLength: 2 })
    .map(ends => [Math.min(...ends) / 1000, Math.max(...ends) / 1000])
  const rect = fc
    .tuple(span, span)
    .map(([[left, right], [top, bottom]]) => ({ left, top, right, bottom }))

  function expectInside({ x, y, width, height }, image) {
    expect([x, y, width, height].every(Number.isInteger)).toBe(true)
    expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0)
    expect(Math.max(x + width - image.width, y + height - image.height)).toBeLessThanOrEqual(0)
  }

  const image = fc.record({ width: side, height: side })
  const property = fc.property(image, fc.nat(8), rect, rect, (decoded, orientation, crop, box) => {
    const plan = planRender(decoded, orientation, { crop, boxes: [WHOLE, box] })
    expectInside(plan.area, decoded)
    plan.boxes.forEach(planned => expectInside(planned, plan))
    expect(plan.boxes[0]).toEqual({ x: 0, y: 0, width: plan.width, height: plan.height })
    expect(Math.max(plan.width, plan.height)).toBeLessThanOrEqual(1600)
  })
  fc.assert(property, { seed: 19, numRuns: 300 })
})
