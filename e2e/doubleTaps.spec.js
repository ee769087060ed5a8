import { newInstall } from '../test/server/install.js'

import { expect, test } from './support/fixtures.js'

// Taps twice on one spot, and returns the names of the controls that the taps reached.
async function doubleTap({ page }, control) {
  await control.click({ trial: true })
  const { x, y, width, height } = await control.boundingBox()
  await page.evaluate(() => {
    window.reached = []
    window.noteClick ??= ({ target }) => {
      const reached = target.closest('[role=button], [role=radio], [role=switch], [role=tab]')
      if (reached) window.reached.push(reached.ariaLabel ?? reached.textContent)
    }
    addEventListener('click', window.noteClick, true)
  })
  await page.mouse.dblclick(x + width / 2, y + height / 2)
  return page.evaluate(() => window.reached)
}

async function expectOnePress(phone, name) {
  expect(await doubleTap(phone, phone.button(name))).toHaveLength(1)
}

test('on the map and in the sheet, the second tap of a double tap presses nothing', async ({
  install,
  server
}) => {
  const { body } = await newInstall(server.url).report({ notes: 'Et navn' })
  await newInstall(server.url).flag(body.id, 'offensive')
  const phone = await install()

  await expectOnePress(phone, 'Liste')
  expect(await doubleTap(phone, phone.map.rows().first())).toHaveLength(1)
  await expectOnePress(phone, 'Vis noterne')
  await expectOnePress(phone, 'Sæt spørgsmålstegn')
  await phone.choose('Virker forkert')
  await expectOnePress(phone, 'Ja, markér')
  await expect(phone.text('Tak – markeret')).toBeVisible()

  for (const name of ['Skjul på denne telefon', 'Fortryd', 'Skjul på denne telefon', 'Luk']) {
    await expectOnePress(phone, name)
  }
  await phone.openTab('Info')
  await expectOnePress(phone, 'Vis igen')
})

test('a double tap neither answers the question that it opens nor presses what lies beneath', async ({
  install
}) => {
  const phone = await install()
  const code = await phone.report()
  await phone.tap('Tilbage')
  await phone.openTab('Info')

  await expectOnePress(phone, `Slet rapporten med koden ${code}`)
  await expectOnePress(phone, 'Slet')
  await expect(phone.text('Rapport slettet')).toBeVisible()
})

test('the zoom and the stepper take quick taps', async ({ install }) => {
  const phone = await install()
  expect(await doubleTap(phone, phone.button('Zoom ind'))).toHaveLength(2)

  await phone.openForm()
  await doubleTap(phone, phone.button('Én ulv mere'))
  await expect(phone.page.getByTestId('wolf-count')).toHaveText('3')
})
