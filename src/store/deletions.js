import { createSlice } from '@reduxjs/toolkit'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { isCode } from '../../rules/code'
import { clearImageCache } from '../device/files'
import { logError } from '../tools/logger'

import { isUnanswered, NO_ANSWER, readAnswer, request, toFailure, tokenHeader } from './api'
import { listCodes, removeCode, useSavedCodes } from './codes'
import { reloadReports, removeReport } from './reports'
import { codeForgotten, reportDeleted, saveState } from './sliceTools'

// "Not found" ends the deletion of a typed code. Kept, a typo could give away the real one.
const isOpen = ({ isPending, failure, reportId }) =>
  isPending || (failure && (reportId || failure.reason !== 'not_found'))
const without = (deletions, code) => deletions.filter(other => other.code !== code)

function settle(state, { payload: { code, failure } }) {
  const deletion = state.all.find(other => other.code === code)
  // Its code may have been forgotten meanwhile.
  if (deletion) Object.assign(deletion, { isPending: false, failure })
}

function drop(state, { payload: { code } }) {
  state.all = without(state.all, code)
}

// One `{ code, reportId, isPending, failure }` for each code, newest first. Only a saved code has a
// `reportId`. A failure lasts until it succeeds or is dismissed, and a success until the next begins.
const slice = createSlice({
  name: 'deletions',
  initialState: { all: [] },
  reducers: {
    started(state, { payload }) {
      state.all = [
        { ...payload, isPending: true },
        ...without(state.all, payload.code).filter(isOpen)
      ]
    },
    failed: settle,
    dismissed: drop
  },
  extraReducers: builder => builder.addCase(reportDeleted, settle).addCase(codeForgotten, drop)
})

const { started, failed, dismissed } = slice.actions

export const deletionsPart = {
  slice,
  toStored: ({ all }) => ({
    all: all
      .filter(isOpen)
      .map(({ code, reportId, failure = NO_ANSWER }) => ({ code, reportId, failure }))
  }),
  fromStored: ({ all }) =>
    Array.isArray(all) && {
      all: all.filter(deletion => isCode(deletion?.code) && deletion.failure)
    }
}

async function deleteReport(client, { code, isRetry }) {
  const saved = (await listCodes().catch(logError))?.find(saved => saved.code === code)

  let id
  try {
    const headers = await tokenHeader()
    const answer = await request('DELETE', `/reports/by-code/${code}`, { headers })
    id = readAnswer(answer, body => typeof body.id === 'string').id
  } catch (failure) {
    // A server with another secret or database does not know the code of a report that is still
    // public. So the code stays unless the server says that its report was deleted.
    if (!(failure.isDeleted && (saved || isRetry))) throw failure
    id = saved?.reportId
  }

  if (id) await removeReport(client, id)
  else reloadReports(client)
  // The report is gone either way, so this must not turn the deletion into a failure.
  await Promise.all([clearImageCache(), removeCode(client, code).catch(logError)])
}

// `deletions` outlive the screen that started them, and failed ones the app.
export function useDeletions(onDeleted) {
  const client = useQueryClient()
  const store = useStore()
  const dispatch = useDispatch()
  const { data: codes } = useSavedCodes()
  const deletions = useSelector(state => state.deletions.all)

  const { mutate } = useMutation({
    mutationFn: variables => deleteReport(client, variables),
    onSuccess: (_, { code }) => {
      dispatch(reportDeleted({ code }))
      onDeleted?.(code)
    },
    onError: (error, { code }) => dispatch(failed({ code, failure: toFailure(error) })),
    // The app may be in the background by now, where redux-persist's timer does not run.
    onSettled: () => dispatch(saveState).catch(logError)
  })

  function start(code) {
    const earlier = store.getState().deletions.all.find(deletion => deletion.code === code)
    if (earlier?.isPending) return
    dispatch(started({ code, reportId: codes?.find(saved => saved.code === code)?.reportId }))
    mutate({ code, isRetry: isUnanswered(earlier?.failure) })
  }

  return { deletions, deleteReport: start, dismiss: code => dispatch(dismissed({ code })) }
}
