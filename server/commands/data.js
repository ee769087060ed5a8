import { resolve, sep } from 'node:path'
import { createInterface } from 'node:readline'

import { OperatorError } from '../OperatorError.js'
import { applyRetention, sweepOrphanPhotos } from '../services/retention.js'
import { exportCsv } from '../services/scienceExport.js'
import { replaceSecret, secretAdvice, secretFits } from '../services/secret.js'
import { readBackup, writeBackup } from '../storage/backup.js'
import { openExclusive, openShared } from '../storage/store.js'
import { closeAfter, withStore } from './withStore.js'

export const exportData = withStore(store => process.stdout.write(exportCsv(store, Date.now())))

export async function backup({ dataDir, secretFile }, folder) {
  if (resolve(folder).startsWith(dataDir + sep)) {
    throw new OperatorError(
      'A backup in the data folder would keep deleted reports there. Choose another.'
    )
  }
  const count = await closeAfter(openShared(dataDir), store => writeBackup(store, folder))
  console.log(`Reports backed up to ${folder}: ${count}.`)
  console.log(`The secret is not in the backup. ${secretAdvice(secretFile)}`)
}

export async function restore({ dataDir, secretFile }, folder) {
  await readBackup(folder, dataDir)
  await closeAfter(openExclusive(dataDir), store => {
    applyRetention(store, Date.now())
    sweepOrphanPhotos(store)
    store.scrub()
    console.log(`Reports restored to ${dataDir}: ${store.reports.count()}.`)
    const present = new Set(store.photos.keys())
    const missing = store.reports.photoKeys().filter(key => !present.has(key))
    if (missing.length > 0) console.log(`Photos missing from the backup: ${missing.length}.`)
    if (!secretFits(store, secretFile)) {
      console.log(`Before serving, put the secret that belongs to this backup at ${secretFile}.`)
    }
  })
}

export async function resetSecret({ dataDir, secretFile }, { yes }) {
  if (await closeAfter(openShared(dataDir), store => secretFits(store, secretFile))) {
    throw new OperatorError(
      `The secret ${secretFile} is not lost. To replace it, move it away first.`
    )
  }
  await closeAfter(openExclusive(dataDir), async store => {
    console.log(
      `The right secret is not at ${secretFile}. If it is elsewhere, stop and set SECRET_FILE.\n` +
        'With a new secret the reports stay, but all their deletion codes stop working, ' +
        'and so do all blocks.'
    )
    if (!yes && !(await agrees('Go on? [y/N] '))) throw new OperatorError('Nothing was changed.')
    await replaceSecret(store, secretFile)
    console.log(`Made a new secret. ${secretAdvice(secretFile)}`)
  })
}

async function agrees(question) {
  process.stdout.write(question)
  for await (const answer of createInterface({ input: process.stdin })) {
    process.stdin.destroy()
    return /^y(es)?$/i.test(answer.trim())
  }
  return false
}
