import {
  copyFileSync,
  existsSync,
  readFileSync,
  renameSync,
  rmSync,
  truncateSync,
  utimesSync,
  writeFileSync
} from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'

import { DAY } from '../../rules/time.js'
import { makePhoto } from '../../test/photos.js'
import {
  bytesIn,
  expectOperatorError,
  outcome,
  photoFiles,
  tempFolder,
  testHost,
  times
} from '../../test/server/fixtures.js'

let host
let photo
beforeAll(async () => (photo = await makePhoto()))
beforeEach(() => (host = testHost()))

describe('backup and restore', () => {
  it('give the same map, photos, blocks and codes elsewhere, with the secret', async () => {
    const server = await host.start()
    const { id, code } = await server.report({ kind: 'kill', photo, notes: 'æøå' })
    await times(3, () => server.install().flag(id))
    const banned = server.install()
    server.blockToken(banned.token)
    const folder = tempFolder()
    expect((await host.run(['backup', folder])).stdout).toMatch(/secret is not in the backup/)

    const elsewhere = testHost()
    expect((await elsewhere.run(['restore', folder])).stdout).toMatch(/put the secret/)
    copyFileSync(host.secretFile, elsewhere.secretFile)
    const twin = await elsewhere.start()

    const photoOn = async server => (await server.get(`/reports/${id}/photo?size=small`)).body
    expect(await twin.map()).toEqual(await server.map())
    expect(await photoOn(twin)).toEqual(await photoOn(server))
    expect(outcome(await twin.install(banned.token).report())).toBe('403 blocked')
    expect(outcome(await twin.install().deleteByCode(code))).toBe('200')
  })

  it('replace the last copy, and hold no secret, counter or deleted report', async () => {
    const server = await host.start()
    const folder = tempFolder()
    const { id, code } = await server.report({ photo, notes: 'regretted' })
    await server.report({ photo })
    await host.run(['backup', folder])
    await server.install().deleteByCode(code)
    await server.install().deleteByCode('AAAAAA')
    await host.run(['backup', folder])

    const secret = readFileSync(host.secretFile, 'utf8').trim()
    expect([secret, id, 'regretted'].filter(trace => bytesIn(folder).includes(trace))).toEqual([])
    expect(photoFiles(folder)).toEqual(photoFiles(host.dataDir))
    const copy = new Database(readFileSync(join(folder, 'backup.sqlite')))
    expect(copy.prepare('SELECT * FROM rateCounters').all()).toEqual([])
  })

  it('are consistent while reports come and go', async () => {
    const server = await host.start()
    const folder = tempFolder()
    let isDone = false
    const backingUp = host.run(['backup', folder]).finally(() => (isDone = true))
    const receipts = await times(10, () => server.report({ photo }))
    while (!isDone) {
      receipts.push(await server.report({ photo }))
      await server.install().deleteByCode(receipts.shift().code)
    }

    const [, count] = (await backingUp).stdout.match(/: (\d+)\./)
    expect(photoFiles(folder)).toHaveLength(2 * count)
  })

  it('restore nothing past its time, once the clock is accepted', async () => {
    const server = await host.start({ clockAhead: -181 * DAY })
    await server.report({ photo, notes: 'long ago', observedAt: server.clock.now() })
    const folder = tempFolder()
    await host.run(['backup', folder])

    const elsewhere = testHost()
    await elsewhere.run(['restore', folder])
    expect(photoFiles(elsewhere.dataDir)).toHaveLength(2)
    await elsewhere.run(['accept-clock', '--yes'])
    expect([folder, elsewhere.dataDir].map(where => bytesIn(where).includes('long ago'))).toEqual([
      true,
      false
    ])
    expect(photoFiles(elsewhere.dataDir)).toEqual([])
  })

  it('destroy nothing when aimed at the wrong folder', async () => {
    const server = await host.start()
    await server.report({ photo })
    const folder = tempFolder()
    await host.run(['backup', folder])
    await server.report({ photo })

    for (const wrong of [host.cwd, host.dataDir]) {
      expectOperatorError(await host.run(['backup', wrong]), /something other than a backup/)
    }
    for (const inside of ['data/photos', 'data/backup']) {
      expectOperatorError(await host.run(['backup', inside]), /in the data folder/)
    }
    expectOperatorError(await host.run(['backup', join(folder, 'backup.sqlite')]), /not a folder/)
    expectOperatorError(await host.run(['restore', host.cwd]), /no backup in/)
    expectOperatorError(await host.run(['restore', folder]), /Stop it first/)
    await server.stop()
    expectOperatorError(await host.run(['restore', folder]), /holds reports/)
    expect(await (await host.start()).map()).toHaveLength(2)
    expect(photoFiles(host.dataDir)).toHaveLength(4)
  })

  it('keep the last copy when the server has started over on an empty database', async () => {
    const server = await host.start()
    await server.report({ photo })
    const folder = tempFolder()
    await host.run(['backup', folder])
    await server.stop()
    rmSync(host.dataDir, { recursive: true })
    await (await host.start()).stop()

    expectOperatorError(await host.run(['backup', folder]), /lacks 1 of the 1 reports/)
    expect((await host.run(['restore', folder])).stdout).toMatch(/restored to .*: 1\./)
    expect(photoFiles(host.dataDir)).toHaveLength(2)
    expect((await host.run(['backup', folder])).exitCode).toBe(0)
  })

  it('keep the last copy from a stale database, unless forced', async () => {
    const server = await host.start()
    const [folder, stale] = [tempFolder(), testHost()]
    await times(4, () => server.report({ photo }))
    await host.run(['backup', folder])
    await stale.run(['restore', folder])
    await times(20, () => server.report())
    await host.run(['backup', folder])
    const good = bytesIn(folder)

    expectOperatorError(await stale.run(['backup', folder]), /lacks 20 of the 24 reports.*--force/)
    expect(bytesIn(folder).equals(good)).toBe(true)
    expect((await stale.run(['backup', folder, '--force'])).stdout).toMatch(/: 4\./)
  })

  it.each([
    ['deletion', (server, { code }) => server.install().deleteByCode(code)],
    ['redaction', (server, { id }) => server.moderation.redact(id, { notes: true })]
  ])('keep a %s that a stale database would undo', async (_, erase) => {
    const server = await host.start()
    const [folder, stale] = [tempFolder(), testHost()]
    const receipt = await server.report({ notes: 'a name' })
    await host.run(['backup', folder])
    await stale.run(['restore', folder])
    await erase(server, receipt)
    await host.run(['backup', folder])

    expectOperatorError(await stale.run(['backup', folder]), /older than the backup/)
    expect(bytesIn(folder).includes('a name')).toBe(false)
  })

  it('drop what was deleted, removed or past its time, with no force', async () => {
    const server = await host.start({ clockAhead: -181 * DAY })
    const send = () => server.report({ observedAt: server.clock.now() })
    await send()
    server.runFor(179 * DAY)
    const [deleted, removed] = await times(3, send)
    const folder = tempFolder()
    expect((await host.run(['backup', folder])).stdout).toMatch(/: 4\./)

    await server.install().deleteByCode(deleted.code)
    server.moderation.remove(removed.id)
    server.runFor(2 * DAY)
    expect((await host.run(['backup', folder])).stdout).toMatch(/: 1\./)
  })

  it("print the backup's own time, whatever the date of its file", async () => {
    await host.start()
    const [folder, before] = [tempFolder(), Date.now()]
    await host.run(['backup', folder])
    utimesSync(join(folder, 'backup.sqlite'), 0, 0)

    const [, time] = (await testHost().run(['restore', folder])).stdout.match(/is from (\S+),/)
    expect(Date.parse(time)).toBeGreaterThan(before)
    expect(Date.parse(time)).toBeLessThan(Date.now())
  })

  it('leave the real data whole after a practice restore in the same folder', async () => {
    host = testHost({ SECRET_FILE: join(tempFolder(), 'secret') })
    const server = await host.start()
    const { id } = await server.report({ photo })
    const [folder, aside] = [tempFolder(), join(tempFolder(), 'data')]
    await host.run(['backup', folder])
    await server.stop()

    renameSync(host.dataDir, aside)
    await host.run(['restore', folder])
    expect((await host.run(['remove', id])).exitCode).toBe(0)
    rmSync(host.dataDir, { recursive: true })
    renameSync(aside, host.dataDir)
    expect(await (await host.start()).map()).toMatchObject([{ id }])
  })

  it('lose no photo to a server started where there is no database', async () => {
    const server = await host.start()
    await server.report({ photo })
    const folder = tempFolder()
    await host.run(['backup', folder])
    await server.stop()
    rmSync(join(host.dataDir, 'wolfmap.sqlite'))

    for (const DATA_DIR of [folder, host.dataDir]) {
      expectOperatorError(
        await host.run(['serve'], { env: { DATA_DIR } }),
        /no database in .* but there has been one/
      )
      expect(photoFiles(DATA_DIR)).toHaveLength(2)
    }
  })

  it('say when photos are missing, and keep no half-copied one', async () => {
    const server = await host.start()
    const { code } = await server.report({ photo })
    const folder = tempFolder()
    await host.run(['backup', folder])
    const [full, small] = photoFiles(folder).map(name => join(folder, 'photos', name))
    renameSync(full, full.replace('.full.', '.draft.'))
    rmSync(small)
    expect((await testHost().run(['restore', folder])).stdout).toMatch(/missing from the backup: 1/)

    await server.install().deleteByCode(code)
    await host.run(['backup', folder])
    expect(photoFiles(folder)).toEqual([])
  })

  it('keep the good copy, and fail, when one bit of the live database has flipped', async () => {
    const server = await host.start()
    const { codeHash } = server.store.reports.byId((await server.report({ photo })).id)
    const folder = tempFolder()
    await host.run(['backup', folder])
    await server.stop()
    const file = join(host.dataDir, 'wolfmap.sqlite')
    const [live, good] = [readFileSync(file), bytesIn(folder)]
    live[live.indexOf(codeHash)] ^= 1
    writeFileSync(file, live)

    expectOperatorError(await host.run(['backup', folder]), /live database is damaged.*is kept/)
    expect(bytesIn(folder).equals(good)).toBe(true)
  })

  it('restore over a database that was truncated in a crash', async () => {
    const server = await host.serve()
    const folder = tempFolder()
    const { id } = await server.report({ photo })
    await host.run(['backup', folder])
    await server.report({ photo })
    await server.stop('SIGKILL')
    truncateSync(join(host.dataDir, 'wolfmap.sqlite'))

    await host.run(['restore', folder])
    expect(await (await host.start()).map()).toMatchObject([{ id }])
  })

  it.each(['', 'not a database'])('refuse a backup of %p', async content => {
    const folder = tempFolder()
    writeFileSync(join(folder, 'backup.sqlite'), content)
    expectOperatorError(await host.run(['restore', folder]), /damaged/)
    expect(existsSync(host.dataDir)).toBe(false)

    await host.start()
    expectOperatorError(await host.run(['backup', folder]), /damaged\. Give --force/)
    expect((await host.run(['backup', folder, '--force'])).exitCode).toBe(0)
  })
})
