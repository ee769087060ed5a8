const MAX_SEGMENT_BYTES = 65_000

const textAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4))

// A WebP's EXIF chunk as `{ at, data }`, or null if there is none or this is another kind of file.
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

// exifr reads no WebP, so it is given the chunk inside a JPEG with no picture.
export function wrapInJpeg({ data }) {
  const start = textAt(data, 0) === 'Exif' ? 6 : 0
  const tiff = data.subarray(start, start + MAX_SEGMENT_BYTES)
  const length = tiff.length + 8
  const label = Array.from('Exif\0\0', letter => letter.charCodeAt(0))
  const segment = [0xff, 0xe1, length >> 8, length & 0xff, ...label, ...tiff]
  return new Uint8Array([0xff, 0xd8, ...segment, 0xff, 0xd9])
}
