import { v4 as uuid } from 'react-native-uuid/dist/v4'

import { KINDS, WOLF_COUNT } from '../../../rules/limits'
import { toWholeMinute } from '../../../rules/observedAt'
import { randomBytes } from '../../device/random'
import { recordStore } from '../recordStore'

// A draft's id is its form's idempotency key, so a restored draft is still the same form.
const drafts = recordStore('draft')

export const newDraft = kind => ({
  id: uuid({ random: randomBytes(16) }),
  kind,
  observedAt: toWholeMinute(Date.now()),
  wolfCount: WOLF_COUNT.min,
  notes: '',
  // Counts the edits, to tell later whether a send had them all.
  revision: 0
})

// Names each field, so that the form's position and photo can never be written with them.
export const saveDraft = ({ id, kind, observedAt, wolfCount, notes, revision }) =>
  drafts.put({ id, kind, observedAt, wolfCount, notes, revision })

export const revisionOfDraft = async key =>
  (await drafts.list()).find(({ id }) => id === key)?.revision

export const dropDraft = drafts.remove

const isWhole = ({ kind, observedAt, wolfCount, notes, revision }) =>
  KINDS.includes(kind) &&
  [observedAt, wolfCount, revision].every(Number.isFinite) &&
  typeof notes === 'string'

export const loadDraft = async () => (await drafts.list()).find(isWhole) ?? null
