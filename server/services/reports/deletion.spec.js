import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'

import { DAY, HOUR } from '../../../rules/time.js'
import { makePhoto } from '../../../test/photos.js'
import {
  bytesIn,
  eventually,
  inSequence,
  outcome,
  photoFiles,
  tempFolder,
  testHost,
  testServer,
  times
} from '../../../test/server/fixtures.js'
import { reportBody } from '../../../test/server/install.js'
import { databaseIn } from '../../storage/dataFolder.js'

const LIMITED = '429 rate_limited'

it('deletes the report, its flags and its photos, once, from any install', async () => {
  const dataDir = tempFolder()
  const server = await testServer({ dataDir })
  const { id, code } = await server.report({ photo: await makePhoto() })
  const other = await server.report()
  await server.install().flag(id)
  const { photoUrl } = await server.onMap(id)

  expect(await server.install().deleteByCode(code)).toMatchObject({ status: 200, body: { id } })
  expect(await server.map()).toMatchObject([{ id: other.id }])
  expect(outcome(await server.get(photoUrl))).toBe('404 not_found')
  expect(server.store.flags.on(id)).toEqual([])
  expect(photoFiles(dataDir)).toEqual([])
  expect(await server.install().deleteByCode(code)).toMatchObject({
    status: 404,
    body: { error: 'not_found', message: 'Koden findes ikke', deleted: true }
  })
})

it('calls a code deleted only when it knows that, and for 180 days', async () => {
  const server = await testServer()
  const isDeleted = async code => (await server.install().deleteByCode(code)).body.deleted
  const { id, code } = await server.report()
  server.moderation.remove(id)

  expect(await isDeleted('AAAAAA')).toBe(false)
  for (const [days, expected] of [
    [180, true],
    [1, false]
  ]) {
    server.clock.advance(days * DAY)
    server.acceptClock()
    expect(await isDeleted(code)).toBe(expected)
  }
})

describe('a deleted report does not come back', () => {
  const key = 'one-form'

  it('when a first try arrives after its report was deleted', async () => {
    const server = await testServer()
    const phone = server.install()
    const { request, answer } = phone.openReport({ key, headers: { expect: '100-continue' } })
    await once(request, 'continue')
    await phone.deleteByCode((await phone.report({ key })).body.code)
    request.end(reportBody())

    expect([outcome(await answer), await server.map()]).toEqual(['404 not_found', []])
  })

  it('when it is retried after the operator removed it', async () => {
    const server = await testServer()
    const phone = server.install()
    server.moderation.remove((await phone.report({ key })).body.id)

    expect([outcome(await phone.report({ key })), await server.map()]).toEqual([
      '404 not_found',
      []
    ])
  })
})

it('deletes on a full disk, by giving up the headroom file', async () => {
  const dataDir = tempFolder()
  const server = await testServer({ dataDir })
  const { code } = await server.report()
  const { remove } = server.store.reports
  server.store.reports.remove = id => {
    if (!existsSync(join(dataDir, 'headroom'))) return remove(id)
    throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' })
  }

  expect([outcome(await server.install().deleteByCode(code)), await server.map()]).toEqual([
    '200',
    []
  ])
})

it('takes a code in lower case, with spaces, hyphens, quotes and a full stop', async () => {
  const server = await testServer()
  const { code } = await server.report()
  const typed = ` “${code.slice(0, 3)}-${code.slice(3)}”. `.toLowerCase()
  expect(outcome(await server.install().deleteByCode(typed))).toBe('200')
})

describe('past the limit on failed codes', () => {
  const useUpGuesses = phone => times(10, () => phone.deleteByCode('AAAAAA'))

  it('answers right and wrong codes alike for an hour', async () => {
    const server = await testServer()
    const { code } = await server.report()
    const guesser = server.install()
    await useUpGuesses(guesser)

    const right = await guesser.deleteByCode(code)
    expect(outcome(right)).toBe(LIMITED)
    expect((await guesser.deleteByCode('BBBBBB')).body).toEqual(right.body)
    server.clock.advance(HOUR)
    expect(outcome(await guesser.deleteByCode(code))).toBe('200')
  })

  it("still says of a deleted report's code that it is deleted", async () => {
    const server = await testServer({ env: { ALL_FAILED_CODES_PER_HOUR: '10' } })
    const phone = server.install()
    const { id, code } = (await phone.report()).body
    server.moderation.remove(id)
    await useUpGuesses(phone)

    expect(await phone.deleteByCode(code)).toMatchObject({ status: 404, body: { deleted: true } })
  })

  it.each([0, 31, 179])("still works for the report's own install after %d days", async days => {
    const server = await testServer({ env: { ALL_FAILED_CODES_PER_HOUR: '10' } })
    const owner = server.install()
    const { code } = (await owner.report({ kind: 'kill', photo: await makePhoto() })).body
    server.clock.advance(days * DAY)
    server.acceptClock()
    await useUpGuesses(owner)

    expect(outcome(await server.install().deleteByCode(code))).toBe(LIMITED)
    expect(outcome(await owner.deleteByCode(code))).toBe('200')
  })
})

describe('no byte of a deleted report stays in the data folder', () => {
  const asStored = time => Buffer.from(time.toString(16).padStart(12, '0'), 'hex')
  const noteOf = turn => `note-${turn}-${'ulv '.repeat(100)}`

  it('while the server runs, with its neighbours kept', async () => {
    const host = testHost()
    const server = await host.serve()
    const withPhoto = await server.report({ photo: await makePhoto() })
    const { body: jpeg } = await server.get(`/reports/${withPhoto.id}/photo`)
    const receipts = await inSequence(60, turn => server.report({ notes: noteOf(turn) }))
    const turns = [...receipts.keys()]
    expect(bytesIn(host.dataDir).includes(jpeg)).toBe(true)

    const doomed = [withPhoto, ...receipts.filter((_, turn) => turn % 10 !== 0)]
    for (const { code } of doomed) await server.install().deleteByCode(code)

    await eventually(() => {
      const bytes = bytesIn(host.dataDir)
      expect(turns.filter(turn => bytes.includes(`note-${turn}-`))).toEqual([0, 10, 20, 30, 40, 50])
      expect([jpeg, ...doomed.map(({ id }) => id)].filter(trace => bytes.includes(trace))).toEqual(
        []
      )
    })
  })

  it.each(['by its code', 'by the operator'])('nor any time of it, when deleted %s', async how => {
    const dataDir = tempFolder()
    const server = await testServer({ dataDir })
    const phone = server.install()
    const { id, code } = (await phone.report({ kind: 'kill', photo: await makePhoto() })).body
    await server.install().flag(id)
    const { createdAt, observedAt, sendHash, codeHash, ownerHash } = server.store.reports.byId(id)
    const times = [createdAt, observedAt, server.store.flags.on(id)[0].createdAt]
    const traces = [...times.map(asStored), sendHash, codeHash, ownerHash]
    const left = () => traces.filter(trace => bytesIn(dataDir).includes(trace))
    expect(left()).toEqual(traces)

    server.clock.advance(HOUR)
    if (how === 'by its code') await phone.deleteByCode(code)
    else server.moderation.remove(id)
    await server.stop()

    expect(left()).toEqual([])
    expect(bytesIn(dataDir).includes(id)).toBe(how === 'by the operator')
    expect(bytesIn(dataDir).includes(server.keyring.hashToken(phone.token))).toBe(
      how === 'by the operator'
    )
  })

  it('when the server is killed before it has scrubbed', async () => {
    const host = testHost()
    const server = await host.serve()
    await server.install().deleteByCode((await server.report({ notes: noteOf(1) })).code)
    await server.stop('SIGKILL')

    await host.serve()
    expect(bytesIn(host.dataDir).includes('note-1-')).toBe(false)
  })

  it('once a reader that held up the scrub has finished', async () => {
    const dataDir = tempFolder()
    const server = await testServer({ dataDir })
    const { code } = await server.report({ notes: noteOf(1) })
    const reader = new Database(databaseIn(dataDir))
    reader.exec('BEGIN; SELECT * FROM reports')

    await server.install().deleteByCode(code)
    expect(server.store.scrub()).toBe(false)
    reader.close()
    await eventually(() => expect(bytesIn(dataDir).includes('note-1-')).toBe(false))
  })
})
