import { existsSync } from 'node:fs'
import { resolve, sep } from 'node:path'
import { pipeline } from 'node:stream/promises'

import { OperatorError } from '../OperatorError.js'
import { acceptClock } from '../services/clockCheck.js'
import { replayMarks } from '../services/markReplay.js'
import { applyRetention, sweepOrphanPhotos } from '../services/retention.js'
import { exportCsv } from '../services/scienceExport.js'
import { replaceSecret, secretAdvice, secretFits } from '../services/secret.js'
import { restoreBackup, writeBackup } from '../storage/backup.js'
import { openExclusive, openShared } from '../storage/store.js'
import { confirm } from './terminal.js'
import { closeAfter, scrubNow, withStore } from './withStore.js'

export const exportData = withStore(({ store, now }) =>
  pipeline(exportCsv(store, now()), process.stdout, { end: false })
)

export const backup = withStore(async ({ store, settings, now }, folder) => {
  if (resolve(folder).startsWith(settings.dataDir + sep)) {
    throw new OperatorError(
      'A backup in the data folder would keep deleted reports there. Choose another.'
    )
  }
  const count = await writeBackup(store, folder)
  store.state.update({ backedUpAt: now() })
  console.log(`Reports backed up to ${folder}: ${count}.`)
  console.log(`The secret is not in the backup. ${secretAdvice(settings.secretFile)}`)
})

export async function restore(settings, folder) {
  const { dataDir, secretFile, marksFile } = settings
  await restoreBackup(folder, dataDir)
  await closeAfter(openExclusive(settings), async store => {
    const skipped = replayMarks(store)
    const hold = applyRetention(store, Date.now())
    sweepOrphanPhotos(store)
    await scrubNow(store)

    const present = new Set(store.photos.keys())
    const missing = store.reports.photoKeys().filter(key => !present.has(key))
    const lines = [
      `Reports restored to ${dataDir}: ${store.reports.count()}.`,
      missing.length > 0 && `Photos missing from the backup: ${missing.length}.`,
      hold,
      skipped > 0 &&
        `Deletions and blocks that were made in another data folder, and not applied: ${skipped}. ` +
          'If that was the real one and not a copy for practice, restore to it instead.',
      !existsSync(marksFile) &&
        `There is no ${marksFile}, so deletions and blocks since the backup are undone. ` +
          'If you have that file, put it there, and the next start applies it.',
      !secretFits(store, secretFile) &&
        `Before serving, put the secret that belongs to this backup at ${secretFile}.`
    ]
    console.log(lines.filter(Boolean).join('\n'))
  })
}

export const acceptClockNow = withStore(async ({ store, now }) => {
  acceptClock(store, now())
  applyRetention(store, now())
  await scrubNow(store)
  console.log(`Accepted ${new Date(now()).toISOString()} as the time, and applied retention.`)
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
