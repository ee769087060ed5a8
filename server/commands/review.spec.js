import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'

import { placeName } from '../../rules/placeName.js'
import { DAY } from '../../rules/time.js'
import { makePhoto } from '../../test/photos.js'
import {
  bytesIn,
  expectOperatorError,
  inSequence,
  outcome,
  photoFiles,
  testHost,
  times
} from '../../test/server/fixtures.js'
import { call } from '../../test/server/http.js'

describe('beside a running server, with three installs flagging two reports', () => {
  let host
  let server
  let gang
  let first
  let second

  beforeEach(async () => {
    host = testHost()
    server = await host.start()
    gang = await times(3, () => server.install())
    first = await server.report({
      photo: await makePhoto(),
      notes: 'en ulv\n  source      x\u001b[2J'
    })
    second = await server.report()
    await server.report()
    for (const { id } of [second, first]) await inSequence(3, turn => gang[turn].flag(id))
    expect(await statuses()).toEqual(['disputed', 'disputed'])
  })

  const statuses = () =>
    inSequence(2, async turn => (await server.onMap([first, second][turn].id))?.status)
  const printed = async (...args) => (await host.run(args)).stdout
  const shown = async id => JSON.parse(await printed('show', id, '--json'))

  it('lists the disputed, oldest first, with the same sources on both', async () => {
    const reports = JSON.parse(await printed('disputed', '--json'))
    const sources = reports.map(({ flags }) => flags.map(flag => flag.source))

    expect(reports.map(report => report.id)).toEqual([first.id, second.id])
    expect(sources[0]).toEqual(sources[1])
    expect(await shown(first.id)).toMatchObject({
      status: 'disputed',
      flagCount: 3,
      source: expect.stringMatching(/^[0-9a-f]{12}$/),
      flags: Array(3).fill({ otherReports: 1, dismissed: false })
    })
    expect(existsSync(reports[0].photoPath)).toBe(true)
  })

  it('prints a note as one quoted line', async () => {
    const text = await printed('show', first.id)
    expect(text).toContain('"en ulv\\n  source      x[2J"')
    expect(text.match(/^ {2}source/gm)).toHaveLength(1)
    expect(text.match(/flagged 1 other report$/gm)).toHaveLength(3)
  })

  it('dismisses the flags of one report', async () => {
    expect(await printed('dismiss', first.id)).toBe('Dismissed 3 flags.\n')
    expect(await statuses()).toEqual(['active', 'disputed'])
  })

  it('leaves offensive flags for review at a dismissal by time, unless told', async () => {
    await server.install().flag(first.id, 'offensive')
    expect(await printed('dismiss', '--since', '2h')).toMatch(
      /^Dismissed 6 flags, which ended 2 disputes\.\nLeft 1 offensive flag .*--offensive/
    )
    expect(await server.onMap(first.id)).toMatchObject({ status: 'active', covered: true })
    expect(await printed('review')).toContain(first.id)

    expect(await printed('dismiss', '--since', '2h', '--offensive')).toBe(
      'Dismissed 1 flag, which ended 0 disputes.\n'
    )
    expect((await server.onMap(first.id)).covered).toBe(false)
  })

  it('gives the time seen and the place wherever it lists a report', async () => {
    const { observedAt, ...position } = await server.onMap(second.id)
    const line = new RegExp(
      `${second.id} .* seen ${observedAt.slice(0, 16)}Z  ${placeName(position)}$`,
      'm'
    )
    for (const args of [['list'], ['review'], ['remove', '--since', '1h']]) {
      expect(await printed(...args)).toMatch(line)
    }
  })

  it('includes the whole day in --until with a date', async () => {
    const today = (await shown(first.id)).createdAt.slice(0, 10)
    const { stdout } = await host.run(['list', '--until', today], { env: { TZ: 'UTC' } })
    expect(stdout).toContain(first.id)
  })

  it('blocks a source, which ends its disputes, and unblocks it', async () => {
    const { source } = (await shown(first.id)).flags[0]
    await server.install().flag(second.id)

    expect(await printed('block', source)).toContain('Dismissed 2 flags, which ended 1 dispute.')
    expect(await statuses()).toEqual(['active', 'disputed'])
    expect(outcome(await gang[0].report())).toBe('403 blocked')
    expect(await printed('blocked')).toMatch(new RegExp(`^${source}  last seen [\\d-]{10}\n$`))

    await printed('unblock', source)
    expect(outcome(await gang[0].report())).toBe('201')
    expect(await statuses()).toEqual(['active', 'disputed'])
    expectOperatorError(await host.run(['unblock', source]), /is not blocked/)
  })

  it("takes several ids, and the app's upper-case reference", async () => {
    const references = [first, second].map(({ id }) => id.slice(0, 8).toUpperCase())
    const reports = JSON.parse(await printed('show', ...references, '--json'))
    expect(reports.map(report => report.id)).toEqual([first.id, second.id])

    expect(await printed('uphold', ...references, first.id)).toBe('Upheld 2 disputes.\n')
    expect(await printed('review')).toBe('Nothing awaits a decision.\n')
    expect(await printed('approve', ...references)).toBe('Approved. Dismissed 6 flags.\n')
    expect(await statuses()).toEqual(['active', 'active'])
    expect((await printed('show', first.id)).match(/decision +\w+/g)).toEqual([
      'decision      uphold',
      'decision      approve'
    ])
  })

  it('prints photos as addresses that open, given PUBLIC_URL', async () => {
    const env = { PUBLIC_URL: `${server.url}/` }
    for (const args of [['show', first.id], ['list'], ['review']]) {
      const [address] = (await host.run(args, { env })).stdout.match(/http:\S+/)
      expect((await call(address)).headers['content-type']).toBe('image/jpeg')
    }
  })

  it('erases a note and a photo to the byte, and keeps the report', async () => {
    await server.stop()
    await printed('redact', first.id, '--notes', '--photo')
    expect(bytesIn(host.dataDir).includes('en ulv')).toBe(false)
    expect(photoFiles(host.dataDir)).toEqual([])
    expect(await shown(first.id)).toMatchObject({
      status: 'disputed',
      redacted: ['notes', 'photo']
    })
  })

  it('blocks a source and removes what it sent', async () => {
    const { source } = await shown(second.id)
    expect(await printed('block', source.slice(0, 6), '--remove-reports')).toMatch(
      /Removed 1 report\./
    )
    expect(await statuses()).toEqual(['disputed', undefined])
    expect(await printed('show', second.id)).toMatch(/status +removed[^]*decision +remove/)
  })

  it('removes by a filter only after showing what it will, and a yes', async () => {
    const remove = input => host.run(['remove', '--text', 'EN ULV'], { input })
    for (const input of ['', 'n\n']) expectOperatorError(await remove(input), /Nothing was changed/)
    expect(await statuses()).toEqual(['disputed', 'disputed'])

    expect((await remove('y\n')).stdout).toMatch(
      new RegExp(`^${first.id} .*\nRemove 1 report .*Removed 1`)
    )
    expect(await statuses()).toEqual([undefined, 'disputed'])
  })

  it('removes a report as its code would', async () => {
    await printed('remove', first.id)
    expect(await statuses()).toEqual([undefined, 'disputed'])
    expect(photoFiles(host.dataDir)).toEqual([])
    expect(bytesIn(host.dataDir).includes('en ulv')).toBe(false)
  })

  it('answers each mistake with one line', async () => {
    const MISTAKES = [
      [['dismiss', first.id, 'xxxx'], /no report xxxx/],
      [['remove', first.id, 'xxxx'], /no report xxxx/],
      [['remove'], /either ids or a filter/],
      [['remove', first.id, '--since', '1h'], /either ids or a filter/],
      [['remove', '--yes', '--text', ''], /is empty/],
      [['remove', '--yes', '--text', 'ræv', '--text', 'e'], /only once/],
      [['dismiss', '--since', '1s', '--since', '1h'], /only once/],
      [['dismiss'], /either ids or --since/],
      [['list', '--since', 'yesterday'], /a span such as/],
      [['redact', first.id], /--notes, --photo or both/],
      [['redact', first.id, second.id, '--notes'], /has no notes/],
      [['pause', 'map'], /reports, flags/],
      [['show', 'x'], /no report "x/],
      [['dismiss', 'xxxx'], /no report x/],
      [['remove', 'xxxx'], /no report x/],
      [['block', ''], /no source/],
      [['block', '%'.repeat(12)], /no source/],
      [['show'], /missing required argument/],
      [['howl'], /unknown command/]
    ]
    await Promise.all(
      MISTAKES.map(async ([args, message]) => expectOperatorError(await host.run(args), message))
    )
    expect(await statuses()).toEqual(['disputed', 'disputed'])
  })
})

it('makes no database where it finds none', async () => {
  const host = testHost()
  expectOperatorError(await host.run(['disputed']), /no database in .*DATA_DIR/)
  expect(existsSync(host.dataDir)).toBe(false)
})

it('says how old the oldest report is before it removes any by a filter', async () => {
  const host = testHost()
  const server = await host.start({ clockAhead: -3 * DAY })
  await server.report({ observedAt: server.clock.now() })
  server.clock.advance(3 * DAY)
  await server.report()

  const { stdout } = await host.run(['remove', '--until', '0s'], { input: 'n\n' })
  expect(stdout).toContain('Remove 2 reports for good? The oldest was sent 3d ago. [y/N]')
})

it.each([
  ['has a page written over', bytes => bytes.fill(0xff, 4096, 2 * 4096)],
  ['is cut short', bytes => bytes.subarray(0, 20_000)]
])('says that a database which %s is damaged', async (_, damage) => {
  const host = testHost({ PORT: '0' })
  const server = await host.start()
  await server.report()
  await server.stop()
  const file = join(host.dataDir, 'wolfmap.sqlite')
  writeFileSync(file, damage(readFileSync(file)))

  for (const command of ['serve', 'list', 'export']) {
    expectOperatorError(await host.run([command]), /wolfmap.sqlite is damaged.*restore a backup/)
  }
})

it('prints the stack of a command that crashes', async () => {
  const host = testHost()
  await (await host.start()).stop()
  new Database(join(host.dataDir, 'wolfmap.sqlite')).exec('DROP TABLE decisions').close()

  const { exitCode, stderr } = await host.run(['list'])
  expect([exitCode, stderr]).toEqual([
    1,
    expect.stringMatching(/no such table[^]* at decisionTable /)
  ])
})
