import { notBeforeTrustedTime } from './clockCheck.js'
import { settleDismissals } from './flagging.js'

// Blocks the tokens and dismisses their flags. Returns `{ flagsDismissed, disputesEnded }`.
export function applyBlocks(store, tokenHashes, now) {
  for (const tokenHash of tokenHashes) store.tokens.block(tokenHash, now)
  return settleDismissals(store, 'block-flagger', tokenHashes.flatMap(store.flags.dismissFrom), now)
}

function logEach(store, action, tokenHashes, now) {
  const time = notBeforeTrustedTime(store, now)
  store.markLog.append(tokenHashes.map(tokenHash => ({ time, action, marks: [tokenHash] })))
}

export const blockTokens = (store, tokenHashes, now) =>
  store.transaction(() => {
    logEach(store, 'block', tokenHashes, now)
    return applyBlocks(store, tokenHashes, now)
  })

export const unblockTokens = (store, tokenHashes, now) =>
  store.transaction(() => {
    logEach(store, 'unblock', tokenHashes, now)
    tokenHashes.forEach(store.tokens.unblock)
  })
