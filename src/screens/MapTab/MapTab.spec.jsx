import { act, fireEvent, screen } from '@testing-library/react-native'

import { DAY, HOUR, MINUTE } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'
import { makePhoto } from '../../../test/photos'
import territories from '../../data/territories.json'

const LIST = 'GET /reports'
const EMPTY = 'Ingen observationer i perioden'
const OFFLINE = 'Offline – viser gemte data'

const untilFetched = () => screen.findByRole('button', { name: 'Opdatér kortet', busy: false })

test('type filters answer offline, keep kills, and do not count a red report as verified', async () => {
  await app.reportByOther()
  await app.reportByOther({ kind: 'kill', lat: 55.2, photo: await makePhoto() })
  const matchingPhoto = {
    photo: await makePhoto(),
    exifLat: 57.3,
    exifLng: 10,
    exifTakenAt: Date.now()
  }
  const { id, verified } = await app.reportByOther({ lat: 57.3, lng: 10, ...matchingPhoto })
  expect(verified).toBe(true)
  await app.flagByOthers(id, 3)
  await app.openApp()
  await app.expectMarkers('unverified', 'kill', 'disputed')
  await app.see('3 rapporter de seneste 7 dage')

  await phone.setOnline(false)
  await app.see(OFFLINE)
  for (const type of ['Verificerede', 'Aflivninger']) {
    await app.chooseType(type)
    await app.expectMarkers('kill')
    await app.see(new RegExp(`^${type}: 1, hentet for `))
  }
})

test('a type that leaves nothing is named, and is no all-clear', async () => {
  await app.reportByOther()
  await app.openApp()
  await app.chooseType('Aflivninger')
  await app.see('Aflivninger: 0 de seneste 7 dage')
  await app.see(/^1 rapport her vises ikke.*Aflivninger/)
  expect(screen.queryByText(EMPTY)).toBeNull()

  await app.tap('Vis alle')
  await app.expectMarkers('unverified')
})

test('after days asleep, the list has its true age and old reports leave the period', async () => {
  await app.reportByOther()
  await app.openApp()
  await app.expectMarkers('unverified')

  await app.withFastClock(async () => {
    jest.setSystemTime(Date.now() + 9 * DAY + HOUR)
    phone.network.stallNext(LIST)
    await app.returnToApp()
    expect(screen.getByText('Gemte data, hentet for 9 dage siden')).toBeTruthy()
    expect(app.markers()).toEqual([])
  })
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
  await app.see('1 rapport de seneste 7 dage')
  expect(screen.queryByText(OFFLINE)).toBeNull()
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

test('a saved list shows its age at once, and is called saved within 3 s if no answer comes', async () => {
  await app.reportByOther()
  await app.openApp()
  await app.expectMarkers('unverified')

  await app.withFastClock(async advance => {
    jest.setSystemTime(Date.now() + 9 * DAY + HOUR)
    phone.network.stallNext(LIST)
    await app.restartApp()
    expect(screen.getByText('Gemte data, hentet for 9 dage siden')).toBeTruthy()

    await advance(2900)
    expect(screen.getByText('Venter på svar – viser gemte data')).toBeTruthy()
    expect(screen.getByText(/^Sidst opdateret \d+\. \p{L}+ kl\./u)).toBeTruthy()
    expect(screen.getByText('Ingen gemte rapporter i perioden')).toBeTruthy()
    expect(screen.queryByText(new RegExp(`${EMPTY}|0 rapporter`))).toBeNull()
  })
})

test('a flag does not clear the offline banner', async () => {
  await app.reportByOther()
  await app.openApp()
  await app.expectMarkers('unverified')
  phone.network.failNext(LIST)
  await app.tap('Opdatér kortet')
  await app.see(OFFLINE)

  await app.tapMarker('unverified')
  await app.flagOpenReport()
  await app.see('Tak – markeret')
  await app.tap('Luk')
  expect(screen.getByText(OFFLINE)).toBeTruthy()
})

test('a refresh that is under way when a flag is sent still arrives', async () => {
  await app.reportByOther()
  await app.openApp()
  await app.expectMarkers('unverified')
  const release = phone.network.stallNext(LIST)
  await app.tap('Opdatér kortet')

  await app.tapMarker('unverified')
  await app.flagOpenReport()
  await app.see('Tak – markeret')
  await app.reportByOther({ lat: 55.2 })
  release()
  await app.see('2 rapporter de seneste 7 dage')
})

test('"Se på kortet" gives one’s own report a ringed marker of its own, while the list hangs', async () => {
  const { lat, lng } = phone.location.position
  await app.reportByOther({ lat: lat + 0.009, lng })
  await app.startReport()
  phone.network.stallNext(LIST)
  await app.send()
  await app.tap('Se på kortet')

  await app.expectMarkers('unverified', 'unverified')
  expect(
    app
      .drawnMarkers()
      .map(({ isSelected }) => isSelected)
      .sort()
  ).toEqual([false, true])
  expect(app.drawnMarkers().filter(({ isNew }) => isNew)).toEqual([])
})

test('the view of one’s own report is not stored, and ends when the tab is left', async () => {
  await app.openApp()
  await app.moveMapTo({ lat: 55.5, lng: 11.8 }, 9)
  const before = phone.camera
  await app.openForm()
  await app.takeFix()
  await app.send()
  await app.tap('Se på kortet')
  await app.expectMarkers('unverified')
  await app.tap('Zoom ud')
  await app.returnToApp()
  expect(app.storedText()).toContain('"lat":55.5,"lng":11.8')

  await app.openTab('Info')
  await app.openTab('Kort')
  expect(phone.camera.center.longitude).toBeCloseTo(before.center.longitude)
  await app.moveMapTo(phone.location.position, 11)
  expect(app.drawnMarkers()).toMatchObject([{ isSelected: false }])
})

test('a tapped territory is highlighted and named until it leaves the view', async () => {
  const outline = () => screen.getByTestId('territory-oksboel').props.strokeWidth
  await app.openApp()
  expect(screen.queryAllByTestId(/^territory-/)).toHaveLength(0)

  await app.toggle('Revirer')
  const plain = outline()
  fireEvent.press(screen.getByTestId('territory-oksboel'))
  await app.see('omtrentligt område')
  expect(outline()).toBeGreaterThan(plain)

  const { centre } = territories.features.find(({ id }) => id === 'oksboel').properties
  await app.moveMapTo(centre, 13)
  expect(screen.getByText('Oksbøl')).toBeTruthy()
  await app.moveMapTo({ lat: 57, lng: 10 }, 9)
  expect([screen.queryByText('Oksbøl'), outline()]).toEqual([null, plain])
})

test('switching territories off removes them and the name', async () => {
  await app.openApp()
  await app.toggle('Revirer')
  fireEvent.press(screen.getByTestId('territory-oksboel'))
  await app.see('Oksbøl')

  await app.toggle('Revirer')
  expect(screen.queryAllByTestId(/^territory-/)).toHaveLength(0)
  expect(screen.queryByText('Oksbøl')).toBeNull()
})

test('with no Maps key a notice stands in for the map, and the list and reporting work', async () => {
  await app.reportByOther()
  Object.assign(phone.buildSettings, { GOOGLE_MAPS_KEY_ANDROID: '', GOOGLE_MAPS_KEY_IOS: '' })
  await app.openApp()
  await app.see('Kortet kan ikke vises')
  expect(phone.renders.map).toBe(0)
  await app.tap('Liste')
  await app.see('1 rapport i udsnittet')

  await app.openForm()
  await app.takeFix()
  await app.send()
})
