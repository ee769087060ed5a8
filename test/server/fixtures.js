// What the server's specs set up. Everything made here is stopped and removed after each test.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { startHousekeeping } from '../../server/services/upkeep/housekeeping.js'
import { call } from './http.js'
import { newInstall } from './install.js'
import { startServer } from './startServer.js'
import { runWolfmap, spawnServer } from './wolfmap.js'

const cleanups = []
afterEach(async () => {
  while (cleanups.length > 0) await cleanups.pop()()
})

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'wolfmap-'))
  cleanups.push(() => rmSync(folder, { recursive: true }))
  return folder
}

function withClients(server) {
  const install = (token, connection) => newInstall(server.url, token, connection)
  const map = async (query = { days: 30 }) => (await install().list(query)).body
  return {
    ...server,
    install,
    map,
    get: (path, headers) => call(server.url + path, { headers }),
    onMap: async id => (await map()).find(report => report.id === id),
    // A new install whose connections come from 127.0.0.`host`.
    installAt: host => install(undefined, { localAddress: `127.0.0.${host}` }),
    // From a new install. Returns the receipt.
    async report(fields) {
      const { status, body } = await install().report(fields)
      expect(status).toBe(201)
      return body
    }
  }
}

export async function testServer(options) {
  const server = await startServer(options)
  cleanups.push(server.stop)
  return withClients(server)
}

// A working folder, to run `wolfmap` in as its operator would.
export function testHost(hostEnv) {
  const cwd = tempFolder()
  const dataDir = join(cwd, 'data')
  const here = options => ({ cwd, ...options, env: { ...hostEnv, ...options?.env } })
  return {
    cwd,
    dataDir,
    secretFile: hostEnv?.SECRET_FILE ?? join(dataDir, 'secret'),
    run: (args, options) => runWolfmap(args, here(options)),
    // The same server in this process, where a test can reach its store and its clock.
    start: options => testServer({ dataDir, env: hostEnv, ...options }),
    async serve(options) {
      const server = await spawnServer(here(options))
      cleanups.push(() => server.stop('SIGKILL'))
      return withClients(server)
    }
  }
}

// A server's housekeeping on a store, with no server around it. Returns the stop function.
export const startChores = store =>
  startHousekeeping({
    store,
    limits: { forgetOldCounts() {} },
    mapLists: { dropOutdated() {} },
    now: Date.now,
    log() {}
  })

export const times = (count, make) => Promise.all(Array.from({ length: count }, make))

export async function inSequence(count, make) {
  const results = []
  for (let turn = 0; turn < count; turn++) results.push(await make(turn))
  return results
}

// An answer as '201' or '403 blocked'.
export const outcome = ({ status, body }) => [status, body.error].join(' ').trim()

export function tally(answers) {
  const counts = {}
  for (const name of answers.map(outcome)) counts[name] = (counts[name] ?? 0) + 1
  return counts
}

export async function eventually(check, triesLeft = 400) {
  try {
    return await check()
  } catch (error) {
    if (triesLeft === 0) throw error
    await sleep(50)
    return eventually(check, triesLeft - 1)
  }
}

export const photoFiles = folder => readdirSync(join(folder, 'photos')).sort()

// The bytes of every file under a folder, joined. Closing a file drops this process's locks on it, so do
// not run commands afterwards beside a server in this process.
export const bytesIn = folder =>
  Buffer.concat(
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => readFileSync(join(entry.parentPath, entry.name)))
  )

export function expectOperatorError({ exitCode, stderr }, message) {
  expect(stderr).toMatch(message)
  expect(stderr.trim().split('\n')).toHaveLength(1)
  expect(exitCode).toBe(1)
}
