import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { MINUTE } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'
import { makePhoto } from '../../../test/photos'

const LIST = 'GET /reports'
const EMPTY = 'Ingen observationer i perioden'
const OFFLINE = 'Offline – viser gemte data'

const untilFetched = () => screen.findByRole('button', { name: 'Opdatér kortet', busy: false })

test('type filters answer offline, always keep kills, and the count follows', async () => {
  await app.reportByOther()
  await app.reportByOther({ kind: 'kill', photo: await makePhoto() })
  await app.flagByOthers((await app.reportByOther()).id, 3)
  await app.openApp()
  await app.expectMarkers('unverified', 'kill', 'disputed')
  await app.see('3 rapporter de seneste 7 dage')

  await phone.setOnline(false)
  await app.see(OFFLINE)
  for (const type of ['Verificerede', 'Aflivninger']) {
    await app.choose(type)
    await app.expectMarkers('kill')
    await app.see('1 rapport de seneste 7 dage')
  }
})

test('loading, failed and empty are three different states', async () => {
  const release = phone.network.stallNext(LIST)
  await app.openApp()
  expect(screen.getAllByText('Henter rapporter …')).toHaveLength(2)

  await phone.setOnline(false)
  await app.restartApp()
  await app.see('Rapporterne kunne ikke hentes')
  expect(screen.queryByText(new RegExp(`${EMPTY}|0 rapporter`))).toBeNull()

  release()
  await phone.setOnline(true)
  await app.see(EMPTY)
})

test.each([
  ['no answer', () => phone.network.failNext(LIST)],
  ['a captive portal', () => phone.network.answerNextWithPortal(LIST)],
  ['a server error', () => phone.network.answerNextWith(app.apiError(503, 'unavailable'), LIST)]
])('after %s a cold start shows the saved reports, red ones red', async (_, fault) => {
  await app.flagByOthers((await app.reportByOther()).id, 3)
  await app.openApp()
  await app.expectMarkers('disputed')

  fault()
  await app.restartApp()
  await app.see(OFFLINE)
  await app.expectMarkers('disputed')

  await app.tap('Opdatér kortet')
  await waitFor(() => expect(screen.queryByText(OFFLINE)).toBeNull())
})

test.each([
  ['the button', () => app.tap('Opdatér kortet')],
  [
    'a pull',
    () => act(() => screen.getByTestId('filter-bar').props.refreshControl.props.onRefresh())
  ],
  ['a return to the app', app.returnToApp],
  ['a return to the tab', () => app.openTab('Info').then(() => app.openTab('Kort'))]
])('%s refreshes', async (_, refresh) => {
  await app.openApp()
  await app.see(EMPTY)
  await app.reportByOther()

  await refresh()
  await app.expectMarkers('unverified')
})

test('it refreshes every 60 s while it shows, and an unchanged list renders no marker', async () => {
  await app.reportByOther()
  await app.withFastClock(async advance => {
    await app.openApp()
    await app.expectMarkers('unverified')
    await advance(1000)
    const { markers } = phone.renders

    await advance(MINUTE)
    await untilFetched()
    expect(app.requestCount(LIST)).toBe(2)
    expect(phone.renders.markers).toBe(markers)

    await app.openTab('Info')
    await advance(3 * MINUTE)
    await app.returnToApp()
    expect(app.requestCount(LIST)).toBe(2)
  })
})

test('a list that never comes counts as failed', async () => {
  phone.network.stallNext(LIST)
  await app.withFastClock(async advance => {
    await app.openApp()
    await advance(91_000)
    await app.see('Rapporterne kunne ikke hentes')
  })
})

test('a map dragged out of Denmark comes back, and Bornholm is within reach', async () => {
  await app.openApp()

  await phone.moveMap({ center: { latitude: 52.5, longitude: 13.4 }, zoom: 8 })
  await waitFor(() => expect(phone.camera.center.latitude).toBeCloseTo(54.45))

  const bornholm = { latitude: 55.06, longitude: 15.14 }
  await phone.moveMap({ center: bornholm, zoom: 2 })
  expect(phone.camera).toEqual({ center: bornholm, zoom: 5 })
})

test('territories are drawn on request, and a tap names one', async () => {
  await app.openApp()
  expect(screen.queryAllByTestId(/^territory-/)).toHaveLength(0)

  await app.toggle('Revirer')
  fireEvent.press(screen.getByTestId('territory-oksboel'))
  await app.see('Oksbøl')
  await app.see('omtrentligt område')

  await app.toggle('Revirer')
  expect(screen.queryAllByTestId(/^territory-/)).toHaveLength(0)
  expect(screen.queryByText('Oksbøl')).toBeNull()
})

test('a group zooms in on a tap, and at the zoom cap pages through its reports', async () => {
  await Promise.all(Array.from({ length: 301 }, () => app.reportByOther()))
  await app.openApp()

  for (const zoom of [8, 10, 12, 13]) {
    await app.tapMarker('group')
    expect(phone.camera.zoom).toBeCloseTo(zoom)
  }
  await app.tapMarker('group')
  await app.see('1 af 301')
})

test('with no Maps key a notice stands in for the map, and reporting still works', async () => {
  Object.assign(phone.buildSettings, { GOOGLE_MAPS_KEY_ANDROID: '', GOOGLE_MAPS_KEY_IOS: '' })
  await app.openApp()
  await app.see('Kortet kan ikke vises')
  expect(phone.renders.map).toBe(0)

  await app.openForm()
  await app.takeFix()
  await app.send()
})
