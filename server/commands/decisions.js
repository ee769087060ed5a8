import { OperatorError } from '../errors.js'
import { createModeration } from '../services/moderation/moderation.js'
import { confirm, counted, reportLine } from './terminal.js'
import { formatSpan } from './times.js'
import { scrubNow, withStore } from './withStore.js'

const withModeration = command =>
  withStore(async (context, ...args) => {
    await command(createModeration(context), ...args)
    await scrubNow(context.store)
  })

const describeDismissal = ({ flagsDismissed, disputesEnded }) =>
  `Dismissed ${counted(flagsDismissed, 'flag')}, which ended ${counted(disputesEnded, 'dispute')}.`

function requireIdsOrFilter(ids, filter, filterName) {
  const hasFilter = Object.keys(filter).length > 0
  if (ids.length > 0 === hasFilter) throw new OperatorError(`Give either ids or ${filterName}.`)
}

export const dismiss = withModeration((moderation, ids, { offensive, ...filter }) => {
  requireIdsOrFilter(ids, filter, '--since')
  if (ids.length > 0) return console.log(`Dismissed ${counted(moderation.dismiss(ids), 'flag')}.`)

  const { offensiveLeft, ...dismissal } = moderation.dismissSince(filter.since, { offensive })
  console.log(describeDismissal(dismissal))
  if (offensiveLeft === 0) return
  console.log(
    `Left ${counted(offensiveLeft, 'offensive flag')} for "wolfmap review". ` +
      'Add --offensive to dismiss those unseen.'
  )
})

export const approve = withModeration((moderation, ids) => {
  console.log(`Approved. Dismissed ${counted(moderation.approve(ids), 'flag')}.`)
})

export const uphold = withModeration((moderation, ids) => {
  console.log(`Upheld ${counted(moderation.uphold(ids), 'dispute')}.`)
})

export const redact = withModeration((moderation, ids, chosenParts) => {
  for (const { id, parts } of moderation.redact(ids, chosenParts)) {
    console.log(`Erased the ${parts.join(' and the ')} of ${id}.`)
  }
  console.log('The rest is kept, and is not covered.')
})

export const remove = withModeration(async (moderation, ids, { yes, ...filter }) => {
  requireIdsOrFilter(ids, filter, 'a filter: --since, --until, --source or --text')
  if (ids.length > 0) return moderation.remove(ids).forEach(id => console.log(`Removed ${id}.`))

  // A report that a wrong clock has dated in the future would match every --since.
  const reports = moderation.list({ until: Date.now(), ...filter })
  if (reports.length === 0) return console.log('No reports match.')
  console.log(reports.map(reportLine).join('\n'))
  if (!yes) {
    const age = formatSpan(Date.now() - Date.parse(reports.at(-1).createdAt))
    await confirm(
      `Remove ${counted(reports.length, 'report')} for good? The oldest was sent ${age} ago.`
    )
  }
  console.log(`Removed ${counted(moderation.removeListed(reports).length, 'report')}.`)
})

export const block = withModeration((moderation, typedSources, options) => {
  const { sources, removed, ...dismissal } = moderation.block(typedSources, options)
  console.log(`Blocked ${sources.join(', ')}. ${describeDismissal(dismissal)}`)
  if (options.removeReports) console.log(`Removed ${counted(removed.length, 'report')}.`)
})

export const unblock = withModeration((moderation, sources) => {
  for (const source of moderation.unblock(sources)) {
    console.log(`Unblocked ${source}. Its old flags stay dismissed.`)
  }
})

export const pause = withModeration((moderation, what) => {
  moderation.pause(what)
  console.log(`New ${what.join(' and ')} are refused until you run "wolfmap resume".`)
  if (what.includes('flags'))
    console.log('Offensive flags still reach review, but turn nothing red.')
})

export const resume = withModeration((moderation, what) => {
  moderation.resume(what)
  console.log(`New ${what.join(' and ')} are accepted.`)
})
