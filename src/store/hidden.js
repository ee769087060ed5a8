import { useState } from 'react'

import { createSelector, createSlice } from '@reduxjs/toolkit'
import { useDispatch, useSelector } from 'react-redux'

import { serverNow } from '../tools/serverClock'

import { isLongGone } from './clock'
import { clockTicked, entriesWhere, saveState } from './sliceTools'

// When each report was hidden on this phone, by its id. The server never hears of it.
const slice = createSlice({
  name: 'hidden',
  initialState: {},
  reducers: {
    hidingSet(state, { payload: { id, hiddenAt } }) {
      if (hiddenAt) state[id] = hiddenAt
      else delete state[id]
    }
  },
  extraReducers: builder =>
    builder.addCase(clockTicked, (state, { payload: clock }) => {
      for (const id of Object.keys(state)) if (isLongGone(state[id], clock)) delete state[id]
    })
})

const { hidingSet } = slice.actions

export const hiddenPart = { slice, fromStored: entriesWhere(Number.isFinite) }

const selectHiddenIds = createSelector(state => state.hidden, Object.keys)

export const useHiddenIds = () => useSelector(selectHiddenIds)

// A choice that the phone cannot store is undone, or it would be lost unnoticed at the next launch.
export function useHiding() {
  const dispatch = useDispatch()
  const [failure, setFailure] = useState(null)

  function change(id, hiddenAt) {
    setFailure(null)
    dispatch(hidingSet({ id, hiddenAt }))
    dispatch(saveState).catch(error => {
      dispatch(hidingSet({ id, hiddenAt: hiddenAt ? null : serverNow() }))
      setFailure(error)
    })
  }

  return { hide: id => change(id, serverNow()), unhide: id => change(id, null), failure }
}
