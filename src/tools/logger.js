/* global console */
import { summariseError } from '../../common/errorSummary'

import { AppError } from './errors'

export const LOG_TAG = '[Ulvekort]'

// Writes an unexpected error to the device's own log, from where nothing is sent. Of an AppError,
// only the library error behind it is unexpected.
export function logError(error) {
  const unexpected = error instanceof AppError ? error.cause : error
  if (unexpected) console.error(LOG_TAG, JSON.stringify(summariseError(unexpected)))
}
