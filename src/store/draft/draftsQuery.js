import { useQuery } from '@tanstack/react-query'

import { MINUTE } from '../../../rules/time'
import { discardPhoto, restorePhotos } from '../../device/photo'
import { logError } from '../../tools/logger'
import { recordStore } from '../recordStore'

import { isDraft, roundDraft } from './draft'

const records = recordStore('draft')

async function readDrafts() {
  const drafts = (await records.list()).filter(isDraft)
  const kept = await restorePhotos(drafts.map(({ photo }) => photo).filter(Boolean))
  return drafts.map(draft =>
    draft.photo && !kept.includes(draft.photo)
      ? { ...draft, photo: null, isPhotoLost: true }
      : draft
  )
}

// The system may close the app while the person is in the gallery or takes a call.
const REOPEN_WITHIN_MS = 10 * MINUTE

// Storage is read once. From then on the cache holds more than it does: exact positions.
const DRAFTS = { queryKey: ['drafts'], queryFn: readDrafts, staleTime: Infinity }

export const useDrafts = () => useQuery(DRAFTS).data ?? []

export const findDraft = (client, id) =>
  client.getQueryData(DRAFTS.queryKey)?.find(draft => draft.id === id)

// Returns the draft whose form was in use moments ago, if there is one.
export async function restoreDrafts(client) {
  const drafts = await client.fetchQuery(DRAFTS)
  return drafts.find(({ usedAt }) => usedAt && Math.abs(Date.now() - usedAt) < REOPEN_WITHIN_MS)
}

function setDraft(client, id, draft) {
  const oldPhoto = findDraft(client, id)?.photo
  if (oldPhoto && oldPhoto.id !== draft?.photo?.id) discardPhoto(oldPhoto)

  client.setQueryData(DRAFTS.queryKey, (drafts = []) =>
    [draft, ...drafts.filter(other => other.id !== id)].filter(Boolean)
  )
}

// A draft that cannot be written stays in memory, marked `isUnsaved`.
export async function saveDraft(client, form, { isInUse }) {
  const draft = { ...form, usedAt: isInUse ? Date.now() : null, isUnsaved: false }
  setDraft(client, draft.id, draft)
  try {
    await records.put(roundDraft(draft))
  } catch (error) {
    logError(error)
    const current = findDraft(client, draft.id)
    if (current) setDraft(client, draft.id, { ...current, isUnsaved: true })
  }
}

export function dropDraft(client, id) {
  setDraft(client, id, null)
  return records.remove(id).catch(logError)
}
