import { mapCutoff } from '../../rules/limits.js'
import { DAY, HOUR, MINUTE } from '../../rules/time.js'
import { timeToStore } from '../services/upkeep/retention.js'
import { counted } from './terminal.js'
import { formatSpan } from './times.js'
import { withStore } from './withStore.js'

const MAX_BACKUP_AGE_MS = 15 * MINUTE
const MAX_RETENTION_LAG_MS = 2 * DAY
// While retention is ahead, new reports and flags are dated in the future.
const MAX_RETENTION_LEAD_MS = 10 * MINUTE
const MAX_SCRUB_WAIT_MS = 2 * MINUTE
// Three days' worth on a map of 300 reports.
const MAX_REPORTS_PER_HOUR = 30
// Distinct from the 1 of a command that failed.
const NEEDS_ATTENTION_EXIT_CODE = 2

const megabytes = bytes => `${Math.floor(bytes / 2 ** 20)} MB`

const describeAge = ms => (ms < 0 ? 'is dated in the future' : `was ${formatSpan(ms)} ago`)

// Each check returns `{ text, needsAttention }`.
const CHECKS = {
  review({ store }, now) {
    const waiting = store.reports.awaitingReview({ cutoff: mapCutoff(now) })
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

  reports({ store }, now) {
    const latest = timeToStore(store, now)
    const recent = store.reports.count({ since: latest - HOUR, until: latest + HOUR })
    const misdated = store.reports.count({ since: latest + HOUR })
    return {
      text:
        `${recent} in the last hour.` +
        (misdated > 0 ? ` ${misdated} dated in the future: see "wolfmap list --since 0s".` : ''),
      needsAttention: recent > MAX_REPORTS_PER_HOUR || misdated > 0
    }
  },

  codes({ store, settings: { serverCeilings } }, now) {
    const failed = store.counters.since(now - HOUR).filter(row => row.action === 'failedCode')
    return {
      text:
        `${failed.length} failed in the last hour. ` +
        `At ${serverCeilings.failedCode}, a code works only on the phone that sent its report.`,
      // Nine tenths, since the count falls a little whenever an old failure leaves the hour.
      needsAttention: failed.length >= 0.9 * serverCeilings.failedCode
    }
  },

  pauses({ store }, now) {
    const pauses = store.state
      .pauses()
      .map(({ what, since }) => `New ${what} have been paused for ${formatSpan(now - since)}.`)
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
    const lagMs = now - (store.state.read().retentionTime ?? now)
    const isInStep = lagMs <= MAX_RETENTION_LAG_MS && -lagMs <= MAX_RETENTION_LEAD_MS
    if (isInStep) return { text: 'In step with the clock.' }
    return {
      text:
        `${formatSpan(Math.abs(lagMs))} ${lagMs > 0 ? 'behind' : 'ahead of'} the clock. ` +
        'Put the clock right, or run "wolfmap accept-clock" if it is.',
      needsAttention: true
    }
  },

  erasing({ store }, now) {
    const { erasures, scrubbed, unscrubbedSince } = store.state.read()
    if (erasures === scrubbed || Math.abs(now - unscrubbedSince) <= MAX_SCRUB_WAIT_MS)
      return { text: 'Not held up.' }
    return {
      text:
        `Held up for ${formatSpan(now - unscrubbedSince)}. Check that the server runs, ` +
        'the disk has room, and no other program has the database open.',
      needsAttention: true
    }
  },

  backup({ store }, now) {
    const { backedUpAt } = store.state.read()
    const atRiskSince = backedUpAt ?? store.reports.firstCreatedAt() ?? now
    return {
      text: backedUpAt ? `The last ${describeAge(now - backedUpAt)}.` : 'None has been made.',
      needsAttention: now - atRiskSince > MAX_BACKUP_AGE_MS || backedUpAt > now + MAX_BACKUP_AGE_MS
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
