import { createHmac } from 'node:crypto'

import { codeFromBytes } from '../../rules/code.js'

// Everything derived from the secret. An unkeyed hash of a code could be reversed in minutes.
export function createKeyring(secret) {
  const sign = (...parts) => createHmac('sha256', secret).update(JSON.stringify(parts)).digest()
  const hash = (...parts) => sign(...parts).toString('hex', 0, 16)

  return {
    // Stored, to tell at the next start whether the secret is still the same.
    check: hash('check'),
    hashToken: token => hash('token', token),
    hashCode: code => hash('code', code),
    // Ties no report to a token for anyone but the phone, which alone knows the key.
    hashSend: ({ token, key }) => hash('send', token, key),
    // Derived, not random, so that a repeated send gets its code although none is stored.
    drawCode: ({ token, key }, draw) => codeFromBytes(sign('draw', token, key, draw))
  }
}
