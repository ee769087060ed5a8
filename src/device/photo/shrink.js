import { Platform } from 'react-native'
import { Images } from 'react-native-nitro-image'

import { pathOf } from '../files'
import { fittedSize } from './fit'

const WHITE = { r: 1, g: 1, b: 1 }

// By EXIF orientation: which are mirrored, and how far each is then turned clockwise.
const MIRRORED = [2, 4, 5, 7]
const DEGREES = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 }

// Resolves to a function that saves the small, upright pixels at a quality and gives their URI.
export async function shrink(uri, orientation) {
  const small = await loadSmall(uri)
  // iOS applies the orientation as it draws; Android's decoder ignores it.
  const upright = Platform.OS === 'android' ? await turnUpright(small, orientation) : small
  return async quality => `file://${await upright.saveToTemporaryFileAsync('jpg', quality)}`
}

async function loadSmall(uri) {
  const original = await Images.loadFromFileAsync(pathOf(uri))
  try {
    const size = fittedSize(original)
    // A JPEG would make transparency black. Without alpha, Android's paper has only 16-bit colour.
    const paper = await Images.createBlankImageAsync(...size, true, WHITE)
    return await paper.renderIntoAsync(await original.resizeAsync(...size), 0, 0, ...size)
  } finally {
    original.dispose()
  }
}

async function turnUpright(image, orientation) {
  const unmirrored = MIRRORED.includes(orientation) ? await image.mirrorHorizontallyAsync() : image
  return DEGREES[orientation] ? unmirrored.rotateAsync(DEGREES[orientation]) : unmirrored
}
