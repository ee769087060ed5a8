import { project } from '../../tools/mercator'
import { clamp } from '../../tools/numbers'

// A box is `{ x, y, width, height }` in dp on the projected world, with `x` and `y` at its centre.

export const distanceBetween = (one, other) =>
  Math.sqrt((one.x - other.x) ** 2 + (one.y - other.y) ** 2)

export const overlap = (one, other, gap = 0) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 + gap &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2 + gap

// The screen's box, with the boxes of its `controls`.
export function frameOf(view, size, controls) {
  const { x, y } = project(view, view.zoom)
  const toBox = ({ left, top, width, height }) => ({
    x: x + left + (width - size.width) / 2,
    y: y + top + (height - size.height) / 2,
    width,
    height
  })
  return { x, y, width: size.width, height: size.height, controls: controls.map(toBox) }
}

export const isCovered = (box, frame) => frame.controls.some(control => overlap(box, control))

// The nearest place where all of `box` shows. A group that is cut by the screen's edge or by a
// control could lose its red toe.
export function moveIntoSight({ x, y, width, height }, frame) {
  const [roomX, roomY] = [(frame.width - width) / 2, (frame.height - height) / 2]
  const inFrame = (x, y) => ({
    x: clamp(x, frame.x - roomX, frame.x + roomX),
    y: clamp(y, frame.y - roomY, frame.y + roomY),
    width,
    height
  })
  const box = inFrame(x, y)
  if (!isCovered(box, frame)) return box

  // The nearest free place lies straight beside a control, or in a corner between two.
  const [columns, rows] = [[box.x], [box.y]]
  for (const control of frame.controls) {
    const [reachX, reachY] = [(control.width + width) / 2 + 1, (control.height + height) / 2 + 1]
    columns.push(control.x - reachX, control.x + reachX)
    rows.push(control.y - reachY, control.y + reachY)
  }

  let [nearest, shortest] = [box, Infinity]
  for (const column of columns) {
    for (const row of rows) {
      const spot = inFrame(column, row)
      const distance = distanceBetween(spot, box)
      if (distance < shortest && !isCovered(spot, frame)) [nearest, shortest] = [spot, distance]
    }
  }
  return nearest
}
