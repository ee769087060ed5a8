import { MAX_SEND_MS } from '../../../rules/limits'
import { logError } from '../../tools/logger'
import { timeOfStamp } from '../../tools/serverClock'
import { parseReport } from '../api'
import { saveCode } from '../codes'
import { dropDraft } from '../drafts'
import { reloadReports, upsertReport } from '../reports'

import { invalidateAttempts, listAttempts, removeAttempt, sendMutationKey } from './attempts'
import { getReceipt } from './sendsApi'

// Whether the report has the form's last edits. Any of the `candidates` may be the one that arrived.
function findEdits(candidates, draftRevision) {
  const last = draftRevision ?? Math.max(...candidates.map(({ revision }) => revision))
  const current = candidates.filter(({ revision }) => revision === last)
  if (current.length === candidates.length) return 'included'
  return current.length === 0 ? 'missing' : 'maybeMissing'
}

// `source` is what brought the receipt: the first `answer`, a `repeat` of the send, or a later
// `search`. The last two mean that an earlier attempt had arrived, so their receipt has `edits`.
export async function saveReceipt(client, dispatch, attempt, { code, id, report }, source) {
  const { key, kind, sentAt } = attempt
  const receipt = {
    key,
    code,
    reportId: id,
    kind,
    report: report && parseReport(report),
    isSaved: false
  }
  if (source !== 'answer') receipt.edits = 'maybeMissing'

  try {
    // The attempts are removed last, so a send that is cut short here is found again.
    await saveCode(client, { ...receipt, createdAt: timeOfStamp({ phoneTime: sentAt }) })
    receipt.isSaved = true

    const settled = (await listAttempts()).filter(other => other.key === key)
    const candidates = settled.filter(other => source === 'search' || other.id !== attempt.id)
    const draft = await dispatch(dropDraft(key))
    receipt.edits &&= findEdits(candidates, draft?.revision)
    await Promise.all(settled.map(removeAttempt))
  } catch (error) {
    // The receipt must show all the same. It warns if its code is not saved.
    logError(error)
  }

  if (receipt.report) upsertReport(client, receipt.report)
  // The marker shows already, but only a refresh brings the report into the saved list.
  reloadReports(client)
  return receipt
}

// Asks the server about each send that got no answer. Returns the receipts of those that arrived.
export async function recoverReceipts(client, dispatch, signal) {
  const receipts = []
  for (const attempt of await listAttempts()) {
    const isSending = client.isMutating({ mutationKey: sendMutationKey(attempt.key) })
    if (isSending || receipts.some(({ key }) => key === attempt.key)) continue

    // Until then the server may still be working on the send, and "not found" proves nothing.
    const isOverdue = Date.now() - attempt.sentAt > MAX_SEND_MS
    try {
      const answer = await getReceipt(attempt.key, signal)
      receipts.push(await saveReceipt(client, dispatch, attempt, answer, 'search'))
    } catch (error) {
      logError(error)
      if (error.reason === 'not_found' && isOverdue) await removeAttempt(attempt)
    }
  }
  await invalidateAttempts(client)
  return receipts
}
