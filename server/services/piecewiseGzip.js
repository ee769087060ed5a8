import { constants, crc32, deflateRawSync } from 'node:zlib'

const HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff])
const LAST_BLOCK = Buffer.from([3, 0])
const WINDOW_BYTES = 32 * 1024
const NOTHING = Buffer.alloc(0)

const deflatedByPiece = new WeakMap()

// A piece may refer back into the one before it, so it is compressed again when either is new.
function deflate(piece, previous = NOTHING) {
  const known = deflatedByPiece.get(piece)
  if (known && known.previous.deref() === previous) return known.bytes

  const bytes = deflateRawSync(piece, {
    dictionary: previous.subarray(-WINDOW_BYTES),
    // Ends on a whole byte and leaves the stream open, so that the next piece can follow.
    finishFlush: constants.Z_SYNC_FLUSH
  })
  // A weak reference, since the previous piece may hold a report that is later deleted.
  deflatedByPiece.set(piece, { previous: new WeakRef(previous), bytes })
  return bytes
}

// One ordinary gzip stream of these non-empty Buffers, end to end. A Buffer that it has seen
// before costs next to nothing, so a small change to a long text is quick.
export function gzipPieces(pieces) {
  const trailer = Buffer.alloc(8)
  trailer.writeUInt32LE(pieces.reduce((checksum, piece) => crc32(piece, checksum), 0))
  trailer.writeUInt32LE(
    pieces.reduce((length, piece) => length + piece.length, 0),
    4
  )

  const blocks = pieces.map((piece, index) => deflate(piece, pieces[index - 1]))
  return Buffer.concat([HEADER, ...blocks, LAST_BLOCK, trailer])
}
