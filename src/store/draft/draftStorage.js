import { roundWithinDenmark } from '../../../rules/blur'
import { KINDS } from '../../../rules/limits'
import { isRealPosition } from '../../../rules/photoMatch'
import { timeOfStamp } from '../../tools/serverClock'
import { recordStore } from '../recordStore'

import { DRAFT_DEFAULTS, isPlacedByHand } from './draft'

const records = recordStore('draft')

const rounded = position => ({ ...position, ...roundWithinDenmark(position) })

// Names each field, so that an exact position or a photo's EXIF can never be written with them.
export function writeDraft(draft) {
  const { id, kind, openedAt, observedAt, wolfCount, notes, revision, usedAt, fix, place } = draft
  return records.put({
    ...{ id, kind, openedAt, observedAt, wolfCount, notes, revision, usedAt },
    ...(isPlacedByHand(draft)
      ? { place: rounded(place) }
      : { place, fix: fix?.isKept ? rounded(fix) : null }),
    isPhotoLost: draft.isPhotoLost || draft.photo !== null
  })
}

export const removeDraft = records.remove

const isStamp = stamp => Boolean(stamp) && Number.isFinite(timeOfStamp(stamp))

const isIntact = ({ kind, openedAt, observedAt, wolfCount, notes, revision, fix, place }) =>
  KINDS.includes(kind) &&
  (Number.isFinite(observedAt) || isStamp(openedAt)) &&
  [wolfCount, revision].every(Number.isFinite) &&
  typeof notes === 'string' &&
  (fix === null || (isRealPosition(fix) && isStamp(fix.takenAt))) &&
  (!isPlacedByHand({ place }) || isRealPosition(place))

export async function readDrafts() {
  const stored = await records.list()
  return stored.map(record => ({ ...DRAFT_DEFAULTS, ...record })).filter(isIntact)
}
