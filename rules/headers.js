export { CURSOR_HEADER, IDEMPOTENCY_HEADER, TOKEN_HEADER } from '../common/api.js'
