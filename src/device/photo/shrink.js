import { Platform } from 'react-native'
import { Images } from 'react-native-nitro-image'

import { pathOf } from '../files'
import { fittedSize, turnFor } from './geometry'

const WHITE = { r: 1, g: 1, b: 1 }

// Resolves to a function that saves the small, upright pixels at a quality and returns their URI.
export async function shrink(uri, orientation) {
  const small = await loadSmall(uri)
  // iOS applies the orientation as it draws; Android's decoder ignores it.
  const upright = Platform.OS === 'android' ? await turn(small, turnFor(orientation)) : small
  return async quality => `file://${await upright.saveToTemporaryFileAsync('jpg', quality)}`
}

async function loadSmall(uri) {
  const original = await Images.loadFromFileAsync(pathOf(uri))
  try {
    const size = fittedSize(original)
    // Drawn on white, since JPEG turns transparency black. The background has an alpha channel
    // because Android otherwise gives it only 16-bit colour.
    const background = await Images.createBlankImageAsync(...size, true, WHITE)
    return await background.renderIntoAsync(await original.resizeAsync(...size), 0, 0, ...size)
  } finally {
    original.dispose()
  }
}

async function turn(image, { isMirrored, degrees }) {
  const unmirrored = isMirrored ? await image.mirrorHorizontallyAsync() : image
  return degrees ? unmirrored.rotateAsync(degrees) : unmirrored
}
