import { useQuery } from '@tanstack/react-query'

import { logError } from '../tools/logger'

import { recordStore } from './recordStore'

// An attempt is a send whose outcome is not known yet. Each has its own record, so that giving up
// on an old one cannot forget a newer one. Its id holds all that is needed to find the receipt.
const attempts = recordStore('send')
const queryKey = ['attempts']

export const sendMutationKey = key => ['send', key]

export async function recordAttempt({ id: key, kind, revision }) {
  const sentAt = Date.now()
  const id = `${key}/${kind}/${sentAt}`
  await attempts.put({ id, revision })
  return { id, key, kind, sentAt }
}

// If this fails, the record stays and the next search for receipts removes it.
export const removeAttempt = ({ id }) => attempts.remove(id).catch(logError)

export async function listAttempts() {
  return (await attempts.list()).map(({ id, revision }) => {
    const [key, kind, sentAt] = id.split('/')
    return { id, key, kind, sentAt: Number(sentAt), revision }
  })
}

export async function removeAttemptsOf(key) {
  const ofKey = (await listAttempts()).filter(attempt => attempt.key === key)
  await Promise.all(ofKey.map(({ id }) => attempts.remove(id)))
}

export const invalidateAttempts = client => client.invalidateQueries({ queryKey })

// Also true if the attempts cannot be read: nobody may be told that a public report was never sent.
export function useMayHaveArrived(key) {
  const { data, isError } = useQuery({ queryKey, queryFn: listAttempts })
  return isError || Boolean(data?.some(attempt => attempt.key === key))
}
