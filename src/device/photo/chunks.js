import { textAt, uintAt } from './bytes'

// Both return a file's EXIF chunk as `{ at, data }`, or null if it has none or is of another kind.

export function findWebpExif(bytes) {
  if (textAt(bytes, 0) !== 'RIFF' || textAt(bytes, 8) !== 'WEBP') return null
  const view = new DataView(bytes.buffer, bytes.byteOffset)

  for (let at = 12; at + 8 <= bytes.length;) {
    const length = view.getUint32(at + 4, true)
    if (textAt(bytes, at) === 'EXIF') return { at, data: bytes.subarray(at + 8, at + 8 + length) }
    at += 8 + length + (length % 2)
  }
  return null
}

export function findPngExif(bytes) {
  if (textAt(bytes, 1, 3) !== 'PNG') return null

  for (let at = 8; at + 8 <= bytes.length;) {
    const length = uintAt(bytes, at, 4)
    if (textAt(bytes, at + 4) === 'eXIf')
      return { at, data: bytes.subarray(at + 8, at + 8 + length) }
    at += 12 + length
  }
  return null
}
