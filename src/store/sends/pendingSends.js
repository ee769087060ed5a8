import { MAX_SEND_MS } from '../../../rules/limits'
import { logError } from '../../tools/logger'
import { getReceipt } from './sendsApi'
import { saveCode } from '../codes'
import { dropDraft, revisionOfDraft } from '../draft'
import { recordStore } from '../recordStore'

// One record for each try, so that giving up on an old try cannot forget a newer one. All that
// finding the receipt takes is in the id.
const tries = recordStore('send')

export async function recordAttempt({ id: key, kind, revision }) {
  const sentAt = Date.now()
  const id = `${key}/${kind}/${sentAt}`
  await tries.put({ id, revision })
  return { id, key, kind, sentAt }
}

// A try that stays behind is only asked after once more.
export const removeAttempt = ({ id }) => tries.remove(id).catch(logError)

async function listAttempts() {
  return (await tries.list()).map(({ id, revision }) => {
    const [key, kind, sentAt] = id.split('/')
    return { id, key, kind, sentAt: Number(sentAt), revision }
  })
}

const attemptsOf = async key => (await listAttempts()).filter(pending => pending.key === key)

// In doubt the answer is yes: nobody may be told that a public report was never sent.
export const mayHaveArrived = key =>
  attemptsOf(key).then(
    found => found.length > 0,
    () => true
  )

// Whether the report has the form's last edits, given the tries that may be the one that arrived.
function findEdits(candidates, draftRevision) {
  const last = draftRevision ?? Math.max(...candidates.map(({ revision }) => revision))
  const current = candidates.filter(({ revision }) => revision === last)
  if (current.length === candidates.length) return 'included'
  return current.length === 0 ? 'missing' : 'maybeMissing'
}

// `source` is what brought the receipt: the first `answer`, a `repeat`, or a later `search`. After
// those two an earlier try had arrived, and the receipt has `edits`.
export async function saveReceipt(client, attempt, { code, id, verified }, source) {
  const { key, kind, sentAt } = attempt
  const receipt = { key, code, reportId: id, kind, verified, isSaved: false }
  if (source !== 'answer') receipt.edits = 'maybeMissing'

  try {
    // In this order, the send stays pending until its code is safe, whatever stops it half-way.
    await saveCode(client, { ...receipt, createdAt: sentAt })
    receipt.isSaved = true

    const settled = await attemptsOf(key)
    const candidates = settled.filter(other => source === 'search' || other.id !== attempt.id)
    receipt.edits &&= findEdits(candidates, await revisionOfDraft(key))
    await dropDraft(key)
    await Promise.all(settled.map(removeAttempt))
  } catch {
    // The receipt shows all the same, and says so if its code is not saved.
  }
  return receipt
}

// Asks after each send that got no answer, and gives the receipts of those that had arrived.
export async function recoverReceipts(client) {
  const receipts = []
  for (const pending of await listAttempts()) {
    const isUnderWay = client.isMutating({ mutationKey: ['send', pending.key] })
    if (isUnderWay || receipts.some(({ key }) => key === pending.key)) continue

    const isOverdue = Date.now() - pending.sentAt > MAX_SEND_MS
    try {
      receipts.push(await saveReceipt(client, pending, await getReceipt(pending.key), 'search'))
    } catch (failure) {
      if (failure.reason === 'not_found' && isOverdue) await removeAttempt(pending)
    }
  }
  return receipts
}
