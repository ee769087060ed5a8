// What the app and the server agree on about requests.
export const TOKEN_HEADER = 'x-install-token'
export const IDEMPOTENCY_HEADER = 'idempotency-key'
export const CURSOR_HEADER = 'x-list-cursor'

export const TOKEN_BYTES = 32

// The last character is limited so that each 32 bytes have one spelling.
const TOKEN_PATTERN = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/

export const isToken = text => typeof text === 'string' && TOKEN_PATTERN.test(text)
