import { roundWithinDenmark } from '../../../rules/blur'
import { KINDS } from '../../../rules/limits'
import { isRealPosition } from '../../../rules/photoMatch'
import { timeOfStamp } from '../../tools/serverClock'
import { recordStore } from '../recordStore'

import { DRAFT_DEFAULTS, isPlacedByHand } from './draft'

const records = recordStore('draft')

const STORED_FIELDS = [
  'id',
  'kind',
  'openedAt',
  'time',
  'place',
  'placeDoubt',
  'isTimeInDoubt',
  'wolfCount',
  'notes',
  'revision',
  'usedAt'
]

// Names each field, so that an exact position or a photo's EXIF can never be written with them.
export function writeDraft(draft) {
  const keptFix = [draft.fix, draft.earlierFix].find(fix => fix?.isKept)
  return records.put({
    ...Object.fromEntries(STORED_FIELDS.map(name => [name, draft[name]])),
    fix: keptFix && !isPlacedByHand(draft) ? { ...keptFix, ...roundWithinDenmark(keptFix) } : null,
    isPhotoLost: draft.isPhotoLost || draft.photo !== null
  })
}

export const removeDraft = records.remove

const isStamp = stamp => Boolean(stamp) && Number.isFinite(timeOfStamp(stamp))

const isIntact = ({ kind, openedAt, time, wolfCount, notes, revision, fix, place }) =>
  KINDS.includes(kind) &&
  isStamp(time?.stamp ?? openedAt) &&
  [wolfCount, revision].every(Number.isFinite) &&
  typeof notes === 'string' &&
  (fix === null || (isRealPosition(fix) && isStamp(fix.takenAt))) &&
  (!isPlacedByHand({ place }) || isRealPosition(place))

// Release 1.0 stored the time as a plain `observedAt`.
const fromRecord = ({ observedAt, ...record }) => ({
  ...DRAFT_DEFAULTS,
  ...(observedAt && { time: { source: 'picker', stamp: { serverTime: observedAt } } }),
  ...record
})

export const readDrafts = async () => (await records.list()).map(fromRecord).filter(isIntact)
