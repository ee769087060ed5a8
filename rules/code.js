// No I, L, O, 0 or 1: people copy these codes by hand.
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'
export const CODE_LENGTH = 6

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`)
// Notes apps turn a hyphen into a dash or a minus, and messengers add invisible formatting.
const SEPARATORS = /[\s\p{Dash}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu

export const normaliseCode = typed => typed.replace(SEPARATORS, '').toUpperCase()

export const isCode = text => CODE_PATTERN.test(text)

// Takes four bytes for each character, which leaves no measurable bias in the remainder.
export function codeFromBytes(bytes) {
  const words = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  return Array.from(
    { length: CODE_LENGTH },
    (_, place) => CODE_ALPHABET[words.getUint32(4 * place) % CODE_ALPHABET.length]
  ).join('')
}
