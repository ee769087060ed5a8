import {
  copyFileSync,
  existsSync,
  readFileSync,
  renameSync,
  rmSync,
  truncateSync,
  writeFileSync
} from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'

import { DAY } from '../../rules/time.js'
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
    expect((await elsewhere.run(['restore', folder])).stdout).toMatch(/Retention is waiting/)
    await elsewhere.run(['accept-clock'])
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

    expectOperatorError(await host.run(['backup', folder]), /backup of another database/)
    expect((await host.run(['restore', folder])).stdout).toMatch(/restored to .*: 1\./)
    expect(photoFiles(host.dataDir)).toHaveLength(2)
    expect((await host.run(['backup', folder])).exitCode).toBe(0)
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
    expectOperatorError(await host.run(['backup', folder]), /damaged\. Empty the folder/)
  })
})
