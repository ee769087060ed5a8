import { v4 as uuid } from 'react-native-uuid/dist/v4'

import { KINDS, WOLF_COUNT } from '../../../rules/limits'
import { toWholeMinute } from '../../../rules/observedAt'
import { randomBytes } from '../../device/random'
import { shelf } from '../shelf'

// A draft's id is its form's idempotency key, so a restored draft is still the same form.
const drafts = shelf('draft')

export const newDraft = kind => ({
  id: uuid({ random: randomBytes(16) }),
  kind,
  observedAt: toWholeMinute(Date.now()),
  wolfCount: WOLF_COUNT.min,
  notes: ''
})

// Names each field, so that the form's position and photo can never be written with them.
export const saveDraft = ({ id, kind, observedAt, wolfCount, notes }) =>
  drafts.put({ id, kind, observedAt, wolfCount, notes })

export const dropDraft = drafts.remove

const isWhole = ({ kind, observedAt, wolfCount, notes }) =>
  KINDS.includes(kind) &&
  [observedAt, wolfCount].every(Number.isFinite) &&
  typeof notes === 'string'

export const loadDraft = async () => (await drafts.list()).find(isWhole) ?? null
