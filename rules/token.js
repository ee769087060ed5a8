export { isToken, TOKEN_BYTES } from '../common/api.js'
