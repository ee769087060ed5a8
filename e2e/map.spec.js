import { newInstall } from '../test/server/install.js'

import { expect, test } from './support/fixtures.js'

test('offline, the map keeps its reports under the banner until the network returns', async ({
  install,
  server
}) => {
  await newInstall(server.url).report()
  const phone = await install()
  await expect(phone.markers()).toHaveCount(1)

  await phone.page.context().setOffline(true)
  await expect(phone.text('Offline – viser gemte data')).toBeVisible()
  await expect(phone.markers()).toHaveCount(1)

  await newInstall(server.url).report()
  await phone.page.context().setOffline(false)
  await expect(phone.markers()).toHaveCount(2)
  await expect(phone.text('Offline – viser gemte data')).toHaveCount(0)
})

test('an unchanged list is a 304, and redraws no marker', async ({ install, server }) => {
  await newInstall(server.url).report()
  const phone = await install()
  const marker = await phone.markers().elementHandle()

  const [answer] = await Promise.all([
    phone.page.waitForResponse('**/reports?*'),
    phone.tap('Opdatér kortet')
  ])
  await expect(phone.button('Opdatér kortet')).toHaveAttribute('aria-busy', 'false')
  expect(answer.status()).toBe(304)
  expect(await marker.evaluate(element => element.isConnected)).toBe(true)
})

test('a tap on a territory names it', async ({ install }) => {
  const phone = await install()
  await phone.control('switch', 'Revirer').click()
  await phone.page.locator('.territory').first().click()

  await expect(phone.page.getByRole('alert').filter({ hasText: 'Ulfborg' })).toContainText(
    'omtrentligt område'
  )
})

test('a map dragged far from Denmark comes back', async ({ install }) => {
  const phone = await install()
  await expect(phone.text('Aalborg')).toBeVisible()
  const { mouse } = phone.page
  for (let drag = 0; drag < 3; drag++) {
    await mouse.move(20, 400)
    await mouse.down()
    await mouse.move(380, 400, { steps: 5 })
    await mouse.up()
  }

  await expect(phone.text('Aalborg')).toBeInViewport()
})

test('a note is shown as text, whatever it holds', async ({ install, server }) => {
  const notes = '<img src=x onerror=alert(1)> {{count}} $t(general.appName)'
  await newInstall(server.url).report({ notes })
  const phone = await install()
  await phone.markers().click()

  await expect(phone.text(notes)).toBeVisible()
  await phone.page.keyboard.press('Escape')
  await expect(phone.text(notes)).toHaveCount(0)
})
