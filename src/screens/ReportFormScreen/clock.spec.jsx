import { screen } from '@testing-library/react-native'

import { DAY, HOUR, MINUTE } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

// Moving the server's clock one way is the same as moving the phone's the other way.
describe.each([
  ['15 minutes fast', -15 * MINUTE],
  ['8 days slow', 8 * DAY]
])('a phone whose clock is %s', (_, serverAhead) => {
  const trueNow = () => app.server.clock.now()

  function expectJustNow({ observedAt }) {
    expect(trueNow() - observedAt).toBeGreaterThanOrEqual(0)
    expect(trueNow() - observedAt).toBeLessThan(2 * MINUTE)
  }

  beforeEach(() => app.server.clock.advance(serverAhead))

  test('reports the true time, and dates the code by it', async () => {
    await app.openApp()
    await app.see('Ingen observationer i perioden')
    await app.openForm()
    await app.takeFix()

    expectJustNow(await app.sendAndRead())
    expect(app.savedCodes()[0].createdAt).toBeCloseTo(trueNow(), -5)
  })

  test('reports the true time from a form that was filled before any contact', async () => {
    phone.network.failNext('GET /reports')
    await app.startReport()

    expectJustNow(await app.sendAndRead())
  })

  test('corrects a time that was picked before any contact', async () => {
    phone.network.failNext('GET /reports')
    await app.startReport()
    await app.chooseTime(Date.now() - 30 * MINUTE)

    const { observedAt } = await app.sendAndRead()
    expectJustNow({ observedAt: observedAt + 30 * MINUTE })
  })

  test('verifies a photo that it has just taken', async () => {
    await app.openApp()
    await app.see('Ingen observationer i perioden')
    await app.openForm()
    await app.takeFix()
    await app.pickPhoto(await app.photoTaken(phone.location.position))
    await app.chooseTime(trueNow() - MINUTE)

    expect((await app.sendAndRead()).verified).toBe(true)
  })

  test.each([
    ['in the settings', app.returnToApp],
    ['by the network, with the app open', () => {}]
  ])('reports the true time after its clock is put right %s', async (_, afterwards) => {
    await app.openApp()
    await app.see('Ingen observationer i perioden')
    await app.openTab('Indberet')
    phone.setClock(trueNow())
    app.server.clock.advance(-serverAhead)
    await afterwards()
    await app.tap('Observation')
    await app.takeFix()

    expectJustNow(await app.sendAndRead())
  })

  test('filters and gives ages by the true time, also after a start with no signal', async () => {
    await app.reportByOther({ observedAt: trueNow() - 3 * HOUR - 5 * MINUTE })
    await app.reportByOther({ lat: 55, observedAt: trueNow() - 7 * DAY - 5 * MINUTE })
    await app.reportByOther({ lat: 57, observedAt: trueNow() - 7 * DAY + 5 * MINUTE })
    await app.openApp()
    await app.see(/^2 rapporter/)

    await phone.setOnline(false)
    await app.restartApp()
    await app.see(/^2 rapporter/)
    await app.tapMarker('unverified')
    await app.see(/^for (3 timer|[67] dage) siden$/)
  })
})

test('a captive portal does not set the clock', async () => {
  const date = new Date(Date.now() - 8 * DAY).toUTCString()
  phone.network.answerNextWith({ status: 200, headers: { date }, body: '<h1>Log på</h1>' })
  await app.startReport()

  await app.settle()
  expect(app.storedState().clock.offset).toBe(0)
})

test('a rate limit names the minute when it ends, and its message goes then', async () => {
  await app.withFastClock(async advance => {
    jest.setSystemTime(new Date().setHours(12, 0, 0))
    await app.startReport()
    phone.network.answerNextWith(
      app.apiError(429, 'rate_limited', { 'Retry-After': '661' }),
      'POST /reports'
    )
    await app.tap('Indsend')
    await app.see('Du har sendt for mange rapporter. Prøv igen kl. 12.12.')

    await advance(700_000)
    expect(screen.queryByText(/^Du har sendt for mange/)).toBeNull()
    expect(app.button('Indsend')).toBeEnabled()
  })
})
