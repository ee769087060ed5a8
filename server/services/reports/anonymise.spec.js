import { snapToGrid } from '../../../rules/blur.js'
import { metresBetween, travel } from '../../../rules/geography.js'
import { DAY, HOUR, MINUTE } from '../../../rules/time.js'
import { makePhoto } from '../../../test/photos.js'
import { outcome, testServer, times } from '../../../test/server/fixtures.js'
import { JUTLAND } from '../../../test/server/install.js'

let server
let photo
beforeAll(async () => (photo = await makePhoto({ width: 64, height: 48 })))
beforeEach(async () => (server = await testServer()))

const published = async fields => server.onMap((await server.report(fields)).id)

describe('a stored report', () => {
  it('is published with exactly these fields, on the grid and to the minute', async () => {
    const minute = Math.floor(Date.now() / MINUTE) * MINUTE - HOUR
    const receipt = await server.report({ observedAt: minute + 59_999, wolfCount: 20 })

    expect(receipt).toEqual({
      code: expect.stringMatching(/^[A-HJKMNP-Z2-9]{6}$/),
      id: expect.any(String),
      verified: false,
      report: await server.onMap(receipt.id)
    })
    expect(await server.map()).toEqual([
      {
        id: receipt.id,
        kind: 'sighting',
        lat: 56.313,
        lng: 8.47823,
        observedAt: new Date(minute).toISOString(),
        wolfCount: 20,
        verified: false,
        status: 'active',
        notes: null,
        photoUrl: null,
        placedByHand: false,
        covered: false,
        redacted: []
      }
    ])
  })

  it("keeps a kill's count", async () => {
    expect(await published({ kind: 'kill', photo, wolfCount: 7 })).toMatchObject({ wolfCount: 7 })
  })

  it('is listed by id among those of its minute, and not in the order of sending', async () => {
    const observedAt = Date.now()
    const receipts = await times(12, () => server.report({ observedAt }))
    const idsOf = reports => reports.map(report => report.id)
    expect(idsOf(await server.map())).toEqual(idsOf(receipts).sort())
  })

  it.each([false, true])('is moved up to 1 km if a kill (by hand: %s)', async placedByHand => {
    await times(20, () => server.report({ kind: 'kill', photo, placedByHand }))
    const offsets = (await server.map()).map(kill => metresBetween(kill, snapToGrid(JUTLAND)))

    expect(new Set(offsets).size).toBe(20)
    expect(Math.max(...offsets)).toBeLessThanOrEqual(1000)
    expect(Math.max(...offsets)).toBeGreaterThan(500)
  })

  it.each([
    [54.5, 8],
    [57.8, 15.2]
  ])('may lie on the corner %d, %d', async (lat, lng) => {
    expect(metresBetween(await published({ lat, lng }), { lat, lng })).toBeLessThan(360)
  })

  it('says that it was placed by hand, and is rounded like any other', async () => {
    expect(await published({ placedByHand: true })).toMatchObject({
      ...snapToGrid(JUTLAND),
      placedByHand: true
    })
  })

  it('has no marker on its receipt if it is too old for the map', async () => {
    const receipt = await server.report({ observedAt: Date.now() - 30 * DAY - MINUTE })
    expect([receipt.report, await server.map()]).toEqual([null, []])
  })

  it('takes a clock a little ahead as now', async () => {
    const { observedAt } = await published({ observedAt: Date.now() + 9 * MINUTE })
    expect(Date.parse(observedAt)).toBeLessThanOrEqual(Date.now())
  })

  it('has its time in UTC, whatever zone it was sent in', async () => {
    const day = new Date(Date.now() - 2 * DAY).toISOString().slice(0, 10)
    const { observedAt } = await published({ observedAt: `${day}T14:30+02:00` })
    expect(observedAt).toBe(`${day}T12:30:00.000Z`)
  })

  it.each([
    ['500 code points', `${'å'.repeat(499)}🐺`, `${'å'.repeat(499)}🐺`],
    ['CRLF as one', `${'a\r\n'.repeat(249)}bb`, `${'a\n'.repeat(249)}bb`],
    ['no controls or overrides', 'a\u0000b\u001b[2J\u202ec', 'ab[2Jc'],
    ['SQL and HTML as text', `'); DROP TABLE reports; <b>"`, `'); DROP TABLE reports; <b>"`],
    ['blanks as none', ' \r\n ', null]
  ])('has notes with %s', async (_, notes, stored) => {
    expect((await published({ notes })).notes).toBe(stored)
  })
})

describe('a refused report stores nothing', () => {
  async function expectApiError(fields, body) {
    const install = server.install()
    expect(await install.report(fields)).toMatchObject({ status: 400, body })
    expect(server.store.reports.count()).toBe(0)
    expect(server.store.tokens.startingWith({ prefix: '' })).toEqual([])
  }

  const yesterday = new Date(Date.now() - DAY).toISOString()
  const NOT_NUMBERS = [undefined, '', ' ', 'NaN', 'Infinity', '1e999', '0x38', '56,3', '56.3 N']

  it.each([
    ...[undefined, '', 'Kill', 'bear'].map(value => ['kind', value]),
    ...NOT_NUMBERS.flatMap(value => ['lat', 'lng', 'wolfCount'].map(field => [field, value])),
    ...[0, 21, -1, 1.5].map(value => ['wolfCount', value]),
    ...['', '1', 'True'].map(value => ['placedByHand', value]),
    ['observedAt', undefined],
    ['observedAt', yesterday.slice(0, 10)],
    ['observedAt', yesterday.replace('Z', '')],
    ['observedAt', yesterday.replace(/T\d\d/, 'T25')],
    ['observedAt', Date.now() + HOUR],
    ['observedAt', Date.now() - 30 * DAY - 61 * MINUTE]
  ])('%s = %p', (field, value) =>
    expectApiError({ [field]: value }, { error: 'invalid', message: `Ugyldigt felt: ${field}` })
  )

  it.each(['å'.repeat(501), `a${' '.repeat(20_000)}b`])('notes too long (%#)', notes =>
    expectApiError({ notes }, { error: 'invalid', message: 'Ugyldigt felt: notes' })
  )

  it('30 February, which is not 2 March', () => {
    server.clock.advance(Date.parse('2031-03-05') - Date.now())
    return expectApiError({ observedAt: '2031-02-30T12:00:00Z' }, { error: 'invalid' })
  })

  it.each([{ lat: 54.49999 }, { lat: 57.80001 }, { lng: 7.99999 }, { lng: 15.20001 }])(
    'outside Denmark: %j',
    fix => expectApiError(fix, { error: 'outside_denmark', message: 'Kun observationer i Danmark' })
  )

  it('a kill with no photo', () => expectApiError({ kind: 'kill' }, { error: 'photo_required' }))

  it.each(['', 'short', `${'A'.repeat(42)}B=`, 'A'.repeat(44)])('the token %p', async token => {
    const install = server.install(token)
    const answers = [
      install.report(),
      install.flag('x'),
      install.deleteByCode('x'),
      install.receipt('x')
    ]

    expect((await Promise.all(answers)).map(outcome)).toEqual(Array(4).fill('401 invalid_token'))
    expect(server.store.reports.count()).toBe(0)
  })
})

describe('verification', () => {
  const observedAt = Date.now() - DAY
  function exif(metres, msApart, bearing = 1) {
    const { lat, lng } = travel(JUTLAND, metres, bearing)
    return { exifLat: lat, exifLng: lng, exifTakenAt: observedAt + msApart }
  }

  it.each([
    ['1,990 m from the raw fix', true, exif(1990, 0)],
    ['2,010 m from the raw fix', false, exif(2010, 0)],
    // The grid point lies some 70 m north of the fix.
    ['1,990 m south, which is further from the grid point', true, exif(1990, 0, Math.PI)],
    ['2,010 m north, which is nearer to the grid point', false, exif(2010, 0, 0)],
    ['2 h 59 before', true, exif(0, -179 * MINUTE)],
    ['3 h after', true, exif(0, 3 * HOUR)],
    ['3 h 01 after', false, exif(0, 181 * MINUTE)],
    ['3 h 01 before', false, exif(0, -181 * MINUTE)],
    ['a matching kill', true, { ...exif(300, HOUR), kind: 'kill' }],
    ['a place chosen by hand', false, { ...exif(0, 0), placedByHand: true }],
    ['a place not chosen by hand', true, { ...exif(0, 0), placedByHand: false }],
    ['no photo', false, { ...exif(0, 0), photo: undefined }],
    ['no EXIF', false, {}],
    ['GPS of 0,0', false, { ...exif(0, 0), exifLat: 0, exifLng: 0 }],
    ['NaN', false, { ...exif(0, 0), exifLat: NaN }],
    ['empty values', false, { exifLat: '', exifLng: '', exifTakenAt: '' }],
    ['a time that is none', false, { ...exif(0, 0), exifTakenAt: '0000:00:00 00:00:00' }]
  ])('%s gives %s', async (_, verified, fields) => {
    const receipt = await server.report({ photo, observedAt, ...fields })
    expect(receipt.verified).toBe(verified)
    expect((await server.onMap(receipt.id)).verified).toBe(verified)
  })

  it('cannot be claimed by the sender', async () => {
    expect(await published({ verified: true, status: 'disputed' })).toMatchObject({
      verified: false,
      status: 'active'
    })
  })
})

describe('the offset of a kill', () => {
  const killFrom = async (phone, fields) =>
    (
      await phone.report({
        kind: 'kill',
        photo: await makePhoto({ width: 64, height: 48 }),
        ...fields
      })
    ).body.report
  const widest = kills =>
    Math.max(...kills.flatMap(one => kills.map(other => metresBetween(one, other))))

  it('keeps those of one install and cell together, but on no one point', async () => {
    const [phone, cell] = [server.install(), snapToGrid(JUTLAND)]
    const kills = await times(5, (_, turn) =>
      killFrom(phone, { ...cell, lat: cell.lat + turn / 1e4 })
    )

    expect(widest(kills)).toBeLessThan(402)
    expect(new Set(kills.map(({ lat, lng }) => `${lat} ${lng}`)).size).toBe(5)
  })

  it('differs between installs in one cell', async () => {
    expect(widest(await times(20, () => killFrom(server.install())))).toBeGreaterThan(500)
  })

  it('differs between the cells of one install', () => {
    const { token } = server.install()
    const [here, there] = [56, 56.0045].map(lat =>
      server.keyring.drawOffset(token, { lat, lng: 9 })
    )
    expect(here).not.toEqual(there)
  })
})
