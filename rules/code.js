// No I, L, O, 0 or 1: people copy these codes by hand.
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'
export const CODE_LENGTH = 6

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`)
// A code is pasted with quotes, a full stop or a dash of any kind, and messengers add invisible
// formatting.
const NOT_PART_OF_CODE = /[\s`´\p{P}\p{Dash}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu

export const normaliseCode = typed => typed.replace(NOT_PART_OF_CODE, '').toUpperCase()

export const isCode = text => CODE_PATTERN.test(text)

// Takes four bytes for each character, which leaves no measurable bias in the remainder.
export function codeFromBytes(bytes) {
  const words = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  return Array.from(
    { length: CODE_LENGTH },
    (_, place) => CODE_ALPHABET[words.getUint32(4 * place) % CODE_ALPHABET.length]
  ).join('')
}
