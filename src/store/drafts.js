import { createSlice } from '@reduxjs/toolkit'
import { v4 as uuid } from 'react-native-uuid/dist/v4'
import { useSelector } from 'react-redux'

import { GRID_METRES, roundWithinDenmark, snapToGrid } from '../../rules/blur'
import { bearingBetween, metresBetween, travel } from '../../rules/geography'
import { KINDS, WOLF_COUNT } from '../../rules/limits'
import { toWholeMinute } from '../../rules/reportChecks'
import { isRealPosition, MATCH_METRES } from '../../rules/photoMatch'
import { MINUTE } from '../../rules/time'
import { discardPhoto, restorePhotos } from '../device/photo'
import { randomBytes } from '../device/random'
import { rethrowAs } from '../tools/errors'
import { logError } from '../tools/logger'
import { stampNow, timeOfStamp } from '../tools/serverClock'

import { recordStore } from './recordStore'

// The system may close the app while the person is in the gallery or takes a call.
const REOPEN_WITHIN_MS = 10 * MINUTE

const records = recordStore('draft')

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

const isIntact = ({ kind, openedAt, time, wolfCount, notes, revision, place, photo }) =>
  KINDS.includes(kind) &&
  isStamp(time?.stamp ?? openedAt) &&
  [wolfCount, revision].every(Number.isFinite) &&
  typeof notes === 'string' &&
  (place === null || isPlace(place)) &&
  (photo === null || Boolean(photo?.exif))

// The drafts with their exact positions, last saved first. The slice is not persisted: each draft
// is written at once, rounded, under a key of its own.
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [],
  reducers: {
    restored: (_, { payload: drafts }) => drafts,
    saved: (drafts, { payload: draft }) => [draft, ...drafts.filter(({ id }) => id !== draft.id)],
    writeFailed: (drafts, { payload: id }) =>
      drafts.map(draft => (draft.id === id ? { ...draft, isUnsaved: true } : draft)),
    dropped: (drafts, { payload: id }) => drafts.filter(draft => draft.id !== id)
  }
})

const { restored, saved, writeFailed, dropped } = draftsSlice.actions

const findDraft = (state, id) => state.drafts.find(draft => draft.id === id)

export const useDrafts = () => useSelector(state => state.drafts)

// Resolves to the draft whose form was in use moments ago, if there is one.
export async function restoreDrafts(dispatch) {
  const stored = (await records.list()).filter(isIntact)
  const kept = await restorePhotos(stored.map(({ photo }) => photo).filter(Boolean))
  const drafts = stored.map(draft =>
    !draft.photo || kept.includes(draft.photo)
      ? draft
      : { ...draft, photo: null, isPhotoLost: true }
  )
  dispatch(restored(drafts))
  return drafts.find(({ usedAt }) => usedAt && Math.abs(Date.now() - usedAt) < REOPEN_WITHIN_MS)
}

// A draft that cannot be written stays in memory, with `isUnsaved`.
export const saveDraft =
  (form, { isInUse }) =>
  async (dispatch, getState) => {
    const { isUnsaved, ...draft } = { ...form, usedAt: isInUse ? Date.now() : null }
    const oldPhoto = findDraft(getState(), draft.id)?.photo
    if (oldPhoto && oldPhoto.id !== draft.photo?.id) discardPhoto(oldPhoto)
    dispatch(saved(draft))
    try {
      await records.put(roundDraft(draft))
    } catch (error) {
      logError(error)
      dispatch(writeFailed(draft.id))
    }
  }

// Removes the draft with its photo, and resolves to what it was.
export const dropDraft = id => async (dispatch, getState) => {
  const draft = findDraft(getState(), id)
  dispatch(dropped(id))
  await Promise.all([
    draft?.photo && discardPhoto(draft.photo),
    records.remove(id).catch(rethrowAs('storage'))
  ])
  return draft
}
