import { randomUUID } from 'node:crypto'

import { ApiError, unavailable } from '../../errors.js'
import { timeToStore } from '../upkeep/retention.js'
import { anonymise } from './anonymise.js'
import { cleanPhoto } from './photoCleaning.js'
import { publishedReport } from './published.js'

const untilEnded = attempts => Promise.allSettled(attempts.map(({ ended }) => ended))

// A send is a caller plus the `key` of one form. However often it arrives, it makes one report.
export function createSending({ store, keyring, limits, settings, now }) {
  // Each is `{ sendHash, isRead, ended }`.
  const attempts = new Set()

  function storedReceipt(send) {
    const report = store.reports.bySendHash(keyring.hashSend(send))
    if (!report) return null
    const { id, codeDraw, verified } = report
    return {
      code: keyring.drawCode(send, codeDraw),
      id,
      verified: Boolean(verified),
      report: publishedReport({ store, now }, id)
    }
  }

  // Waits for attempts under way, since "it never arrived" must not turn out wrong a moment later.
  async function findReceipt(send, isAwaited = () => true) {
    const sendHash = keyring.hashSend(send)
    const awaited = [...attempts].filter(other => other.sendHash === sendHash && isAwaited(other))
    return storedReceipt(send) ?? untilEnded(awaited).then(() => storedReceipt(send))
  }

  function checkAllowed(send) {
    if (store.tombstones.has(keyring.hashSend(send))) {
      throw new ApiError('not_found', { message: 'Rapporten er slettet' })
    }
    limits.refuseBlocked(send)
    limits.refusePaused('reports')
    limits.refuseExcess('report', send)
    if (store.freeBytes() < settings.diskReserveBytes) throw unavailable()
  }

  // A deleted report's code is not free, since its sender may try it again.
  function drawFreeCode(send, codeDraw = 0) {
    const codeHash = keyring.hashCode(keyring.drawCode(send, codeDraw))
    return store.reports.byCodeHash(codeHash) || store.tombstones.has(codeHash)
      ? drawFreeCode(send, codeDraw + 1)
      : { codeHash, codeDraw }
  }

  // Checks again, since a repeat, a block or a limit may have come during the upload. Returns
  // whether it added the report.
  function addOnce(send, report) {
    if (storedReceipt(send)) return false
    checkAllowed(send)
    const id = randomUUID()
    const createdAt = timeToStore(store, now())
    store.reports.add({
      ...report,
      ...drawFreeCode(send),
      id,
      ownerHash: keyring.hashOwner(send.token, id),
      sendHash: keyring.hashSend(send),
      tokenHash: send.tokenHash,
      createdAt
    })
    store.tokens.setLastSeen({ tokenHash: send.tokenHash, time: createdAt })
    return true
  }

  async function storeReport(send, readForm) {
    checkAllowed(send)
    const form = await readForm()
    const report = anonymise(form, now(), cell => keyring.drawOffset(send.token, cell))
    report.photoKey = form.photo ? randomUUID() : null

    let isNew = false
    try {
      if (form.photo) {
        await store.photos.save(report.photoKey, await cleanPhoto(form.photo, send.network))
      }
      isNew = store.transaction(() => addOnce(send, report))
      if (isNew) limits.count('report', send)
      return { receipt: storedReceipt(send), isNew }
    } finally {
      if (form.photo && !isNew) store.photos.remove(report.photoKey)
    }
  }

  function startAttempt(send, readForm) {
    const attempt = { sendHash: keyring.hashSend(send), isRead: false }
    const read = () => readForm().finally(() => (attempt.isRead = true))
    attempts.add(attempt)
    attempt.ended = storeReport(send, read).finally(() => attempts.delete(attempt))
    return attempt.ended
  }

  // Returns `{ receipt, isNew }`. `readForm` is only called if the answer depends on the form.
  async function submit(send, readForm) {
    const earlier = storedReceipt(send)
    if (earlier) return { receipt: earlier, isNew: false }
    try {
      // A retry does not wait for an earlier attempt, which may be hanging on a dead connection.
      return await startAttempt(send, readForm)
    } catch (error) {
      // An earlier attempt that was read to the end may be storing the report right now. Its receipt
      // is then the answer, in place of this refusal.
      const receipt = await findReceipt(send, ({ isRead }) => isRead)
      if (!receipt) throw error
      return { receipt, isNew: false }
    }
  }

  return { submit, findReceipt, finish: () => untilEnded([...attempts]) }
}
