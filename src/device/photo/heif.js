import { textAt, uintAt } from './formats'

// HEIC and AVIF share a container (ISO/IEC 23008-12), in which the EXIF is one of several items.
// exifr reads it too, but ignores an item's base offset and refuses iOS 18's long list of brands.

const IN_IDAT_BOX = 1

// The boxes that fill `bytes`, as `{ kind, body }`.
function boxesIn(bytes) {
  const boxes = []
  for (let at = 0; at + 8 <= bytes.length;) {
    const isLarge = uintAt(bytes, at, 4) === 1
    const header = isLarge ? 16 : 8
    const length = isLarge ? uintAt(bytes, at + 8, 8) : uintAt(bytes, at, 4)
    if (length < header) break
    boxes.push({ kind: textAt(bytes, at + 4), body: bytes.subarray(at + header, at + length) })
    at += length
  }
  return boxes
}

const bodyOf = (boxes, kind) => boxes.find(box => box.kind === kind)?.body

// Both `iinf` and its entries open with a version byte and three bytes of flags.
function findExifId(iinf) {
  for (const { body } of boxesIn(iinf.subarray(iinf[0] === 0 ? 6 : 8))) {
    const idSize = body[0] === 3 ? 4 : 2
    if (textAt(body, 6 + idSize) === 'Exif') return uintAt(body, 4, idSize)
  }
  return null
}

// Returns the first extent of an item as `{ method, offset, length }`, or null.
function locateItem(iloc, wantedId) {
  const version = iloc[0]
  const [offsetSize, lengthSize] = [iloc[4] >> 4, iloc[4] & 15]
  const [baseSize, indexSize] = [iloc[5] >> 4, version > 0 ? iloc[5] & 15 : 0]
  const idSize = version === 2 ? 4 : 2

  let at = 6 + idSize
  const read = size => uintAt(iloc, (at += size) - size, size)

  while (at < iloc.length) {
    const id = read(idSize)
    const method = version > 0 ? read(2) & 15 : 0
    // Skips the data reference.
    at += 2
    const base = read(baseSize)
    const extentCount = read(2)
    if (id === wantedId) {
      at += indexSize
      return { method, offset: base + read(offsetSize), length: read(lengthSize) }
    }
    at += extentCount * (indexSize + offsetSize + lengthSize)
  }
  return null
}

// Returns the EXIF as `{ data }`, or null if the file has none or is of another kind.
export function findHeifExif(bytes) {
  const meta = textAt(bytes, 4) === 'ftyp' && bodyOf(boxesIn(bytes), 'meta')
  const boxes = meta ? boxesIn(meta.subarray(4)) : []
  const [iinf, iloc, idat] = ['iinf', 'iloc', 'idat'].map(kind => bodyOf(boxes, kind))
  const extent = iinf && iloc && locateItem(iloc, findExifId(iinf))
  if (!extent) return null

  const source = (extent.method === IN_IDAT_BOX && idat) || bytes
  const item = source.subarray(extent.offset, extent.offset + extent.length)
  // The item opens with the distance from there to the EXIF itself.
  return { data: item.subarray(4 + uintAt(item, 0, 4)) }
}
