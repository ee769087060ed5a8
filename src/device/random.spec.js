import { isToken, TOKEN_BYTES } from '../../common/api'
import { randomBytes, toBase64 } from './random'

test('makes a new install token each time', () => {
  const tokens = [1, 2].map(() => toBase64(randomBytes(TOKEN_BYTES)))
  expect(tokens.every(isToken)).toBe(true)
  expect(tokens[0]).not.toBe(tokens[1])
})
