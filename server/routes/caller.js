import ipaddr from 'ipaddr.js'

import { TOKEN_HEADER } from '../../rules/headers.js'
import { isToken } from '../../rules/token.js'
import { ApiError } from '../services/ApiError.js'

// One IPv6 subscriber often has a whole /56, the first seven bytes, to choose addresses from.
function networkOf(address) {
  if (!ipaddr.isValid(address)) return 'unknown'
  const ip = ipaddr.process(address)
  return ip.kind() === 'ipv6' ? ip.toByteArray().slice(0, 7).join(':') : ip.toString()
}

export function identifyCaller(request, keyring) {
  const token = request.headers[TOKEN_HEADER]
  if (!isToken(token)) throw new ApiError('invalid_token')
  return { token, tokenHash: keyring.hashToken(token), network: networkOf(request.ip) }
}
