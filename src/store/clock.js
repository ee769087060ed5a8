import { createSlice } from '@reduxjs/toolkit'
import { focusManager } from '@tanstack/react-query'
import { useSelector } from 'react-redux'

import { DAYS_ON_MAP } from '../../rules/limits'
import { DAY, MINUTE } from '../../rules/time'
import {
  clockOffset,
  isClockSynced,
  resetClock,
  serverNow,
  subscribeToClock
} from '../tools/serverClock'

import { clockTicked, intactFields } from './sliceTools'

const slice = createSlice({
  name: 'clock',
  initialState: { now: null, offset: 0 },
  reducers: {},
  extraReducers: builder => builder.addCase(clockTicked, (_, { payload }) => payload)
})

// The offset is stored so that ages and filters are also right after a start with no signal.
export const clockPart = {
  slice,
  toStored: ({ offset }) => ({ offset }),
  fromStored: intactFields({ offset: Number.isFinite })
}

// Keeps the store's time current, until the returned function is called.
export function startClock(store) {
  const tick = () =>
    store.dispatch(
      clockTicked({ now: serverNow(), offset: clockOffset(), isSynced: isClockSynced() })
    )
  resetClock(store.getState().clock.offset)
  tick()

  const timer = setInterval(tick, MINUTE)
  // Timers stop while the phone sleeps, so a return to the app ticks too.
  const subscriptions = [subscribeToClock(tick), focusManager.subscribe(tick)]
  return () => {
    clearInterval(timer)
    subscriptions.forEach(unsubscribe => unsubscribe())
  }
}

// The server's time, good to within a minute, for what is drawn from it.
export const useNow = () => useSelector(state => state.clock.now)

// Whether a report that was on the map at `time` has long left it, however new it was then. A clock
// that the server has not confirmed cannot tell.
export const isLongGone = (time, { now, isSynced }) =>
  isSynced && now - time >= 2 * DAYS_ON_MAP * DAY
