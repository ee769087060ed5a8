import fc from 'fast-check'

import { codeFromBytes, isCode, normaliseCode } from './code.js'

test('any bytes give a code, which is recognised however it is written down', () => {
  const gaps = fc.constantFrom('', ' ', '-', ' – ', '\u00a0', '\n', '\u200b', '\ufeff')
  const property = fc.property(
    fc.uint8Array({ minLength: 32, maxLength: 32 }),
    gaps,
    (bytes, gap) => {
      const code = codeFromBytes(bytes)

      expect(isCode(code)).toBe(true)
      expect(normaliseCode(gap + [...code.toLowerCase()].join(gap) + gap)).toBe(code)
    }
  )
  fc.assert(property, { seed: 1 })
})

test.each(['K7M2P', 'K7M2PQR', 'K7M2P0', 'K7M2PO', 'K7M2P1', 'K7M2PI', 'K7M2PL', 'K7M2PØ'])(
  '%s is no code',
  text => {
    expect(isCode(text)).toBe(false)
  }
)

test('drops every invisible formatting character from a pasted code', () => {
  const formatting = Array.from({ length: 0x110000 }, (_, point) => String.fromCodePoint(point))
    .filter(character => /\p{Cf}/u.test(character))
    .join('')

  expect(formatting).toContain('\u202a\u202b\u202c')
  expect(normaliseCode(`${formatting}k7m\ufe0f2pq${formatting}`)).toBe('K7M2PQ')
})

test.each([
  '"K7M2PQ"',
  "'K7M2PQ'",
  '“K7M2PQ”',
  '„K7M2PQ“',
  '»K7M2PQ«',
  '`K7M2PQ´',
  'K7M2PQ.',
  '(*K7M2PQ*),',
  '”k7m-2pq”.\n'
])('takes the code out of %j', pasted => {
  expect(normaliseCode(pasted)).toBe('K7M2PQ')
})
