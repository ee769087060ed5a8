import { v4 as uuid } from 'react-native-uuid/dist/v4'

import { WOLF_COUNT } from '../../../rules/limits'
import { toWholeMinute } from '../../../rules/observedAt'
import { randomBytes } from '../../device/random'
import { stampNow, timeOfStamp } from '../../tools/serverClock'

export const DRAFT_DEFAULTS = {
  // When the person says that it happened: `{ source, stamp }`, with the source 'opened', 'photo' or
  // 'picker'. Until they do, the time is when the form was opened.
  time: null,
  // Where they say that it happened: `{ source: 'fix' }`, or `{ source, lat, lng }` with the source
  // 'photo' or 'map'. Until they do, the place is the fix.
  place: null,
  // Signs that those defaults are wrong. They last until answered, even if their cause is gone.
  placeDoubt: null,
  isTimeInDoubt: false,
  // `{ lat, lng, accuracy, takenAt, isKept }`. Only a kept fix is written to storage.
  fix: null,
  // A fix far from the present one, until the person has said which of them is the place.
  earlierFix: null,
  wolfCount: WOLF_COUNT.min,
  notes: '',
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

export const observedAtOf = ({ time, openedAt }) =>
  toWholeMinute(timeOfStamp(time?.stamp ?? openedAt))

export const isPlacedByHand = ({ place }) => place !== null && place.source !== 'fix'
