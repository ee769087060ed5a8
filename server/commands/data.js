import { resolve, sep } from 'node:path'

import { keepingCutoff, mapCutoff } from '../../rules/limits.js'
import { OperatorError } from '../errors.js'
import { acceptClock, applyRetention, sweepOrphanPhotos } from '../services/upkeep/retention.js'
import { exportCsv } from '../services/upkeep/scienceExport.js'
import { replaceSecret, secretAdvice, secretFits } from '../services/upkeep/secret.js'
import { restoreBackup, writeBackup } from '../storage/backup.js'
import { closeAfter } from '../storage/database.js'
import { openExclusive, openShared } from '../storage/store.js'
import { confirm, counted } from './terminal.js'
import { formatSpan } from './times.js'
import { scrubNow, withStore } from './withStore.js'

export const exportData = withStore(({ store }) => process.stdout.write(exportCsv(store)))

export const backup = withStore(async ({ store, settings, now }, folder, { force }) => {
  if (resolve(folder).startsWith(settings.dataDir + sep)) {
    throw new OperatorError(
      'A backup in the data folder would keep deleted reports there. Choose another.'
    )
  }
  const count = await writeBackup(store, folder, { now: now(), force })
  console.log(`Reports backed up to ${folder}: ${count}. The secret is not in the backup.`)
})

export async function restore(settings, folder) {
  const { dataDir, secretFile } = settings
  const time = await restoreBackup(folder, dataDir)
  await closeAfter(openExclusive(settings), async store => {
    applyRetention(store, Date.now())
    sweepOrphanPhotos(store)
    await scrubNow(store)

    const present = new Set(store.photos.keys())
    const missing = store.reports.photoKeys().filter(key => !present.has(key))
    const lines = [
      `Reports restored to ${dataDir}: ${store.reports.count()}.`,
      `The backup is from ${new Date(time).toISOString()}, ${formatSpan(Date.now() - time)} ago. ` +
        'What was sent, deleted or decided after that is undone.',
      missing.length > 0 && `Photos missing from the backup: ${missing.length}.`,
      !secretFits(store, secretFile) &&
        `Before serving, put the secret that belongs to this backup at ${secretFile}.`
    ]
    console.log(lines.filter(Boolean).join('\n'))
  })
}

export const acceptClockNow = withStore(async ({ store, now }, { yes }) => {
  const time = now()
  const last = store.state.read().retentionTime ?? time
  const erased = store.reports.count({ until: keepingCutoff(time) })
  const since = Math.max(mapCutoff(last), keepingCutoff(time)) + 1
  const expired = store.reports.count({ since, until: mapCutoff(time) })
  console.log(
    `The clock says ${new Date(time).toISOString()}. Accepting it erases ${erased} of ` +
      `${counted(store.reports.count(), 'report')}, and takes ${expired} more off the map for good.`
  )
  if (!yes) await confirm('Is the clock right?')
  acceptClock(store, time)
  await scrubNow(store)
  console.log('Accepted.')
})

export async function resetSecret(settings, { yes }) {
  const { secretFile } = settings
  if (await closeAfter(openShared(settings), store => secretFits(store, secretFile))) {
    throw new OperatorError(
      `The secret ${secretFile} is not lost. To replace it, move it away first.`
    )
  }
  await closeAfter(openExclusive(settings), async store => {
    console.log(
      `The right secret is not at ${secretFile}. If it is elsewhere, stop and set SECRET_FILE.\n` +
        'With a new secret the reports stay, but all their deletion codes stop working, ' +
        'and so do all blocks.'
    )
    if (!yes) await confirm('Go on?')
    await replaceSecret(store, secretFile)
    console.log(`Made a new secret. ${secretAdvice(secretFile)}`)
  })
}
