export const TOKEN_HEADER = 'x-install-token'
export const IDEMPOTENCY_HEADER = 'idempotency-key'
