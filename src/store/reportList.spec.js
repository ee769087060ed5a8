import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { QueryClient } from '@tanstack/react-query'
import fc from 'fast-check'

import { DAY, HOUR } from '../../rules/time'
import { phone } from '../../test/phone/phone'
import { newInstall } from '../../test/server/install'
import { startServer } from '../../test/server/startServer'
import { parseReport } from './api'

import { viewOf } from './reportList'
import { removeReport, REPORTS_QUERY, restoreReports, upsertReport } from './reports'

let dataDir, server, client, sent

const someone = () => newInstall(server.url)
const refresh = () => client.prefetchQuery(REPORTS_QUERY)
const byId = reports => [...reports].sort((a, b) => (a.id < b.id ? -1 : 1))

async function launchApp() {
  await client?.cancelQueries()
  client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } })
  await restoreReports(client)
}

async function launchServer(clockAhead) {
  server = await startServer({ dataDir, clockAhead })
  phone.apiUrl = server.url
}

async function send(number) {
  const observedAt = server.clock.now() - (number % (30 * 24)) * HOUR
  const { body } = await someone().report({ observedAt, notes: `Nummer ${number}` })
  sent.push(body)
  return body
}

// Runs `action` on a report that is still on the map, if there is one.
const onReport = action => async number => {
  const listed = (await someone().list({ days: 30 })).body
  const candidates = sent.filter(({ id }) => listed.some(report => report.id === id))
  if (candidates.length > 0) await action(candidates[number % candidates.length])
}

const EVENTS = {
  send,
  sendOwn: async number => upsertReport(client, parseReport((await send(number)).report)),
  dispute: onReport(({ id }) => Promise.all([1, 2, 3].map(() => someone().flag(id)))),
  flagOwn: onReport(async ({ id }) =>
    upsertReport(client, parseReport((await someone().flag(id, 'offensive')).body.report))
  ),
  delete: onReport(({ code }) => someone().deleteByCode(code)),
  deleteOwn: onReport(({ id, code }) =>
    someone()
      .deleteByCode(code)
      .then(() => removeReport(client, id))
  ),
  dismiss: onReport(({ id }) => server.moderation.dismiss(id)),
  approve: onReport(({ id }) => server.moderation.approve(id)),
  redact: onReport(
    ({ id }) => server.store.reports.byId(id).notes && server.moderation.redact(id, { notes: true })
  ),
  remove: onReport(({ id }) => server.moderation.remove(id)),
  wait: number => server.clock.advance((number % 4) * DAY + HOUR),
  restartApp: launchApp,
  async restartServer() {
    await server.stop()
    await launchServer(server.clock.now() - Date.now())
  },
  async damageCache(number) {
    await launchApp()
    const keys = [...phone.storage.keys()].filter(key => key.startsWith('v1/reportList'))
    phone.storage.set(keys[number % keys.length] ?? 'none', '{"revision":1,"reports":[]}')
    await launchApp()
  }
}

// Each takes the event, which happens before, during or after the refresh.
const REFRESHES = {
  none: event => event(),
  after: event => Promise.resolve(event()).then(refresh),
  async withLostAnswer(event) {
    await event()
    phone.network.dropNextAnswer()
    await refresh()
  },
  async withLateAnswer(event) {
    const { answered, release } = phone.network.delayNextAnswer()
    const refreshing = refresh()
    await answered
    await event()
    release()
    await refreshing
  }
}

beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'wolfmap-'))
  sent = []
  await launchServer(0)
  await launchApp()
})

afterEach(async () => {
  await server.stop()
  rmSync(dataDir, { recursive: true })
})

test.each([1, 2, 3])(
  'after any events the phone’s list equals the server’s (seed %i)',
  async seed => {
    const step = fc.tuple(
      fc.constantFrom('send', 'send', 'sendOwn', ...Object.keys(EVENTS)),
      fc.constantFrom(...Object.keys(REFRESHES)),
      fc.nat()
    )
    const steps = fc.sample(fc.noBias(fc.array(step, { minLength: 1, maxLength: 5 })), {
      seed,
      numRuns: 40
    })

    for (const round of steps) {
      for (const [event, timing, number] of round)
        await REFRESHES[timing](() => EVENTS[event](number))
      await refresh()

      const onPhone = viewOf(client.getQueryData(REPORTS_QUERY.queryKey)).reports
      const onServer = (await someone().list({ days: 30 })).body.map(parseReport)
      expect({ round, reports: byId(onPhone) }).toEqual({ round, reports: byId(onServer) })
    }
  }
)

test('a refresh asks for changes only, also after a restart', async () => {
  await send(1)
  await refresh()
  await launchApp()
  const [first] = client.getQueryData(REPORTS_QUERY.queryKey).listed

  await send(2)
  await refresh()
  const { listed } = client.getQueryData(REPORTS_QUERY.queryKey)
  expect(listed).toHaveLength(2)
  // A report from a whole new list would be a new object.
  expect(listed).toContain(first)
})

test('an answer that predates a send and a deletion undoes neither', async () => {
  const deleted = await send(1)
  let own
  await REFRESHES.withLateAnswer(async () => {
    await removeReport(client, deleted.id)
    own = await send(2)
    await upsertReport(client, parseReport(own.report))
  })

  expect(viewOf(client.getQueryData(REPORTS_QUERY.queryKey)).reports).toMatchObject([
    { id: own.id }
  ])
  await launchApp()
  expect([...phone.storage.values()].join()).not.toMatch(/Nummer [12]/)
})
