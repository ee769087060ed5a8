import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'

import { DAY } from '../../rules/time.js'
import { makePhoto } from '../../test/photos.js'
import {
  bytesIn,
  expectOperatorError,
  outcome,
  testHost,
  times
} from '../../test/server/fixtures.js'
import { JUTLAND } from '../../test/server/install.js'

let host
let photo
beforeAll(async () => (photo = await makePhoto()))
beforeEach(() => (host = testHost()))

it('exports Danish dates and uncertainty, and nothing a user wrote', async () => {
  const server = await host.start({ clockAhead: -100 * DAY })
  const dayAt = ms => new Date(server.clock.now() - ms).toISOString().slice(0, 10)
  const [lateEvening, nextDay] = [`${dayAt(3 * DAY)}T23:30Z`, dayAt(2 * DAY)]
  const { id } = await server.report({ observedAt: lateEvening, wolfCount: 2, notes: '=1+1' })
  await times(3, () => server.install().flag(id))
  const kill = { kind: 'kill', photo, observedAt: server.clock.now() }
  await server.report({
    ...kill,
    exifLat: JUTLAND.lat,
    exifLng: JUTLAND.lng,
    exifTakenAt: kill.observedAt
  })
  await server.report({ ...kill, lat: 57, placedByHand: true })
  await server.stop()
  await host.run(['accept-clock', '--yes'])

  const [header, sighting, matched, byHand, end] = (await host.run(['export'])).stdout.split('\n')
  expect(header).toBe(
    'eventDate,decimalLatitude,decimalLongitude,geodeticDatum,coordinateUncertaintyInMeters,' +
      'basisOfRecord,scientificName,individualCount,vitality,kind,verified,disputed,placedByHand,' +
      'occurrenceID,dataGeneralizations,identificationVerificationStatus,taxonRank,kingdom,' +
      'informationWithheld'
  )
  expect(sighting.replace(/ulvekort:[0-9a-f]{32}/, 'ID')).toBe(
    `${nextDay},56.313,8.47823,EPSG:4326,360,HumanObservation,Canis lupus,2,alive,sighting,false,` +
      'true,false,ID,Time reduced to the date. Position rounded to a 500 m grid.,' +
      'no matching photo | disputed by users | no verdict by the operator,species,Animalia,' +
      'Notes and photos are not included. The observer is anonymous.'
  )
  expect(matched).toMatch(
    /,1360,HumanObservation,Canis lupus,1,dead,kill,true,false,false,.*1000 m/
  )
  expect(matched).toContain(',photo matches place and time | not disputed | no verdict')
  expect(byHand).toContain('EPSG:4326,,HumanObservation,Canis lupus,1,dead,kill,false,false,true,')
  expect(end).toBe('')
})

it('exports an upheld report as disputed and an approved one as not, whatever the flags', async () => {
  const server = await host.start()
  const [upheld, approved] = [await server.report(), await server.report({ wolfCount: 2 })]
  server.moderation.approve(approved.id)
  await times(3, () => server.install().flag(upheld.id))
  server.moderation.uphold(upheld.id)
  server.moderation.dismissSince(0)
  await times(3, () => server.install().flag(approved.id))

  const { stdout } = await host.run(['export'])
  expect(stdout).toMatch(/,1,alive,sighting,false,true,.*disputed by users \| dispute upheld/)
  expect(stdout).toMatch(/,2,alive,sighting,false,false,.*not disputed \| approved/)
})

it('exports each report under an id of its own that stays, and is not its public one', async () => {
  const server = await host.start()
  const { id } = await server.report()
  const occurrenceIds = async () => (await host.run(['export'])).stdout.match(/ulvekort:\w+/g)
  const [before] = await occurrenceIds()
  await server.report()
  await times(3, () => server.install().flag(id))

  const after = await occurrenceIds()
  expect([new Set(after).size, after.includes(before)]).toEqual([2, true])
  expect(before).not.toContain(id.slice(0, 8))
})

describe('the secret', () => {
  let receipt
  beforeEach(async () => {
    const server = await host.start()
    receipt = await server.report()
    server.blockToken(server.install().token)
    await server.stop()
  })

  it('stops the start when missing or changed, and works when pasted back', async () => {
    const secret = readFileSync(host.secretFile, 'utf8').trim()
    rmSync(host.secretFile)
    expectOperatorError(await host.run(['serve']), /is missing.*reset-secret/)
    expect(readdirSync(host.dataDir)).not.toContain('secret')
    writeFileSync(host.secretFile, 'f'.repeat(64))
    expectOperatorError(await host.run(['serve']), /is not the one/)

    writeFileSync(host.secretFile, `\ufeff${secret}\r\n`)
    expect(outcome(await (await host.start()).install().deleteByCode(receipt.code))).toBe('200')
  })

  it('is not taken from a file that is too short', async () => {
    const fresh = testHost()
    await (await fresh.start()).stop()
    writeFileSync(fresh.secretFile, 'ulv')
    expectOperatorError(await fresh.run(['serve']), /too short/)
  })

  it('is renamed by a reset, never written over', async () => {
    writeFileSync(host.secretFile, 'f'.repeat(64))
    const { stdout } = await host.run(['reset-secret', '--yes'])

    expect(stdout).toContain(`not at ${host.secretFile}`)
    expect(bytesIn(host.dataDir).includes('f'.repeat(64))).toBe(true)
  })

  it('is reset only when lost and agreed to, which brings the map back', async () => {
    expectOperatorError(await host.run(['reset-secret', '--yes']), /is not lost/)
    rmSync(host.secretFile)
    for (const input of ['', 'no\n']) {
      expectOperatorError(await host.run(['reset-secret'], { input }), /Nothing was changed/)
    }

    const { stdout } = await host.run(['reset-secret'], { input: 'y\n' })
    const server = await host.start()
    expect(stdout).toMatch(/deletion codes stop working.*blocks/)
    expect(await server.map()).toMatchObject([{ id: receipt.id }])
    expect(server.moderation.blocked()).toEqual([])
    expect(outcome(await server.install().deleteByCode(receipt.code))).toBe('404 not_found')
  })
})
