import { gunzipSync, gzipSync } from 'node:zlib'
import fc from 'fast-check'

import { gzipPieces } from './piecewiseGzip.js'

it('gives the pieces back, however they are reused and reordered', () => {
  // Alike enough to refer to each other, and some longer than deflate's window.
  const aPiece = fc
    .tuple(fc.string({ unit: fc.constantFrom('ulv', 'å', '🐺', ','), minLength: 1 }), fc.nat(4000))
    .map(([text, repeats]) => Buffer.from(text.repeat(repeats + 1)))
  const anOrder = fc.array(fc.nat(4))

  fc.assert(
    fc.property(fc.array(aPiece, { minLength: 5 }), fc.array(anOrder), (pool, orders) =>
      orders
        .map(order => order.map(index => pool[index]))
        .every(pieces => gunzipSync(gzipPieces(pieces)).equals(Buffer.concat(pieces)))
    ),
    { seed: 1952 }
  )
})

it('compresses nearly as well as one pass does', () => {
  const days = fc
    .sample(fc.array(fc.uuid(), { minLength: 10 }), { seed: 1952, numRuns: 30 })
    .map(ids => Buffer.from(JSON.stringify(ids.map(id => ({ id, kind: 'sighting', notes: null })))))

  expect(gzipPieces(days).length).toBeLessThan(1.2 * gzipSync(Buffer.concat(days)).length)
})
