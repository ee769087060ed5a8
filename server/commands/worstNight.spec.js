import { appearanceOf } from '../../rules/status.js'
import { makePhoto } from '../../test/photos.js'
import { bytesIn, inSequence, outcome, testHost, times } from '../../test/server/fixtures.js'
import { JUTLAND } from '../../test/server/install.js'

const THREAT = 'Ham på Skovvej 12 skød den. Vi ved, hvor han bor'

// The night that docs/moderation.md walks through.
it('leaves the 40 honest reports in their own colours, after five commands', async () => {
  const host = testHost()
  const server = await host.serve()
  const photo = await makePhoto({ width: 64, height: 48 })
  const HONEST = [
    { notes: 'Ved åen' },
    { photo, exifLat: JUTLAND.lat, exifLng: JUTLAND.lng, exifTakenAt: Date.now() },
    { photo, kind: 'kill' }
  ]
  await times(40, (_, turn) => server.report(HONEST[turn % HONEST.length]))
  const honest = await server.map()
  expect(new Set(honest.map(appearanceOf))).toEqual(new Set(['unverified', 'verified', 'kill']))

  const threat = await server.report({ notes: THREAT })
  const waveStart = new Date(Date.now() + 1).toISOString()
  await times(200, (_, turn) => server.report({ notes: `Varulv nummer ${turn}` }))
  const everything = await server.map()
  const ringFlags = targets =>
    inSequence(3, () => times(targets.length, (_, turn) => server.install().flag(targets[turn].id)))
  await ringFlags(everything)
  await server.install().flag(threat.id, 'offensive')
  expect((await server.map()).filter(({ status }) => status !== 'disputed')).toEqual([])

  async function run(...args) {
    const { exitCode, stdout, stderr } = await host.run(args)
    expect([exitCode, stderr]).toEqual([0, ''])
    return stdout.trimEnd().split('\n')
  }

  await run('pause', 'reports', 'flags')
  const waiting = await run('review')
  expect(waiting).toHaveLength(241)
  expect(waiting[0]).toMatch(new RegExp(`^1 offensive .*${threat.id} .*"${THREAT}"$`))
  await run('remove', threat.id.slice(0, 8))
  expect((await run('remove', '--since', waveStart, '--yes')).at(-1)).toBe('Removed 200 reports.')
  expect(await run('dismiss', '--since', '1h')).toEqual([
    'Dismissed 120 flags, which ended 40 disputes.'
  ])

  // The ring tries again at once.
  expect(outcome(await server.install().flag(honest[0].id))).toBe('503 paused')
  expect(await server.map()).toEqual(honest)
  expect(['Skovvej', 'Varulv'].filter(word => bytesIn(host.dataDir).includes(word))).toEqual([])
})
