import { setTimeout as sleep } from 'node:timers/promises'

import { createModeration } from '../services/moderation.js'
import { withStore } from './withStore.js'

const SCRUB_TRIES = 50

const moderating = work =>
  withStore((store, ...args) =>
    work(createModeration({ store, settings: {}, now: Date.now }), ...args)
  )

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`
const asJson = value => JSON.stringify(value, null, 2)

function describe({ id, notes, flags, ...facts }) {
  // Quoted and escaped, so that a note cannot pass for more lines of this listing.
  const lines = Object.entries({ ...facts, notes: notes && JSON.stringify(notes) })
    .map(([name, value]) => [name, value ?? '-'])
    .concat(flags.map(flag => ['flag', describeFlag(flag)]))
  return [id, ...lines.map(([name, value]) => `  ${name.padEnd(12)}${value}`)].join('\n')
}

const describeFlag = ({ source, createdAt, otherReports, dismissed }) =>
  `${source ?? '-'}  ${createdAt}  flagged ${counted(otherReports, 'other report')}` +
  (dismissed ? '  (dismissed)' : '')

export const disputed = moderating((moderation, { json }) => {
  const reports = moderation.disputed()
  console.log(json ? asJson(reports) : reports.map(describe).join('\n\n') || 'No disputed reports.')
})

export const show = moderating((moderation, id, { json }) => {
  console.log((json ? asJson : describe)(moderation.show(id)))
})

export const dismiss = moderating((moderation, id) => {
  console.log(`Dismissed ${counted(moderation.dismiss(id), 'flag')}.`)
})

export const remove = withStore(async (store, id) => {
  createModeration({ store, settings: {}, now: Date.now }).remove(id)
  console.log(`Removed ${id}.`)
  // There may be no server running to do it.
  for (let tries = 0; tries < SCRUB_TRIES; tries++) {
    if (store.scrub()) return
    await sleep(100)
  }
  console.log('The database is busy, so its last bytes go when the server next gets to them.')
})

export const block = moderating((moderation, source) => {
  const { flagsDismissed, disputesEnded } = moderation.block(source)
  console.log(
    `Blocked ${source}. Dismissed ${counted(flagsDismissed, 'flag')}, ` +
      `which ended ${counted(disputesEnded, 'dispute')}.`
  )
})

export const unblock = moderating((moderation, source) => {
  moderation.unblock(source)
  console.log(`Unblocked ${source}. Its old flags stay dismissed.`)
})

export const blocked = moderating(moderation => {
  const lines = moderation
    .blocked()
    .map(({ source, lastSeen }) => `${source}  last seen ${lastSeen}`)
  console.log(lines.join('\n') || 'No blocked sources.')
})
