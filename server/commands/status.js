import { HOUR } from '../../rules/time.js'
import { retentionHold } from '../services/clockCheck.js'
import { mapCutoff } from '../services/lifetimes.js'
import { counted } from './terminal.js'
import { formatSpan } from './times.js'
import { withStore } from './withStore.js'

// Backups are hourly, and one or two may be missed.
const MAX_BACKUP_AGE_MS = 3 * HOUR
// Distinct from the 1 of a command that failed.
const NEEDS_ATTENTION_EXIT_CODE = 2

const megabytes = bytes => `${Math.floor(bytes / 2 ** 20)} MB`

// Each check returns `{ text, needsAttention }`.
const CHECKS = {
  review({ store }, now) {
    const waiting = store.reports.awaitingReview(mapCutoff(now))
    if (waiting.length === 0) return { text: 'Nothing is waiting.' }
    const offensive = waiting.filter(report => report.offensiveFlags > 0).length
    const oldest = waiting.reduce((time, report) => Math.min(time, report.waitingSince), now)
    return {
      text:
        `${counted(waiting.length, 'report')} waiting, ${offensive} flagged as offensive. ` +
        `The oldest has waited ${formatSpan(now - oldest)}.`,
      needsAttention: true
    }
  },

  pauses({ store }, now) {
    const pauses = [...store.state.pauses()].map(
      ([what, since]) => `New ${what} have been paused for ${formatSpan(now - since)}.`
    )
    return { text: pauses.join(' ') || 'Nothing is paused.', needsAttention: pauses.length > 0 }
  },

  disk({ store, settings: { diskReserveBytes } }) {
    const free = store.freeBytes()
    return {
      text: `${megabytes(free)} free. New reports are refused below ${megabytes(diskReserveBytes)}.`,
      needsAttention: free < 2 * diskReserveBytes
    }
  },

  retention({ store }, now) {
    const hold = retentionHold(store, now)
    return { text: hold ?? 'Not held.', needsAttention: Boolean(hold) }
  },

  backup({ store }, now) {
    const { backedUpAt } = store.state.read()
    const atRiskSince = backedUpAt ?? store.reports.firstCreatedAt() ?? now
    return {
      text: backedUpAt
        ? `The last was ${formatSpan(now - backedUpAt)} ago.`
        : 'None has been made.',
      needsAttention: now - atRiskSince > MAX_BACKUP_AGE_MS
    }
  }
}

export const status = withStore(context => {
  for (const [name, check] of Object.entries(CHECKS)) {
    const { text, needsAttention } = check(context, context.now())
    console.log(`${needsAttention ? '!' : ' '} ${name.padEnd(11)}${text}`)
    if (needsAttention) process.exitCode = NEEDS_ATTENTION_EXIT_CODE
  }
})
