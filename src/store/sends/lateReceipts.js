import { createSlice } from '@reduxjs/toolkit'
import { useQuery } from '@tanstack/react-query'
import { useDispatch, useSelector } from 'react-redux'

import { isCode } from '../../../rules/code'
import { KINDS } from '../../../rules/limits'
import { MINUTE } from '../../../rules/time'
import { codeForgotten, reportDeleted } from '../sliceTools'

import { recoverReceipts } from './receipts'

function dropByCode(state, { payload: { code } }) {
  state.waiting = state.waiting.filter(receipt => receipt.code !== code)
}

// `waiting` are the receipts of sends that arrived unanswered, until the person has been shown them.
// A receipt whose code cannot be saved is found again at each search, and `shownKeys` keeps it away.
const slice = createSlice({
  name: 'lateReceipts',
  initialState: { waiting: [], shownKeys: [] },
  reducers: {
    found(state, { payload: receipt }) {
      if (state.shownKeys.includes(receipt.key)) return
      state.waiting = [...state.waiting.filter(({ key }) => key !== receipt.key), receipt]
    },
    shown(state, { payload: shownKey }) {
      state.waiting = state.waiting.filter(({ key }) => key !== shownKey)
      state.shownKeys.push(shownKey)
    }
  },
  extraReducers: builder =>
    builder.addCase(reportDeleted, dropByCode).addCase(codeForgotten, dropByCode)
})

const { found, shown } = slice.actions

const isReceipt = receipt => isCode(receipt?.code) && KINDS.includes(receipt.kind)

export const lateReceiptsPart = {
  slice,
  toStored: ({ waiting }) => ({ waiting }),
  fromStored: ({ waiting }) => Array.isArray(waiting) && { waiting: waiting.filter(isReceipt) }
}

// Searches at launch, on reconnecting, on return to the app and each minute. It never sends a report.
export function useLateReceiptSearch() {
  const dispatch = useDispatch()
  useQuery({
    queryKey: ['lateReceipts'],
    queryFn: async ({ client, signal }) => {
      for (const receipt of await recoverReceipts(client, dispatch, signal))
        dispatch(found(receipt))
      return null
    },
    refetchOnReconnect: true,
    refetchInterval: MINUTE,
    meta: { isRequest: true }
  })
}

export function useLateReceipts() {
  const dispatch = useDispatch()
  const receipts = useSelector(state => state.lateReceipts.waiting)
  return { receipts, markShown: key => dispatch(shown(key)) }
}
