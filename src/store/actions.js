import { createAction } from '@reduxjs/toolkit'

// The actions that several slices answer.

// `{ now, offset }`, at launch, each minute, on a return to the app and when the offset changes.
export const clockTicked = createAction('clockTicked')

// `{ code }`.
export const reportDeleted = createAction('reportDeleted')

// `{ code, listedIds }`. Each slice drops whatever shows that the report is one's own.
export const codeForgotten = createAction('codeForgotten')
