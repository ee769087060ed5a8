import { appendFileSync, readFileSync, renameSync, rmSync } from 'node:fs'
import { join } from 'node:path'

import { makePhoto } from '../../test/photos.js'
import {
  tempFolder,
  testHost,
  bytesIn,
  expectOperatorError,
  outcome,
  photoFiles,
  times
} from '../../test/server/fixtures.js'

let host
let marksFile
let backup
let expected

// A backup is made. Then reports are deleted, removed and redacted, blocks change, and the data
// folder is lost.
beforeEach(async () => {
  host = testHost({ SECRET_FILE: join(tempFolder(), 'secret') })
  marksFile = `${host.secretFile}.marks`
  backup = tempFolder()
  const server = await host.start()
  const photo = await makePhoto()
  const [deleted, removed, noted, pictured] = await Promise.all(
    ['hemmelig 1', 'hemmelig 2', 'hemmelig 3', 'offentlig'].map(notes =>
      server.report({ notes, photo })
    )
  )
  const [blocked, forgiven, other] = await times(3, () => server.install())
  for (const phone of [blocked, other, server.install()]) await phone.flag(noted.id)
  const [source] = server.blockToken(forgiven.token).sources
  await host.run(['backup', backup])

  await other.deleteByCode((await other.report({ key: 'late-form' })).body.code)
  server.moderation.redact(deleted.id, { photo: true })
  await other.deleteByCode(deleted.code)
  appendFileSync(marksFile, '\n2027-01-06 delete 0f3')
  await host.run(['remove', removed.id])
  server.moderation.redact(noted.id, { notes: true })
  server.moderation.redact(pictured.id, { photo: true })
  server.blockToken(blocked.token)
  server.moderation.unblock(source)

  expected = {
    map: await server.map(),
    photos: photoFiles(host.dataDir),
    deleted,
    blocked,
    forgiven,
    other
  }
  await server.stop()
  rmSync(host.dataDir, { recursive: true })
})

async function expectNothingUndone() {
  const server = await host.start()
  const again = name => server.install(expected[name].token)

  expect(await server.map()).toEqual(expected.map)
  expect(photoFiles(host.dataDir)).toEqual(expected.photos)
  expect(bytesIn(host.dataDir).includes('hemmelig')).toBe(false)
  expect(outcome(await again('blocked').report())).toBe('403 blocked')
  expect(outcome(await again('forgiven').report())).toBe('201')
  expect(outcome(await again('other').report({ key: 'late-form' }))).toBe('404 not_found')
  expect((await again('other').deleteByCode(expected.deleted.code)).body.deleted).toBe(true)
}

it('undoes no deletion, removal, redaction or block at a restore', async () => {
  expect((await host.run(['restore', backup])).stdout).toMatch(/restored to .*: 2\.\n$/)
  await expectNothingUndone()

  expect(readFileSync(marksFile, 'utf8')).toMatch(/^(\n[\d-]{10} [a-z-]+( [0-9a-f]+)+)+$/)
  expect(readFileSync(marksFile, 'utf8')).not.toContain(expected.deleted.id.slice(0, 8))
})

it('says when the marks are missing, and applies them when they are put back', async () => {
  renameSync(marksFile, `${marksFile}.elsewhere`)
  expect((await host.run(['restore', backup])).stdout).toMatch(/: 4\.\nThere is no .*secret\.marks/)
  renameSync(`${marksFile}.elsewhere`, marksFile)
  await expectNothingUndone()
})

it('applies the marks when it is restored to another folder', async () => {
  const { stdout } = await host.run(['restore', backup], { env: { DATA_DIR: tempFolder() } })
  expect(stdout).toMatch(/restored to .*: 2\.\n$/)
})

it('applies the marks of every folder that the database has been in', async () => {
  const moved = { env: { DATA_DIR: tempFolder() } }
  await host.run(['restore', backup], moved)
  await host.run(['backup', backup], moved)
  await host.run(['remove', expected.map[0].id], moved)

  expect((await host.run(['restore', backup])).stdout).toMatch(/restored to .*: 1\.\n$/)
})

it('does not apply what was done to a practice copy, and says so at a restore', async () => {
  await host.run(['restore', backup])
  const inCopy = { env: { DATA_DIR: tempFolder() } }
  await host.run(['restore', backup], inCopy)
  const { stdout } = await host.run(['remove', '--since', '1h', '--yes'], inCopy)

  expect(stdout).toContain('Removed 2 reports.')
  const server = await host.start()
  expect(await server.map()).toEqual(expected.map)

  await server.stop()
  rmSync(host.dataDir, { recursive: true })
  expect((await host.run(['restore', backup])).stdout).toMatch(/another data folder.*applied: 2\./)
  await expectNothingUndone()
})

it('changes nothing and names the cause when the marks have moved with their folder', async () => {
  await host.run(['restore', backup])
  const moved = { env: { SECRET_FILE: join(tempFolder(), 'gone', 'secret') } }

  expectOperatorError(await host.run(['remove', expected.map[0].id], moved), /Cannot write .*marks/)
  await expectNothingUndone()
})
