import { createSelector, createSlice } from '@reduxjs/toolkit'
import { useQueryClient } from '@tanstack/react-query'
import { useDispatch, useSelector } from 'react-redux'

import { logError } from '../tools/logger'
import { serverNow } from '../tools/serverClock'

import { NO_ANSWER, parseReport, readAnswer, request, toFailure, tokenHeader } from './api'
import { isLongGone } from './clock'
import { reloadReports, removeReport, updateReport } from './reports'
import { clockTicked, entriesWhere, saveState } from './sliceTools'
import { useSingleFlightMutation } from './useSingleFlightMutation'

// This phone's flag on each report, by the report's id: `{ at, reason, isSending, failure,
// isRepeat }`. One that neither is sending nor has a failure has arrived.
const slice = createSlice({
  name: 'flags',
  initialState: {},
  reducers: {
    updated(state, { payload: { id, ...flag } }) {
      state[id] = flag
    },
    dropped(state, { payload: id }) {
      delete state[id]
    }
  },
  extraReducers: builder =>
    builder.addCase(clockTicked, (state, { payload: clock }) => {
      for (const id of Object.keys(state)) if (isLongGone(state[id].at, clock)) delete state[id]
    })
})

const { updated, dropped } = slice.actions

// The reason is stored only for as long as a retry needs it.
function toStoredFlag({ at, reason, isSending, failure = isSending && NO_ANSWER }) {
  return failure ? { at, reason, failure } : { at }
}

export const flagsPart = {
  slice,
  toStored: flags =>
    Object.fromEntries(Object.entries(flags).map(([id, flag]) => [id, toStoredFlag(flag)])),
  fromStored: entriesWhere(flag => Number.isFinite(flag?.at))
}

// Resolves to true if the server had this install's flag already.
async function postFlag(client, id, reason) {
  try {
    const answer = await request('POST', `/reports/${id}/flag?reason=${reason}`, {
      headers: await tokenHeader()
    })
    const { report } = readAnswer(answer, body => body.report?.id === id)
    await updateReport(client, parseReport(report))
    return false
  } catch (failure) {
    if (failure.reason === 'not_found') await removeReport(client, id)
    if (failure.reason !== 'already_flagged') throw failure

    // An earlier attempt arrived, and may have been the flag that made the report disputed.
    reloadReports(client)
    return true
  }
}

// `send(reason)` goes on after its component has unmounted. A `failure` lasts until the flag
// succeeds or is dismissed.
export function useFlag(id) {
  const client = useQueryClient()
  const dispatch = useDispatch()
  const flag = useSelector(state => state.flags[id])

  const update = (reason, outcome) => dispatch(updated({ id, at: serverNow(), reason, ...outcome }))
  const dismiss = () => dispatch(dropped(id))
  const { mutate } = useSingleFlightMutation({
    mutationKey: ['flag', id],
    mutationFn: reason => postFlag(client, id, reason),
    onMutate: reason => update(reason, { isSending: true }),
    onSuccess: (isRepeat, reason) => update(reason, { isRepeat }),
    onError: (error, reason) =>
      error.reason === 'not_found' ? dismiss() : update(reason, { failure: toFailure(error) }),
    // The app may be in the background by now, where redux-persist's timer does not run.
    onSettled: () => dispatch(saveState).catch(logError)
  })

  return {
    ...flag,
    isFlagged: Boolean(flag) && !flag.isSending && !flag.failure,
    send: mutate,
    dismiss
  }
}

const selectFailedIds = createSelector(
  state => state.flags,
  flags => Object.keys(flags).filter(id => flags[id].failure)
)

// The ids of the reports whose flag has failed.
export const useFailedFlagIds = () => useSelector(selectFailedIds)
