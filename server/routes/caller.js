import ipaddr from 'ipaddr.js'

import { isToken, TOKEN_HEADER } from '../../rules/token.js'
import { Refusal } from '../services/Refusal.js'

// One IPv6 subscriber has a whole /64 to choose addresses from.
function networkOf(address) {
  if (!ipaddr.isValid(address)) return 'unknown'
  const ip = ipaddr.process(address)
  return ip.kind() === 'ipv6' ? ip.parts.slice(0, 4).join(':') : ip.toString()
}

export function identifyCaller(request, keyring) {
  const token = request.headers[TOKEN_HEADER]
  if (!isToken(token)) throw new Refusal('invalid_token')
  return { token, tokenHash: keyring.hashToken(token), network: networkOf(request.ip) }
}
