const MARKER = 0xff
const START_OF_IMAGE = 0xd8
const END_OF_IMAGE = 0xd9
const START_OF_SCAN = 0xda
const FRAME_HEADERS = [0xc0, 0xc1, 0xc2]

export const textAt = (bytes, at, length = 4) =>
  String.fromCharCode(...bytes.subarray(at, at + length))

// A big-endian number of `size` bytes. What lies past the end of the file is left out.
export const uintAt = (bytes, at, size) =>
  bytes.subarray(at, at + size).reduce((value, byte) => value * 256 + byte, 0)

// Inside a scan, these follow 0xff without starting a segment: stuffing, fill and restarts.
const isWithoutSegment = kind =>
  kind === 0 || kind === MARKER || (kind >= 0xd0 && kind <= START_OF_IMAGE)

export const isJpeg = bytes => bytes[0] === MARKER && bytes[1] === START_OF_IMAGE

// Samsung's panoramas have no end marker. Their trailer is written last, so it serves as one.
const hasSamsungTrailer = bytes => textAt(bytes, bytes.length - 4) === 'SEFT'

// Returns `{ pixels, isCutOff }`, or null for a file of another kind. The phones' decoders check
// neither: they accept half a JPEG, and run out of memory on a huge one.
export function inspectJpeg(bytes) {
  if (!isJpeg(bytes)) return null
  const wordAt = at => uintAt(bytes, at, 2)
  let pixels = 0
  let hasScan = false

  // Segments are stepped over, since the thumbnail in the EXIF has an end marker of its own.
  for (let at = bytes.indexOf(MARKER, 2); at >= 0 && at + 1 < bytes.length;) {
    const kind = bytes[at + 1]
    if (kind === END_OF_IMAGE) return { pixels, isCutOff: !hasScan }
    if (kind === START_OF_SCAN) hasScan = true
    if (!hasScan && FRAME_HEADERS.includes(kind)) pixels = wordAt(at + 5) * wordAt(at + 7)
    at = bytes.indexOf(MARKER, isWithoutSegment(kind) ? at + 1 : at + 2 + wordAt(at + 2))
  }
  return { pixels, isCutOff: !(hasScan && hasSamsungTrailer(bytes)) }
}

// This and `findPngExif` return the EXIF chunk as `{ at, data }`, or null if the file has none or is
// of another kind.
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
