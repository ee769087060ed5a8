import { exifClock } from '../demo/exifTags.js'
import { snapToGrid } from '../rules/blur.js'
import { isCode } from '../rules/code.js'
import { metresBetween, travel } from '../rules/geography.js'
import { DAY, HOUR } from '../rules/time.js'
import { makePhoto } from '../test/photos.js'
import { JUTLAND, newInstall } from '../test/server/install.js'

import { expect, test } from './support/fixtures.js'

const photoTaken = metres =>
  makePhoto({ ...travel(JUTLAND, metres, 1), ...exifClock(Date.now() - HOUR) })

async function expectOnlyMarker(phone, appearance) {
  await expect(phone.markers(appearance)).toBeInViewport()
  await expect(phone.markers()).toHaveCount(1)
}

test('check 1: a fresh install shows the empty map and asks for no login', async ({ install }) => {
  const phone = await install()

  await expect(phone.text('Ingen observationer i perioden')).toBeVisible()
  await expect(phone.page.getByRole('textbox')).toHaveCount(0)
  await expect(phone.text(/log ind|konto/i)).toHaveCount(0)
})

test('check 2: a sighting with no photo gives a code and a grey marker', async ({ install }) => {
  const phone = await install()

  expect(isCode(await phone.report())).toBe(true)
  await phone.tap('Se på kortet')
  await expectOnlyMarker(phone, 'unverified')
})

for (const [name, metres, appearance] of [
  ['check 3: a photo taken 300 m and 1 h away gives a green marker', 300, 'verified'],
  ['check 4: a photo taken 10 km away gives a grey marker', 10_000, 'unverified']
]) {
  test(name, async ({ install }) => {
    const phone = await install()
    await phone.report({ photo: await photoTaken(metres) })
    await phone.tap('Se på kortet')

    await expectOnlyMarker(phone, appearance)
  })
}

test('check 5: a kill cannot be sent without a photo', async ({ install }) => {
  const phone = await install()
  await phone.openForm('Aflivning')
  await phone.takeFix()

  await expect(phone.button('Indsend')).toBeDisabled()
  await expect(phone.text('Et foto er påkrævet ved aflivning.')).toBeInViewport()
})

test('check 6: a kill lands within 1 km of its grid point, with the kill icon', async ({
  install,
  server
}) => {
  const phone = await install()
  await phone.report({ kind: 'Aflivning', photo: await makePhoto() })
  await phone.tap('Se på kortet')

  await expectOnlyMarker(phone, 'kill')
  const [stored] = (await newInstall(server.url).list()).body
  expect(metresBetween(stored, snapToGrid(JUTLAND))).toBeGreaterThan(0)
  expect(metresBetween(stored, snapToGrid(JUTLAND))).toBeLessThanOrEqual(1000)
})

test('check 7: the third install to flag turns the marker red, and none flags twice', async ({
  install,
  server
}) => {
  const { id } = (await newInstall(server.url).report()).body
  const watcher = await install({ beforeLoad: page => page.clock.install() })
  await expectOnlyMarker(watcher, 'unverified')

  for (const appearance of ['unverified', 'unverified', 'disputed']) {
    const phone = await install()
    await phone.markers().click()
    await phone.map.flagOpenReport()
    await expect(phone.button('Tak – markeret')).toBeDisabled()
    await expectOnlyMarker(phone, appearance)

    const token = await phone.page.evaluate(() => localStorage.getItem('v1/token'))
    expect((await newInstall(server.url, token).flag(id)).status).toBe(409)
    await phone.page.reload()
    await phone.markers().click()
    await expect(phone.button('Tak – markeret')).toBeDisabled()
  }

  await watcher.page.clock.fastForward('01:00')
  await expectOnlyMarker(watcher, 'disputed')
})

test('check 8: a code deletes its report, once', async ({ install }) => {
  const phone = await install()
  const code = await phone.report()
  await phone.tap('Se på kortet')
  await expectOnlyMarker(phone, 'unverified')

  await phone.openDeletion()
  await phone.deleteByCode(` ${code.slice(0, 3).toLowerCase()}-${code.slice(3)} `)
  await expect(phone.text('Rapport slettet')).toBeVisible()
  await phone.deleteByCode(code)
  await expect(phone.text('Koden findes ikke')).toBeVisible()

  await phone.tap('Tilbage')
  await phone.tap('Tilbage')
  await phone.openTab('Kort')
  await expect(phone.text('Ingen observationer i perioden')).toBeVisible()
  await expect(phone.markers()).toHaveCount(0)
})

test('check 9: the sixth report within an hour is refused', async ({ install }) => {
  const phone = await install()
  for (let sent = 0; sent < 5; sent++) {
    await phone.report()
    await phone.tap('Tilbage')
  }

  await phone.openForm()
  await phone.takeFix()
  await phone.tap('Indsend')
  await expect(phone.text(/^Du har sendt for mange rapporter\. Prøv igen .*kl/)).toBeInViewport()
})

test('check 10: the filters for 2, 7 and 30 days show reports aged 1, 5 and 20 days', async ({
  install,
  server
}) => {
  for (const [index, days] of [1, 5, 20].entries()) {
    await newInstall(server.url).report({
      lat: 55 + index,
      lng: 9,
      observedAt: Date.now() - days * DAY
    })
  }
  const phone = await install()

  for (const [index, days] of [2, 7, 30].entries()) {
    await phone.choose(`${days} dage`)
    await expect(phone.markers()).toHaveCount(index + 1)
  }
})

test('check 11: the map stops at the zoom where 500 m is about one marker', async ({
  install,
  server
}) => {
  await newInstall(server.url).report({ lat: JUTLAND.lat + 0.0045 })
  const phone = await install()
  await phone.report()
  await phone.tap('Se på kortet')
  await expect(phone.markers()).toHaveCount(2)

  await phone.tap('Zoom ud')
  await phone.tap('Zoom ind')
  await expect(phone.button('Zoom ind')).toBeDisabled()
  await phone.page.getByTestId('map').hover()
  await phone.page.mouse.wheel(0, -2000)
  await phone.page.waitForTimeout(1000)

  const [one, other] = await Promise.all(
    (await phone.markers().all()).map(marker => marker.boundingBox())
  )
  expect(Math.abs(one.y - other.y)).toBeCloseTo(47, -0.5)
})

test('check 12: without location the form explains why, and nothing can be sent', async ({
  install
}) => {
  const phone = await install({ position: null })
  await phone.openForm()
  await phone.tap(/Hent GPS-position$/)

  await expect(phone.text(/^Vi skal bruge din position/)).toBeInViewport()
  await expect(phone.button('Indsend')).toBeDisabled()
})
