import { DAY, HOUR, MINUTE } from '../../../rules/time.js'
import { makePhoto } from '../../../test/photos.js'
import {
  inSequence,
  outcome,
  tally,
  tempFolder,
  testServer,
  times
} from '../../../test/server/fixtures.js'

const LIMITED = '429 rate_limited'
const minutesToWait = ({ headers }) => Math.ceil(headers['retry-after'] / 60)

describe('per token', () => {
  it('accepts 5 of 50 reports sent at once, and keeps only their photos', async () => {
    const server = await testServer()
    const phone = server.install()
    const photo = await makePhoto({ width: 64, height: 48 })

    expect(tally(await times(50, () => phone.report({ photo })))).toEqual({ 201: 5, [LIMITED]: 45 })
    expect(server.store.photos.keys()).toHaveLength(5)
  })

  it('slides the hour, and says how long to wait', async () => {
    const server = await testServer()
    const phone = server.install()
    await phone.report()
    server.clock.advance(48 * MINUTE)
    await times(4, () => phone.report())

    expect(minutesToWait(await phone.report())).toBe(12)
    server.clock.advance(12 * MINUTE)
    expect(outcome(await phone.report())).toBe('201')
    expect(minutesToWait(await phone.report())).toBe(48)
  })

  it('refuses the 21st report of a day', async () => {
    const server = await testServer()
    const phone = server.install()
    const answers = await inSequence(20, () => {
      server.clock.advance(15 * MINUTE)
      return phone.report()
    })
    server.clock.advance(2 * HOUR)

    expect(tally(answers)).toEqual({ 201: 20 })
    expect(minutesToWait(await phone.report())).toBe(17 * 60 + 15)
    server.clock.advance(DAY)
    expect(outcome(await phone.report())).toBe('201')
  })

  it('counts no refused report, and refunds no deleted or removed one', async () => {
    const server = await testServer()
    const phone = server.install()
    await times(6, () => phone.report({ lat: 0 }))
    const answers = await times(5, () => phone.report())
    await phone.deleteByCode(answers[0].body.code)
    server.moderation.remove(answers[1].body.id)

    expect(tally(answers)).toEqual({ 201: 5 })
    expect(outcome(await phone.report())).toBe(LIMITED)
  })

  it('remembers reports and failed codes over a restart', async () => {
    const dataDir = tempFolder()
    const server = await testServer({ dataDir })
    const phone = server.install()
    await times(5, () => phone.report())
    await times(10, () => phone.deleteByCode('AAAAAA'))
    await server.stop()

    const again = (await testServer({ dataDir })).install(phone.token)
    const answers = [again.report(), again.deleteByCode('AAAAAA')]
    expect(tally(await Promise.all(answers))).toEqual({ [LIMITED]: 2 })
  })

  it("keeps a day's flags counted for that day, through housekeeping and a restart", async () => {
    const dataDir = tempFolder()
    const server = await testServer({ dataDir })
    const { token, flag } = server.install()
    const [last, ...targets] = await times(31, () => server.report())
    for (const { id } of targets) await flag(id)
    server.clock.advance(23 * HOUR)
    server.limits.forgetOldCounts()
    expect(minutesToWait(await flag(last.id))).toBe(60)
    await server.stop()

    const restarted = await testServer({ dataDir, clockAhead: 23 * HOUR })
    expect(minutesToWait(await restarted.install(token).flag(last.id))).toBe(60)
  })

  it('counts reports, flags and failed codes apart', async () => {
    const server = await testServer()
    const phone = server.install()
    const targets = await times(31, () => server.report())

    const guesses = await times(11, () => phone.deleteByCode('AAAAAA'))
    const flags = await inSequence(31, turn => phone.flag(targets[turn].id))
    const reports = await times(6, () => phone.report())

    expect(tally(guesses)).toEqual({ '404 not_found': 10, [LIMITED]: 1 })
    expect(tally(flags)).toEqual({ 200: 30, [LIMITED]: 1 })
    expect(tally(reports)).toEqual({ 201: 5, [LIMITED]: 1 })
    expect(outcome(await phone.flag(targets[29].id))).toBe('409 already_flagged')
  })
})

describe('per address', () => {
  const from = (server, address) =>
    server.install(undefined, { headers: { 'x-forwarded-for': address } })
  const behindProxy = env => testServer({ env: { TRUSTED_PROXY: '127.0.0.1', ...env } })

  it('has an hourly ceiling for each action, whatever the token', async () => {
    const server = await testServer({
      env: {
        ADDRESS_REPORTS_PER_HOUR: '2',
        ADDRESS_FLAGS_PER_HOUR: '3',
        ADDRESS_FAILED_CODES_PER_HOUR: '4'
      }
    })
    const { id } = await server.report()
    const refusedOfFive = async act => tally(await times(5, () => act(server.install())))[LIMITED]

    expect(await refusedOfFive(phone => phone.report())).toBe(4)
    expect(await refusedOfFive(phone => phone.flag(id))).toBe(2)
    expect(await refusedOfFive(phone => phone.deleteByCode('AAAAAA'))).toBe(1)
    server.clock.advance(HOUR)
    expect(await refusedOfFive(phone => phone.report())).toBe(3)
  })

  it.each([
    ['192.0.2.1', '192.0.2.2', '201'],
    ['192.0.2.1', '::ffff:192.0.2.1', LIMITED],
    ['192.0.2.1', '198.51.100.7, 192.0.2.1', LIMITED],
    ['2001:db8:0:100::1', '2001:db8:0:1ff:ffff::2', LIMITED],
    ['2001:db8:0:100::1', '2001:db8:0:200::1', '201'],
    ['junk', 'other junk', LIMITED]
  ])('behind the trusted proxy, %s then %s gives %s', async (first, second, expected) => {
    const server = await behindProxy({ ADDRESS_REPORTS_PER_HOUR: '1' })
    expect(outcome(await from(server, first).report())).toBe('201')
    expect(outcome(await from(server, second).report())).toBe(expected)
  })

  it.each([
    ['no proxy is trusted, with one warning', undefined, 1],
    ['another proxy is trusted', '10.0.0.0/8', 0]
  ])('ignores forwarding headers when %s', async (_, TRUSTED_PROXY, warnings) => {
    const server = await behindProxy({ TRUSTED_PROXY, ADDRESS_REPORTS_PER_HOUR: '1' })
    await from(server, '192.0.2.1').report()

    expect(outcome(await from(server, '192.0.2.2').report())).toBe(LIMITED)
    expect(server.logs.filter(entry => entry.warning)).toHaveLength(warnings)
  })
})

describe('whose limit it is', () => {
  const refusalOf = ({ body }) => [body.limit, body.message]
  const SHARED = ['shared', expect.stringContaining('fra andre')]

  it("is the install's own when it has used up its quota", async () => {
    const phone = (await testServer({ env: { ADDRESS_REPORTS_PER_HOUR: '5' } })).install()
    await times(5, () => phone.report())
    expect(refusalOf(await phone.report())).toEqual([
      'install',
      'For mange forsøg. Prøv igen senere'
    ])
  })

  it('is shared when others at the address have', async () => {
    const server = await testServer({ env: { ADDRESS_REPORTS_PER_HOUR: '1' } })
    await server.report()
    expect(refusalOf(await server.install().report())).toEqual(SHARED)
  })

  it('is shared when guesses from many addresses reach the ceiling of the server', async () => {
    const server = await testServer({ env: { ALL_FAILED_CODES_PER_HOUR: '8' } })
    const guess = host => server.installAt(host).deleteByCode('AAAAAA')
    const guesses = await times(10, (_, turn) => guess(10 + turn))

    expect(tally(guesses)).toEqual({ '404 not_found': 8, [LIMITED]: 2 })
    expect(refusalOf(await guess(99))).toEqual(SHARED)
    server.clock.advance(HOUR)
    expect(outcome(await guess(99))).toBe('404 not_found')
  })
})
