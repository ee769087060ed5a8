import { MINUTE } from '../../../rules/limits'
import { getReceipt } from '../api'
import { saveCode } from '../codes'
import { dropDraft } from '../draft'
import { shelf } from '../shelf'

// Until then the server may still be working on the send, and "not found" proves nothing.
const LONGEST_SEND_MS = 15 * MINUTE

// One record for each try, so that giving up on an old try cannot forget a newer one. All that
// finding the receipt takes is in the id.
const tries = shelf('send')

export const notePendingSend = ({ id: key, kind }) =>
  tries.put({ id: `${key}/${kind}/${Date.now()}` })

async function listTries() {
  return (await tries.list()).map(({ id }) => {
    const [key, kind, sentAt] = id.split('/')
    return { id, key, kind, sentAt: Number(sentAt) }
  })
}

// The order matters: whatever stops this half-way, the send stays pending until its code is safe.
export async function fileReceipt(client, { key, kind, sentAt }, { code, id, verified }) {
  const receipt = { key, code, reportId: id, kind, verified, isSaved: false }
  try {
    await saveCode(client, { ...receipt, createdAt: sentAt })
    receipt.isSaved = true
    await dropDraft(key)
    const settled = (await listTries()).filter(other => other.key === key)
    await Promise.all(settled.map(other => tries.remove(other.id)))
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
      receipts.push(await fileReceipt(client, pending, await getReceipt(pending.key)))
    } catch (failure) {
      if (failure.reason === 'not_found' && isOverdue)
        await tries.remove(pending.id).catch(() => {})
    }
  }
  return receipts
}
