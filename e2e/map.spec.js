import { sendSamples } from '../demo/samples.js'
import { makePhoto } from '../test/photos.js'
import { newInstall } from '../test/server/install.js'

import { expect, test } from './support/fixtures.js'

const SMALL_PHONE = { width: 320, height: 568 }

const boxesOf = locator =>
  locator.evaluateAll(elements => elements.map(element => element.getBoundingClientRect().toJSON()))

const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5

const overlapping = boxes =>
  boxes.filter(box => boxes.some(other => other !== box && overlap(box, other)))

const controlsOf = page => page.getByTestId('map-frame').locator('[role=button], [role=switch]')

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

  await newInstall(server.url).report({ lat: 55.2 })
  await phone.page.context().setOffline(false)
  await expect(phone.markers()).toHaveCount(2)
  await expect(phone.text('Offline – viser gemte data')).toHaveCount(0)
})

test('under the offline banner the overview is still the overview', async ({ install }) => {
  const phone = await install({ viewport: SMALL_PHONE })
  await expect(phone.text('Ingen observationer i perioden')).toBeVisible()
  await phone.page.context().setOffline(true)
  await expect(phone.text('Offline – viser gemte data')).toBeVisible()

  await expect(phone.button('Zoom ud')).toBeDisabled()
  for (let step = 0; step < 3; step++) await phone.tap('Zoom ind')
  await expect(phone.text('Silkeborg')).toBeInViewport()
})

test('an unchanged list is not sent again, and its marker stays', async ({ install, server }) => {
  await newInstall(server.url).report()
  const phone = await install()
  const marker = await phone.markers().elementHandle()

  const [answer] = await Promise.all([
    phone.page.waitForResponse('**/reports?*'),
    phone.tap('Opdatér kortet')
  ])
  await expect(phone.button('Opdatér kortet')).toHaveAttribute('aria-busy', 'false')
  expect(await answer.json()).toMatchObject({ changed: [], removed: [] })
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

test('as drawn, no marker or town name covers another', async ({ install, server }) => {
  await sendSamples(server.url)
  const phone = await install()
  await phone.choose('30 dage')
  await expect(phone.text('36 rapporter de seneste 30 dage')).toBeVisible()

  const counts = (await phone.markers().allInnerTexts()).map(text => parseInt(text) || 1)
  expect(counts.reduce((sum, count) => sum + count)).toBe(36)

  for (let step = 0; step < 4; step++) {
    expect(overlapping(await boxesOf(phone.markers()))).toEqual([])
    expect(overlapping(await boxesOf(phone.page.locator('.town span')))).toEqual([])
    await phone.tap('Zoom ind')
  }
  await expect(phone.text('Silkeborg')).toBeInViewport()
  await expect(phone.text(/^\d+ km$/)).toBeInViewport()
})

for (const [name, options] of Object.entries({
  'a small phone': { viewport: SMALL_PHONE },
  'a small phone with 200% text': { viewport: SMALL_PHONE, textScale: 2 },
  'a middling phone': { viewport: { width: 360, height: 760 } },
  'a large phone': {}
})) {
  test(`on ${name}, all of Denmark shows at the start and no control covers it`, async ({
    install,
    server
  }) => {
    await newInstall(server.url).report()
    const { page, markers } = await install(options)
    await markers().waitFor()

    const [map] = await boxesOf(page.getByTestId('map'))
    const [land] = await boxesOf(page.locator('.land'))
    expect(
      [land.left - map.left, land.top - map.top, map.right - land.right].map(Math.sign)
    ).toEqual([1, 1, 1])

    const controls = await boxesOf(controlsOf(page))
    const covering = await page.locator('.land').evaluate(
      (path, controls) =>
        controls.filter(({ left, right, top, bottom }) => {
          for (let x = left; x <= right; x += 2) {
            for (let y = top; y <= bottom; y += 2) {
              const point = new DOMPoint(x, y).matrixTransform(path.getScreenCTM().inverse())
              if (path.isPointInFill(point)) return true
            }
          }
          return false
        }),
      controls
    )
    expect([controls.length, covering]).toEqual([5, []])
  })
}

test('view, filter, count and new tags outlive a visit to the privacy policy', async ({
  install,
  server
}) => {
  const phone = await install()
  await phone.text('Ingen observationer i perioden').waitFor()
  await newInstall(server.url).report()
  await phone.tap('Opdatér kortet')
  await phone.choose('30 dage')
  await phone.tap('Nær mig')
  await phone.page.getByTestId('own-position').waitFor()
  await phone.tap('Zoom ind')
  const before = await phone.markers().boundingBox()

  await phone.openTab('Info')
  await phone.tap(/^Privatlivspolitik/)
  await phone.tap('Tilbage')
  await expect(phone.text('1 rapport de seneste 30 dage')).toBeVisible()
  await phone.openTab('Kort')
  await expect(phone.markers()).toBeInViewport()
  const after = await phone.markers().boundingBox()
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(2)
  await expect(phone.page.getByTestId('new-tag')).toBeVisible()
})

test('a map that is left in mid-move is there afterwards', async ({ install, server }) => {
  await newInstall(server.url).report()
  const phone = await install()
  await phone.markers().click()
  await expect(phone.button('Luk')).toBeEnabled()
  await phone.page.clock.setFixedTime(Date.now())
  await phone.tap('Luk')
  await phone.openForm()
  await expect(phone.page.getByTestId('map')).toHaveCount(0)

  await phone.tap('Tilbage')
  await phone.openTab('Kort')
  await expect(phone.markers()).toBeInViewport()
})

test('a double tap opens the sheet, whose marker shows above it also on a small phone', async ({
  install,
  server
}) => {
  await newInstall(server.url).report({ kind: 'kill', lat: 54.9, photo: await makePhoto() })
  const phone = await install({ viewport: SMALL_PHONE, textScale: 2 })
  await phone.markers().dblclick({ delay: 40 })
  await expect(phone.button('Luk')).toBeEnabled()

  const [map] = await boxesOf(phone.page.getByTestId('map'))
  const [sheet] = await boxesOf(phone.page.getByTestId('AnimatedView'))
  const ring = async () => (await boxesOf(phone.page.getByTestId('selection-ring')))[0]
  await expect.poll(async () => (await ring())?.bottom).toBeLessThan(sheet.top)
  await expect(phone.page.locator('.leaflet-pan-anim')).toHaveCount(0)
  expect((await ring()).top).toBeGreaterThan(map.top)

  const uppermost = await phone.markers().evaluate(marker => {
    const { x, y, width, height } = marker.getBoundingClientRect()
    const atCentre = document.elementsFromPoint(x + width / 2, y + height / 2)
    return atCentre.find(element => marker.contains(element)).className
  })
  expect(uppermost).toContain('marker-picture')
})

for (const [when, elapsed] of Object.entries({ early: 40, halfway: 125, late: 240 })) {
  test(`a sheet that is closed ${when} in the map’s move leaves the map where it was`, async ({
    install,
    server
  }) => {
    await newInstall(server.url).report()
    const phone = await install()
    const { page } = phone
    const before = await phone.markers().boundingBox()
    const offset = async () => Math.abs((await phone.markers().boundingBox()).y - before.y)

    // Leaflet moves by the clock, so a clock that stands still holds the map in mid-move.
    const start = Date.now()
    await page.clock.setFixedTime(start)
    await phone.markers().click()
    await page.locator('.leaflet-pan-anim').waitFor({ state: 'attached' })
    await page.clock.setFixedTime(start + elapsed)
    await expect.poll(offset).toBeGreaterThan(20)
    await page.keyboard.press('Escape')
    await expect(phone.button('Luk')).toHaveCount(0)
    await page.clock.setSystemTime(start + 1000)

    await expect.poll(offset).toBeLessThan(2)
  })
}

test('notices lead back to a report that is filtered out, or whose flag failed', async ({
  install,
  server
}) => {
  await newInstall(server.url).report()
  const phone = await install()
  await phone.map.chooseType('Aflivninger')
  await phone.tap('Vis alle')

  const heldFlags = []
  await phone.page.route('**/flag?*', route => heldFlags.push(route))
  await phone.markers().click()
  await phone.map.flagOpenReport()
  await phone.tap('Luk')
  await expect.poll(() => heldFlags.length).toBe(1)
  await heldFlags[0].abort()

  await phone.tap('Åbn rapporten')
  await expect(phone.text(/^Vi fik ikke svar/)).toBeVisible()
})

test('the list keeps its place while a report is open, and starts anew for another filter', async ({
  install,
  server
}) => {
  await sendSamples(server.url)
  const phone = await install()
  await phone.tap('Liste')
  const list = phone.page.getByTestId('report-list')
  await phone.map.rows().nth(12).click()
  const scrolled = await list.evaluate(element => element.scrollTop)
  await phone.tap('Luk')

  await expect(phone.text('19 rapporter i udsnittet')).toBeVisible()
  expect(scrolled).toBeGreaterThan(0)
  expect(await list.evaluate(element => element.scrollTop)).toBe(scrolled)

  await phone.choose('30 dage')
  await expect(phone.text('36 rapporter i udsnittet')).toBeVisible()
  expect(await list.evaluate(element => element.scrollTop)).toBe(0)
})

test('two fingers and a double tap zoom the photo, which is fetched only once uncovered', async ({
  install,
  server
}) => {
  const { body } = await newInstall(server.url).report({ photo: await makePhoto() })
  await newInstall(server.url).flag(body.id, 'offensive')
  const phone = await install()
  const photoRequests = []
  phone.page.on('request', request => /photo/.test(request.url()) && photoRequests.push(request))
  await phone.markers().click()
  await expect(phone.button('Luk')).toBeEnabled()
  expect(photoRequests).toEqual([])

  await phone.tap('Vis fotoet')
  await phone.tap('Vis fotoet i fuld skærm')
  const photo = phone.page.getByTestId('zoomed-photo')
  await expect(photo).toBeVisible()
  const devtools = await phone.page.context().newCDPSession(phone.page)
  const touch = (type, ...xs) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ x, y: 422, id }))
    })
  await touch('touchStart', 155, 235)
  await touch('touchMove', 135, 255)
  await touch('touchMove', 75, 315)
  await touch('touchEnd')
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(700)

  await phone.page.mouse.dblclick(195, 422)
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(390)
})
