import { snapToGrid } from '../rules/blur.js'
import { travel } from '../rules/geography.js'
import { makePhoto } from '../test/photos.js'
import { JUTLAND, newInstall } from '../test/server/install.js'
import { startServer } from '../test/server/startServer.js'

import { expect, test } from './support/fixtures.js'
import { WEB_ROOT } from './support/Phone.js'

const stored = async ({ url }) => (await newInstall(url).list({ days: 30 })).body

// Moves the server to this moment, and gives the option that moves an install there.
function travelInTime(server, isoTime) {
  server.clock.advance(Date.parse(isoTime) - Date.now())
  return { beforeLoad: page => page.clock.install({ time: new Date(isoTime) }) }
}

test('a report and its code outlive a restart of the server', async ({ install }, testInfo) => {
  const options = { dataDir: testInfo.outputPath('data'), webRoot: WEB_ROOT }
  const first = await startServer(options)
  const code = await (await install({ url: first.url })).report()
  await first.stop()

  const second = await startServer(options)
  const phone = await install({ url: second.url })
  await expect(phone.markers('unverified')).toBeVisible()
  expect((await newInstall(second.url).deleteByCode(code)).status).toBe(200)
  await second.stop()
})

test('a double tap sends once', async ({ install, server }) => {
  const phone = await install()
  await phone.openForm()
  await phone.takeFix()
  await phone.button('Indsend').dblclick({ delay: 60 })

  await expect(phone.page.getByTestId('code')).toBeVisible()
  expect(await stored(server)).toHaveLength(1)
})

test('a second report after moving 3 km takes a new fix', async ({ install, server }) => {
  const moved = travel(JUTLAND, 3000, 2)
  const phone = await install()
  await phone.report()
  await phone.tap('Se på kortet')
  await phone.moveTo(moved)
  await phone.report()

  expect(await stored(server)).toEqual(
    expect.arrayContaining([JUTLAND, moved].map(fix => expect.objectContaining(snapToGrid(fix))))
  )
})

test.describe('an answer dropped after the commit', () => {
  async function sendUnanswered(phone) {
    const dropAnswer = async route => {
      await route.fetch()
      await route.abort()
    }
    await phone.page.route('**/reports', dropAnswer, { times: 1 })
    await phone.openForm()
    await phone.takeFix()
    await phone.tap('Indsend')
    await expect(phone.text(/^Vi fik ikke svar/)).toBeVisible()
  }

  async function expectOneReportWith(code, server) {
    expect(await stored(server)).toHaveLength(1)
    expect((await newInstall(server.url).deleteByCode(code)).status).toBe(200)
  }

  test('then Retry: one report, and its code', async ({ install, server }) => {
    const phone = await install()
    await sendUnanswered(phone)

    await expectOneReportWith(await phone.send('Prøv igen'), server)
  })

  test('then a discard and a restart: the code is saved', async ({ install, server }) => {
    const phone = await install()
    await sendUnanswered(phone)
    await phone.tap('Tilbage')
    await phone.tap('Kassér')
    await phone.page.reload()

    await phone.tap('Se kvitteringen')
    const code = await phone.page.getByTestId('code').innerText()
    await phone.tap('Tilbage')
    await phone.openTab('Info')
    await expect(phone.text(code)).toBeVisible()
    await expectOneReportWith(code, server)
  })
})

for (const [name, timezoneId, offset] of [
  ['with no offset, on a Danish phone', 'Europe/Copenhagen', undefined],
  ['with +02:00, on a phone set to UTC', 'UTC', '+02:00']
]) {
  test(`a summer photo ${name} is read to the minute`, async ({ install, server }) => {
    const phone = await install({ timezoneId, ...travelInTime(server, '2026-07-01T18:00Z') })
    await phone.openForm()
    await phone.takeFix()
    await phone.pickPhoto(
      await makePhoto({ ...JUTLAND, dateTimeOriginal: '2026:07:01 12:34:00', offset })
    )
    await phone.tap('Brug fotoets tidspunkt')
    await phone.send()

    expect(await stored(server)).toMatchObject([
      { verified: true, observedAt: '2026-07-01T10:34:00.000Z' }
    ])
  })
}

for (const [name, now, typed, observedAt] of [
  ['before midnight', '2026-01-14T23:10Z', '2026-01-14T23:50', '2026-01-14T22:50'],
  ['before the spring change', '2026-03-29T08:00Z', '2026-03-29T01:30', '2026-03-29T00:30'],
  ['before the autumn change', '2026-10-25T08:00Z', '2026-10-25T01:30', '2026-10-24T23:30'],
  ['in the future', '2026-01-14T23:10Z', '2026-01-15T23:50', '2026-01-14T23:1']
]) {
  test(`a time typed ${name} is stored right`, async ({ install, server }) => {
    const phone = await install(travelInTime(server, now))
    await phone.openForm()
    await phone.takeFix()
    await phone.tap(/^Skift tidspunkt/)
    await phone.page.getByLabel('Dato og klokkeslæt').fill(typed)
    await phone.send()

    expect((await stored(server))[0].observedAt).toContain(observedAt)
  })
}

test('files that are no photo are refused, and the HEIC decoder stays unloaded', async ({
  install
}) => {
  const phone = await install()
  const requests = []
  phone.page.on('request', request => requests.push(request.url()))
  await phone.openForm()

  const photo = await makePhoto()
  for (const file of [
    photo.subarray(0, 1500),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')
  ]) {
    await phone.pickPhoto(file)
    await expect(phone.text(/^Filen kan ikke læses som et foto/)).toBeVisible()
    await phone.pickPhoto(photo)
    await expect(phone.text(/^Filen kan ikke læses som et foto/)).toHaveCount(0)
  }
  expect(requests.filter(url => url.includes('heic'))).toEqual([])
})
