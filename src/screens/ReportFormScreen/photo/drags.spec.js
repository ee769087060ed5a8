import fc from 'fast-check'

import { NO_EDITS } from '../../../device/photo/geometry'

import { dragBox, dragCrop } from './drags'

// The photo is 400 by 200 dp. Points are `[x, y]` and rectangles `[left, top, right, bottom]`, in dp.
const dp = { x: 1 / 400, y: 1 / 200 }
const point = ([x, y]) => ({ x: x * dp.x, y: y * dp.y })
const drag = (from, to) => ({ from: point(from), to: point(to), dp })
const inDp = ({ left, top, right, bottom }) =>
  [left / dp.x, top / dp.y, right / dp.x, bottom / dp.y].map(Math.round)

// From 100, 50 to 300, 150.
const FRAMED = { crop: { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 }, boxes: [] }

test.each([
  ['a corner, grabbed from beside it', FRAMED, [85, 40], [105, 50], [120, 60, 300, 150]],
  ['an edge, along one axis', FRAMED, [300, 100], [350, 120], [100, 50, 350, 150]],
  ['a corner, no further than the photo', FRAMED, [300, 150], [900, 900], [100, 50, 400, 200]],
  ['a corner, not past the opposite one', FRAMED, [100, 50], [400, 200], [260, 110, 300, 150]],
  ['the whole frame, at its own size', FRAMED, [200, 100], [900, 90], [200, 40, 400, 140]],
  ['a new frame, from outside the old', FRAMED, [60, 190], [10, 20], [10, 20, 60, 190]],
  ['a first frame, from the middle', NO_EDITS, [150, 60], [250, 140], [150, 60, 250, 140]]
])('the crop tool drags %s', (_, edits, from, to, frame) => {
  expect(inDp(dragCrop(edits, drag(from, to)).crop)).toEqual(frame)
})

test.each([
  ['between a drag’s ends', [250, 120], [150, 70], [150, 70, 250, 120]],
  ['around a tap', [200, 100], [200, 100], [176, 76, 224, 124]],
  ['along a stroke', [150, 100], [250, 100], [150, 92, 250, 108]],
  ['to the edges, from beside the photo', [80, 130], [320, 170], [100, 130, 300, 150]]
])('the box tool draws %s', (_, from, to, box) => {
  expect(dragBox(FRAMED, drag(from, to)).boxes.map(inDp)).toEqual([box])
})

test('a tap does not crop, and a drag that misses the photo draws no box', () => {
  expect(dragCrop(FRAMED, drag([100, 50], [102, 52]))).toBe(FRAMED)
  expect(dragBox(FRAMED, drag([120, 20], [280, 40]))).toBe(FRAMED)
})

test('no drags remove a box, or leave a rectangle empty or off the photo', () => {
  const spot = fc.tuple(fc.integer({ min: -60, max: 460 }), fc.integer({ min: -60, max: 260 }))
  const steps = fc.array(fc.tuple(fc.constantFrom(dragBox, dragCrop), spot, spot))

  const property = fc.property(steps, drags => {
    let edits = NO_EDITS
    for (const [tool, from, to] of drags) {
      const { boxes } = edits
      edits = tool(edits, drag(from, to))
      expect(edits.boxes.slice(0, boxes.length)).toEqual(boxes)
    }
    for (const [left, top, right, bottom] of [edits.crop, ...edits.boxes].map(inDp)) {
      expect(Math.min(left, top, 400 - right, 200 - bottom)).toBeGreaterThanOrEqual(0)
      expect(Math.min(right - left, bottom - top)).toBeGreaterThanOrEqual(15)
    }
  })
  fc.assert(property, { seed: 19 })
})
