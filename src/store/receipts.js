import { createSlice } from '@reduxjs/toolkit'
import { useQuery } from '@tanstack/react-query'
import { useDispatch, useSelector } from 'react-redux'

import { IDEMPOTENCY_HEADER } from '../../common/api'
import { isCode } from '../../rules/code'
import { KINDS, MAX_SEND_MS } from '../../rules/limits'
import { MINUTE } from '../../rules/time'
import { logError } from '../tools/logger'
import { timeOfStamp } from '../tools/serverClock'

import { parseReport, readAnswer, request, tokenHeader } from './api'
import { invalidateAttempts, listAttempts, removeAttempt, sendMutationKey } from './attempts'
import { saveCode } from './codes'
import { dropDraft } from './drafts'
import { reloadReports, upsertReport } from './reports'
import { codeForgotten, reportDeleted } from './sliceTools'

export const isReceipt = body => isCode(body.code) && typeof body.id === 'string'

export const headersFor = async key => ({ ...(await tokenHeader()), [IDEMPOTENCY_HEADER]: key })

async function getReceipt(key, signal) {
  const answer = await request('GET', '/receipt', { headers: await headersFor(key), signal })
  return readAnswer(answer, isReceipt)
}

// Whether the report has the form's last edits. Any of the `candidates` may be the one that arrived.
function findEdits(candidates, draftRevision) {
  const last = draftRevision ?? Math.max(...candidates.map(({ revision }) => revision))
  const current = candidates.filter(({ revision }) => revision === last)
  if (current.length === candidates.length) return 'included'
  return current.length === 0 ? 'missing' : 'maybeMissing'
}

// `source` is what brought the receipt: the first `answer`, a `repeat` of the send, or a later
// `search`. The last two mean that an earlier attempt had arrived, so their receipt has `edits`.
export async function saveReceipt(client, dispatch, attempt, { code, id, report }, source) {
  const { key, kind, sentAt } = attempt
  const receipt = {
    key,
    code,
    reportId: id,
    kind,
    report: report && parseReport(report),
    isSaved: false
  }
  if (source !== 'answer') receipt.edits = 'maybeMissing'

  try {
    // The attempts are removed last, so a send that is cut short here is found again.
    await saveCode(client, { ...receipt, createdAt: timeOfStamp({ phoneTime: sentAt }) })
    receipt.isSaved = true

    const settled = (await listAttempts()).filter(other => other.key === key)
    const candidates = settled.filter(other => source === 'search' || other.id !== attempt.id)
    const draft = await dispatch(dropDraft(key))
    receipt.edits &&= findEdits(candidates, draft?.revision)
    await Promise.all(settled.map(removeAttempt))
  } catch (error) {
    // The receipt must show all the same. It warns if its code is not saved.
    logError(error)
  }

  if (receipt.report) upsertReport(client, receipt.report)
  // The marker shows already, but only a refresh brings the report into the saved list.
  reloadReports(client)
  return receipt
}

// Asks the server about each send that got no answer. Returns the receipts of those that arrived.
async function recoverReceipts(client, dispatch, signal) {
  const receipts = []
  for (const attempt of await listAttempts()) {
    const isSending = client.isMutating({ mutationKey: sendMutationKey(attempt.key) })
    if (isSending || receipts.some(({ key }) => key === attempt.key)) continue

    // Until then the server may still be working on the send, and "not found" proves nothing.
    const isOverdue = Date.now() - attempt.sentAt > MAX_SEND_MS
    try {
      const answer = await getReceipt(attempt.key, signal)
      receipts.push(await saveReceipt(client, dispatch, attempt, answer, 'search'))
    } catch (error) {
      logError(error)
      if (error.reason === 'not_found' && isOverdue) await removeAttempt(attempt)
    }
  }
  await invalidateAttempts(client)
  return receipts
}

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

const isIntact = receipt => isCode(receipt?.code) && KINDS.includes(receipt.kind)

export const lateReceiptsPart = {
  slice,
  toStored: ({ waiting }) => ({ waiting }),
  fromStored: ({ waiting }) => Array.isArray(waiting) && { waiting: waiting.filter(isIntact) }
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
