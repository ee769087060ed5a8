import { createReview } from '../services/moderation/review.js'
import { counted, printJson, quoted, reportLine } from './terminal.js'
import { formatSpan } from './times.js'
import { withStore } from './withStore.js'

const withReview = command =>
  withStore((context, ...args) => command(createReview(context), ...args))

function describe({ id, notes, flags, decisions, redacted, ...facts }) {
  const rows = [
    ...Object.entries({ ...facts, redacted: redacted?.join(', ') || null, notes: quoted(notes) }),
    ...flags.map(flag => ['flag', describeFlag(flag)]),
    ...decisions.map(({ action, decidedAt }) => ['decision', `${action}  ${decidedAt}`])
  ]
  return [id, ...rows.map(([name, value]) => `  ${name.padEnd(14)}${value ?? '-'}`)].join('\n')
}

const describeFlag = flag =>
  `${flag.source ?? '-'}  ${flag.createdAt}  ${flag.reason}  ` +
  `flagged ${counted(flag.otherReports, 'other report')}` +
  (flag.dismissed ? '  (dismissed)' : '') +
  (flag.counted ? '' : '  (not counted)')

function reviewLine(report) {
  const why = report.offensiveFlags > 0 ? `${report.offensiveFlags} offensive` : 'wrong'
  const wait = formatSpan(Date.now() - Date.parse(report.waitingSince))
  return `${why.padEnd(12)}  ${wait.padStart(3)}  ${reportLine(report)}`
}

export const list = withReview((review, { json, ...filter }) => {
  const reports = review.list(filter)
  if (json) printJson(reports)
  else console.log(reports.map(reportLine).join('\n') || 'No reports match.')
})

export const review = withReview((review, { json }) => {
  const reports = review.awaitingReview()
  if (json) printJson(reports)
  else console.log(reports.map(reviewLine).join('\n') || 'Nothing awaits a decision.')
})

export const disputed = withReview((review, { json }) => {
  const reports = review.disputed()
  if (json) printJson(reports)
  else console.log(reports.map(describe).join('\n\n') || 'No disputed reports.')
})

export const show = withReview((review, ids, { json }) => {
  const reports = review.showAll(ids)
  if (json) printJson(ids.length === 1 ? reports[0] : reports)
  else console.log(reports.map(describe).join('\n\n'))
})

export const blocked = withReview(review => {
  const lines = review.blocked().map(({ source, lastSeen }) => `${source}  last seen ${lastSeen}`)
  console.log(lines.join('\n') || 'No blocked sources.')
})
