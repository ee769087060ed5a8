import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync
} from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'

import { DAY } from '../../rules/time.js'
import { makePhoto } from '../../test/photos.js'
import {
  tempFolder,
  testHost,
  testServer,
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

const secretOf = ({ dataDir }) => join(dataDir, 'secret')
const serve = (where = host, options) => testServer({ dataDir: where.dataDir, ...options })

it('exports Danish dates and uncertainty, and nothing a user wrote', async () => {
  const server = await serve(host, { clockAhead: -100 * DAY })
  const dayAt = ms => new Date(server.clock.now() - ms).toISOString().slice(0, 10)
  const [lateEvening, nextDay] = [`${dayAt(3 * DAY)}T23:30Z`, dayAt(2 * DAY)]
  const { id } = await server.report({ observedAt: lateEvening, wolfCount: 2, notes: '=1+1' })
  await times(3, () => server.install().flag(id))
  await server.report({ kind: 'kill', photo, observedAt: server.clock.now() })
  await server.stop()
  await serve()

  const [header, sighting, kill, end] = (await host.run(['export'])).stdout.split('\n')
  expect(header).toBe(
    'eventDate,decimalLatitude,decimalLongitude,geodeticDatum,coordinateUncertaintyInMeters,' +
      'basisOfRecord,scientificName,individualCount,vitality,kind,verified,disputed,placedByHand'
  )
  expect(sighting).toBe(
    `${nextDay},56.313,8.47823,EPSG:4326,360,HumanObservation,Canis lupus,2,alive,sighting,false,true,false`
  )
  expect(kill).toMatch(/,1360,HumanObservation,Canis lupus,1,dead,kill,false,false,false$/)
  expect(end).toBe('')
})

describe('backup and restore', () => {
  it('give the same map, photos, blocks and codes elsewhere, with the secret', async () => {
    const server = await serve()
    const { id, code } = await server.report({ kind: 'kill', photo, notes: 'æøå' })
    await times(3, () => server.install().flag(id))
    const banned = server.install()
    server.blockToken(banned.token)
    const folder = tempFolder()
    expect((await host.run(['backup', folder])).stdout).toMatch(/secret is not in the backup/)

    const elsewhere = testHost()
    expect((await elsewhere.run(['restore', folder])).stdout).toMatch(/put the secret/)
    copyFileSync(secretOf(host), secretOf(elsewhere))
    const twin = await serve(elsewhere)

    const photoOn = async server => (await server.get(`/reports/${id}/photo?size=small`)).body
    expect(await twin.map()).toEqual(await server.map())
    expect(await photoOn(twin)).toEqual(await photoOn(server))
    expect(outcome(await twin.install(banned.token).report())).toBe('403 blocked')
    expect(outcome(await twin.install().deleteByCode(code))).toBe('200')
  })

  it('replace the last copy, and hold no secret, counter or deleted report', async () => {
    const server = await serve()
    const folder = tempFolder()
    const { id, code } = await server.report({ photo, notes: 'regretted' })
    await server.report({ photo })
    await host.run(['backup', folder])
    await server.install().deleteByCode(code)
    await host.run(['backup', folder])

    const secret = readFileSync(secretOf(host), 'utf8').trim()
    expect([secret, id, 'regretted'].filter(trace => bytesIn(folder).includes(trace))).toEqual([])
    expect(photoFiles(folder)).toEqual(photoFiles(host.dataDir))
    const copy = new Database(readFileSync(join(folder, 'backup.sqlite')))
    expect(copy.prepare('SELECT * FROM rateCounters').all()).toEqual([])
  })

  it('are consistent while reports come and go', async () => {
    const server = await serve()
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

  it('restore nothing past its time', async () => {
    const server = await serve(host, { clockAhead: -181 * DAY })
    await server.report({ photo, notes: 'long ago', observedAt: server.clock.now() })
    const folder = tempFolder()
    await host.run(['backup', folder])

    const elsewhere = testHost()
    await elsewhere.run(['restore', folder])
    expect([folder, elsewhere.dataDir].map(where => bytesIn(where).includes('long ago'))).toEqual([
      true,
      false
    ])
    expect(photoFiles(elsewhere.dataDir)).toEqual([])
  })

  it('destroy nothing when aimed at the wrong folder', async () => {
    const server = await serve()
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
    expect(await (await serve()).map()).toHaveLength(2)
    expect(photoFiles(host.dataDir)).toHaveLength(4)
  })

  it('keep the last copy when the server has started over on an empty database', async () => {
    const server = await serve()
    await server.report({ photo })
    const folder = tempFolder()
    await host.run(['backup', folder])
    await server.stop()
    rmSync(host.dataDir, { recursive: true })
    await (await serve()).stop()

    expectOperatorError(await host.run(['backup', folder]), /backup of another database/)
    expect((await host.run(['restore', folder])).stdout).toMatch(/restored to .*: 1\./)
    expect(photoFiles(host.dataDir)).toHaveLength(2)
    expect((await host.run(['backup', folder])).exitCode).toBe(0)
  })

  it('lose no photo to a server started where there is no database', async () => {
    const server = await serve()
    await server.report({ photo })
    const folder = tempFolder()
    await host.run(['backup', folder])
    await server.stop()
    rmSync(join(host.dataDir, 'wolfmap.sqlite'))

    for (const DATA_DIR of [folder, host.dataDir]) {
      expectOperatorError(await host.run(['serve'], { env: { DATA_DIR } }), /but no database/)
      expect(photoFiles(DATA_DIR)).toHaveLength(2)
    }
  })

  it('say when photos are missing, and keep no half-copied one', async () => {
    const server = await serve()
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

  it.each(['', 'not a database'])('refuse a backup of %p', async content => {
    const folder = tempFolder()
    writeFileSync(join(folder, 'backup.sqlite'), content)
    expectOperatorError(await host.run(['restore', folder]), /damaged/)
    expect(existsSync(host.dataDir)).toBe(false)
  })
})

describe('the secret', () => {
  let receipt
  beforeEach(async () => {
    const server = await serve()
    receipt = await server.report()
    await server.stop()
  })

  it('stops the start when missing or changed, and works when pasted back', async () => {
    const secret = readFileSync(secretOf(host), 'utf8').trim()
    rmSync(secretOf(host))
    expectOperatorError(await host.run(['serve']), /is missing.*reset-secret/)
    expect(readdirSync(host.dataDir)).not.toContain('secret')
    writeFileSync(secretOf(host), 'f'.repeat(64))
    expectOperatorError(await host.run(['serve']), /is not the one/)

    writeFileSync(secretOf(host), `\ufeff${secret}\r\n`)
    expect(outcome(await (await serve()).install().deleteByCode(receipt.code))).toBe('200')
  })

  it('is not taken from a file that is too short', async () => {
    const fresh = testHost()
    mkdirSync(fresh.dataDir)
    writeFileSync(secretOf(fresh), 'ulv')
    expectOperatorError(await fresh.run(['serve']), /too short/)
  })

  it('is set aside by a reset, never written over', async () => {
    writeFileSync(secretOf(host), 'f'.repeat(64))
    const { stdout } = await host.run(['reset-secret', '--yes'])

    expect(stdout).toContain(`not at ${secretOf(host)}`)
    expect(bytesIn(host.dataDir).includes('f'.repeat(64))).toBe(true)
  })

  it('is reset only when lost and agreed to, which brings the map back', async () => {
    expectOperatorError(await host.run(['reset-secret', '--yes']), /is not lost/)
    rmSync(secretOf(host))
    for (const input of ['', 'no\n']) {
      expectOperatorError(await host.run(['reset-secret'], { input }), /Nothing was changed/)
    }

    const { stdout } = await host.run(['reset-secret'], { input: 'y\n' })
    const server = await serve()
    expect(stdout).toMatch(/deletion codes stop working.*blocks/)
    expect(await server.map()).toMatchObject([{ id: receipt.id }])
    expect(outcome(await server.install().deleteByCode(receipt.code))).toBe('404 not_found')
  })
})
