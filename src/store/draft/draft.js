import { v4 as uuid } from 'react-native-uuid/dist/v4'

import { WOLF_COUNT } from '../../../rules/limits'
import { toWholeMinute } from '../../../rules/observedAt'
import { randomBytes } from '../../device/random'
import { stampNow, timeOfStamp } from '../../tools/serverClock'

export const DRAFT_DEFAULTS = {
  // The chosen time. While it is null, the time is when the form was opened.
  observedAt: null,
  wolfCount: WOLF_COUNT.min,
  notes: '',
  // `{ lat, lng, accuracy, takenAt, hasMoved, isKept }`. Only a kept fix is written to storage.
  fix: null,
  // Where the person says that it happened: `{ source: 'fix' }`, or `{ source, lat, lng }` with the
  // source 'photo' or 'map'.
  place: null,
  // `{ uri, exif }`. It lives in memory only, so after a restart `isPhotoLost` is set instead.
  photo: null,
  isPhotoLost: false,
  // Counts the edits, to tell later whether a send had them all.
  revision: 0
}

// The id is the idempotency key of its sends, so a restored draft is still the same report.
export const newDraft = kind => ({
  ...DRAFT_DEFAULTS,
  id: uuid({ random: randomBytes(16) }),
  kind,
  openedAt: stampNow()
})

export const observedAtOf = ({ observedAt, openedAt }) =>
  observedAt ?? toWholeMinute(timeOfStamp(openedAt))

export const isPlacedByHand = ({ place }) => place !== null && place.source !== 'fix'
