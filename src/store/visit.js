import { useLayoutEffect, useMemo, useSyncExternalStore } from 'react'

import { createSlice, original } from '@reduxjs/toolkit'
import { focusManager } from '@tanstack/react-query'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { MINUTE } from '../../rules/time'
import { serverNow } from '../tools/serverClock'

import { useNow } from './clock'
import { useSavedCodes } from './codes'
import { useReportList } from './reports'
import { codeForgotten, intactFields } from './sliceTools'

// A visit ends when the map has been off screen for this long.
const AWAY_MS = 30 * MINUTE

// Eight hex digits tell a month's reports apart, in a quarter of the room. They are sorted, since
// the order in which reports reached this phone could show which of them it sent.
const shortId = id => id.slice(0, 8)
const toSeen = ids => ids.map(shortId).sort()

// `seen` is the list when the map was last on screen, which was at `shownAt`. It is null until then.
// `newIds` are the reports that have come since the last visit, and `number` counts the visits.
const slice = createSlice({
  name: 'visit',
  initialState: { number: 0, shownAt: null, seen: null, newIds: [] },
  reducers: {
    // `listedIds` is null while the phone has no whole list.
    mapShown(draft, { payload: { listedIds, now } }) {
      const state = original(draft)
      const isSameVisit = Math.abs(now - state.shownAt) < AWAY_MS
      const stillNew = new Set(isSameVisit ? state.newIds : [])
      const seen = state.seen && new Set(state.seen)
      const isNew = id => stillNew.has(id) || (seen !== null && !seen.has(shortId(id)))
      const newIds = listedIds ? listedIds.filter(isNew).sort() : [...stillNew]

      return {
        number: isSameVisit ? state.number : state.number + 1,
        shownAt: now,
        seen: listedIds ? toSeen(listedIds) : state.seen,
        newIds: shallowEqual(newIds, state.newIds) ? state.newIds : newIds
      }
    }
  },
  // One's own report is never shown as new, so it would stand out among those that are.
  extraReducers: builder =>
    builder.addCase(codeForgotten, (state, { payload: { listedIds } }) => {
      state.seen = listedIds && toSeen(listedIds)
      state.newIds = []
    })
})

const areTexts = values => Array.isArray(values) && values.every(value => typeof value === 'string')

export const visitPart = {
  slice,
  toStored: ({ number, ...stored }) => stored,
  fromStored: intactFields({ shownAt: Number.isFinite, seen: areTexts, newIds: areTexts })
}

const subscribeToFocus = listener => focusManager.subscribe(listener)

// Records what the person sees, for as long as the map `isShowing` and the app is in front.
export function useVisitRecording(isShowing) {
  const dispatch = useDispatch()
  const isInFront = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused())
  const { listedIds } = useReportList()
  const minute = useNow()

  // A layout effect, so that a new report is never drawn without its tag.
  useLayoutEffect(() => {
    if (isShowing && isInFront) dispatch(slice.actions.mapShown({ listedIds, now: serverNow() }))
  }, [isShowing, isInFront, listedIds, minute, dispatch])
}

// A number that changes when a new visit begins.
export const useVisit = () => useSelector(state => state.visit.number)

// The set of others' reports that have come since the last visit. On the first visit none is new.
export function useNewReportIds() {
  const newIds = useSelector(state => state.visit.newIds)
  const { data: codes } = useSavedCodes()

  return useMemo(() => {
    const ids = new Set(newIds)
    codes?.forEach(({ reportId }) => ids.delete(reportId))
    return ids
  }, [newIds, codes])
}
