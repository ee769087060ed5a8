import { createHash, createHmac } from 'node:crypto'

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
    // Keyed, so that nobody can make up the cursor of a list that they never saw.
    hashList: json => hash('list', createHash('sha256').update(json).digest('hex')),
    // The rest need the raw token, which is never stored, so they tie no reports together.
    hashOwner: (token, reportId) => hash('owner', token, reportId),
    hashSend: ({ token, key }) => hash('send', token, key),
    // Derived, not random, so that a repeated send gets its code although none is stored.
    drawCode: ({ token, key }, draw) => codeFromBytes(sign('draw', token, key, draw)),
    drawOffset: (token, cell) => sign('offset', token, cell.lat, cell.lng)
  }
}

// Reports stored in format 1 have no owner hash, only the hash of their token.
export const isOwnReport = (keyring, { token, tokenHash }, report) =>
  report.tokenHash === tokenHash || report.ownerHash === keyring.hashOwner(token, report.id)
