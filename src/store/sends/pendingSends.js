import { MINUTE } from '../../../rules/limits'
import { getReceipt } from '../api'
import { saveCode } from '../codes'
import { dropDraft, revisionOfDraft } from '../draft'
import { shelf } from '../shelf'

// Until then the server may still be working on the send, and "not found" proves nothing.
const LONGEST_SEND_MS = 15 * MINUTE

// One record for each try, so that giving up on an old try cannot forget a newer one. All that
// finding the receipt takes is in the id.
const tries = shelf('send')

export async function noteTry({ id: key, kind, revision }) {
  const sentAt = Date.now()
  const id = `${key}/${kind}/${sentAt}`
  await tries.put({ id, revision })
  return { id, key, kind, sentAt }
}

// A try that stays behind is only asked after once more.
export const forgetTry = ({ id }) => tries.remove(id).catch(() => {})

async function listTries() {
  return (await tries.list()).map(({ id, revision }) => {
    const [key, kind, sentAt] = id.split('/')
    return { id, key, kind, sentAt: Number(sentAt), revision }
  })
}

const triesOf = async key => (await listTries()).filter(pending => pending.key === key)

// In doubt the answer is yes: nobody may be told that a public report was never sent.
export const mayHaveArrived = key =>
  triesOf(key).then(
    found => found.length > 0,
    () => true
  )

// Whether the report has the form's last edits, given the tries that may be the one that arrived.
function findEdits(suspects, draftRevision) {
  const last = draftRevision ?? Math.max(...suspects.map(({ revision }) => revision))
  const current = suspects.filter(({ revision }) => revision === last)
  if (current.length === suspects.length) return 'included'
  return current.length === 0 ? 'missing' : 'maybeMissing'
}

// `source` is what brought the receipt: the first `answer`, a `repeat`, or a later `search`. After
// those two an earlier try had arrived, and the receipt has `edits`.
export async function fileReceipt(client, thisTry, { code, id, verified }, source) {
  const { key, kind, sentAt } = thisTry
  const receipt = { key, code, reportId: id, kind, verified, isSaved: false }
  if (source !== 'answer') receipt.edits = 'maybeMissing'

  try {
    // In this order, the send stays pending until its code is safe, whatever stops it half-way.
    await saveCode(client, { ...receipt, createdAt: sentAt })
    receipt.isSaved = true

    const settled = await triesOf(key)
    const suspects = settled.filter(other => source === 'search' || other.id !== thisTry.id)
    receipt.edits &&= findEdits(suspects, await revisionOfDraft(key))
    await dropDraft(key)
    await Promise.all(settled.map(forgetTry))
  } catch {
    // The receipt shows all the same, and says so if its code is not saved.
  }
  return receipt
}

// Asks after each send that got no answer, and gives the receipts of those that had arrived.
export async function askAfterPendingSends(client) {
  const receipts = []
  for (const pending of await listTries()) {
    const isUnderWay = client.isMutating({ mutationKey: ['send', pending.key] })
    if (isUnderWay || receipts.some(({ key }) => key === pending.key)) continue

    const isOverdue = Date.now() - pending.sentAt > LONGEST_SEND_MS
    try {
      receipts.push(await fileReceipt(client, pending, await getReceipt(pending.key), 'search'))
    } catch (failure) {
      if (failure.reason === 'not_found' && isOverdue) await forgetTry(pending)
    }
  }
  return receipts
}
