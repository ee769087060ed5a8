export const TOKEN_HEADER = 'x-install-token'
export const IDEMPOTENCY_HEADER = 'idempotency-key'
export const CURSOR_HEADER = 'x-list-cursor'
