import { createAction } from '@reduxjs/toolkit'

import { AppError } from '../tools/errors'

// What the slices share: the actions that several of them answer, and helpers for storing them.

// `{ now, offset, isSynced }`, at launch, each minute, on a return to the app and when the server confirms the clock.
export const clockTicked = createAction('clockTicked')

// `{ code }`.
export const reportDeleted = createAction('reportDeleted')

// `{ code, listedIds }`. Each slice drops whatever shows that the report is one's own.
export const codeForgotten = createAction('codeForgotten')

// A thunk that writes the state now, and rejects if the phone could not store it.
export async function saveState(_dispatch, _getState, { save }) {
  if (!(await save())) throw new AppError('storage')
}

// The fields of `stored` that pass their function in `checks`.
export const intactFields = checks => stored =>
  Object.fromEntries(Object.entries(stored).filter(([name, value]) => checks[name]?.(value)))

// The entries of `stored` whose value passes `check`.
export const entriesWhere = check => stored =>
  Object.fromEntries(Object.entries(stored).filter(([, value]) => check(value)))
