import { v4 as uuid } from 'react-native-uuid/dist/v4'

import { GRID_METRES, roundWithinDenmark, snapToGrid } from '../../../rules/blur'
import { bearingBetween, metresBetween, travel } from '../../../rules/geography'
import { KINDS, WOLF_COUNT } from '../../../rules/limits'
import { toWholeMinute } from '../../../rules/observedAt'
import { isRealPosition, MATCH_METRES } from '../../../rules/photoMatch'
import { randomBytes } from '../../device/random'
import { stampNow, timeOfStamp } from '../../tools/serverClock'

export const newDraft = kind => ({
  // The idempotency key of its sends, so that a restored draft is still the same report.
  id: uuid({ random: randomBytes(16) }),
  kind,
  openedAt: stampNow(),
  // `{ source, lat, lng }`. The source is 'photo', 'map', or 'fix' with its `accuracy` and `takenAt`.
  place: null,
  // `{ source, stamp }`, with the source 'opened', 'photo' or 'picker'. Until set, it is `openedAt`.
  time: null,
  wolfCount: WOLF_COUNT.min,
  notes: '',
  photo: null,
  isPhotoLost: false,
  // Counts the edits, to tell later whether a send had them all.
  revision: 0
})

export const observedAtOf = ({ time, openedAt }) =>
  toWholeMinute(timeOfStamp(time?.stamp ?? openedAt))

export const isPlacedByHand = ({ place }) => place !== null && place.source !== 'fix'

// The draft as it may be written to storage, with both of its positions on the grid.
export function roundDraft(draft) {
  const { place, photo } = draft
  const rounded = { ...draft, place: place && { ...place, ...roundWithinDenmark(place) } }
  if (!photo || !isRealPosition(photo.exif)) return rounded

  const position = place ? roundPhotoPlace(photo.exif, place) : snapToGrid(photo.exif)
  return { ...rounded, photo: { ...photo, exif: { ...photo.exif, ...position } } }
}

// Rounding could carry the photo across the limit for a match. It then gets a neighbouring grid
// point, on the side of the limit where it really is.
function roundPhotoPlace(exif, place) {
  const isNear = (one, other) => metresBetween(one, other) <= MATCH_METRES
  const wasNear = isNear(exif, place)
  const bearing = wasNear ? bearingBetween(exif, place) : bearingBetween(place, exif)
  return [0, GRID_METRES, 2 * GRID_METRES]
    .map(metres => snapToGrid(travel(exif, metres, bearing)))
    .find(point => isNear(point, roundWithinDenmark(place)) === wasNear)
}

const isStamp = stamp => Boolean(stamp) && Number.isFinite(timeOfStamp(stamp))

const isPlace = place =>
  Boolean(place) && isRealPosition(place) && (place.source !== 'fix' || isStamp(place.takenAt))

// Whether a stored record can be opened as a draft.
export const isDraft = ({ kind, openedAt, time, wolfCount, notes, revision, place, photo }) =>
  KINDS.includes(kind) &&
  isStamp(time?.stamp ?? openedAt) &&
  [wolfCount, revision].every(Number.isFinite) &&
  typeof notes === 'string' &&
  (place === null || isPlace(place)) &&
  (photo === null || Boolean(photo?.exif))
