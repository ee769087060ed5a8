import { Platform } from 'react-native'
import { Images } from 'react-native-nitro-image'

import { planRender } from './geometry'

const WHITE = { r: 1, g: 1, b: 1 }
// The bytes 0, 0, 0, 255 on a little-endian processor, which every phone has.
const OPAQUE_BLACK = 0xff000000

// Resolves to `{ width, height, toJpeg(quality) }` for the small, upright, edited photo.
export async function render({ bytes, orientation }, edits) {
  // Both phones read the size and the format from the bytes.
  const file = { buffer: bytes.buffer, width: 0, height: 0, imageFormat: 'jpg' }
  const original = await Images.loadFromEncodedImageDataAsync(file)
  // iOS applies the orientation as it draws; Android's decoder ignores it.
  const plan = planRender(original, Platform.OS === 'android' ? orientation : null, edits)

  const small = await cutAndShrink(original, plan).finally(() => original.dispose())
  const mirrored = plan.isMirrored ? await small.mirrorHorizontallyAsync() : small
  const upright = plan.degrees ? await mirrored.rotateAsync(plan.degrees) : mirrored
  const photo = plan.boxes.length > 0 ? await drawOver(upright, await overlayOf(plan)) : upright

  const toJpeg = async quality =>
    new Uint8Array((await photo.toEncodedImageDataAsync('jpg', quality)).buffer)
  return { width: plan.width, height: plan.height, toJpeg }
}

async function cutAndShrink(original, { area, size: { width, height } }) {
  const isWhole = area.width === original.width && area.height === original.height
  const part = isWhole ? original : await cut(original, area)
  // Drawn on white, since JPEG turns transparency black. The background has an alpha channel
  // because Android otherwise gives it only 16-bit colour.
  const background = await Images.createBlankImageAsync(width, height, true, WHITE)
  return drawOver(background, await part.resizeAsync(width, height))
}

// iOS crops the stored pixels and forgets their orientation. A resize to the same size applies the
// orientation first, and does nothing on Android.
async function cut(image, { x, y, width, height }) {
  const redrawn = await image.resizeAsync(image.width, image.height)
  return redrawn.cropAsync(x, y, x + width, y + height)
}

// The last two numbers are right and bottom on Android, and a size on iOS. The two agree only for
// a layer that starts at the corner, so nothing is ever drawn anywhere else.
const drawOver = (image, layer) => image.renderIntoAsync(layer, 0, 0, image.width, image.height)

// A transparent layer as large as the photo, with the boxes in it.
function overlayOf({ width, height, boxes }) {
  const pixels = new Uint32Array(width * height)
  for (const box of boxes) {
    for (let row = box.y; row < box.y + box.height; row++) {
      const start = row * width + box.x
      pixels.fill(OPAQUE_BLACK, start, start + box.width)
    }
  }
  const layer = { buffer: pixels.buffer, width, height, pixelFormat: 'RGBA' }
  return Images.loadFromRawPixelDataAsync(layer)
}
