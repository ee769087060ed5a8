import { fireEvent, screen } from '@testing-library/react-native'
import { Image, Platform } from 'react-native'
import PagerView from 'react-native-pager-view'

import { isInDenmark, metresBetween } from '../../../rules/geography'
import * as app from '../../../test/app'
import { SIZE } from '../../../test/phone/maps'
import { phone } from '../../../test/phone/phone'
import { makePhoto } from '../../../test/photos'
import { JUTLAND } from '../../../test/server/install'
import { project } from '../../tools/mercator'

const HIDDEN_TOO = { includeHiddenElements: true }

const verified = async () => ({
  photo: await makePhoto(),
  exifLat: JUTLAND.lat,
  exifLng: JUTLAND.lng,
  exifTakenAt: Date.now()
})
const kill = async () => ({ kind: 'kill', photo: await makePhoto() })
const nativeMarker = () => screen.getByTestId(/^marker-[a-zA-Z]+$/, HIDDEN_TOO)
const centre = () => ({ lat: phone.camera.center.latitude, lng: phone.camera.center.longitude })

test.each([
  ['unverified', 'disputed', async () => ({})],
  ['verified', 'disputed', verified],
  ['kill', 'disputedKill', kill]
])('the third flag makes a new %s marker %s, before any refresh', async (before, after, fields) => {
  await app.flagByOthers((await app.reportByOther(await fields())).id, 2)
  await app.openApp()
  await app.tapMarker(before)
  const old = nativeMarker()
  expect(app.drawnMarkers()).toMatchObject([{ appearances: [before] }])
  phone.network.stallNext('GET /reports')

  await app.flagOpenReport()
  await app.see('Tak – markeret')
  await app.see('Flere brugere har sat spørgsmålstegn ved denne rapport.')

  // Google's map keeps a marker's picture, so the red one must be another marker.
  expect(nativeMarker() === old).toBe(false)
  expect(app.drawnMarkers()).toMatchObject([{ appearances: [after] }])
  expect(nativeMarker().props.title).toMatch(/omstridt, ca\. \d+ km \S+ for \S+, kl\. /)

  await app.tap('Luk')
  expect(app.drawnMarkers()).toMatchObject([{ appearances: [after], isSelected: false }])
})

test('a group shows its count and each appearance, and is redrawn when one turns red', async () => {
  const { id } = await app.reportByOther()
  for (const fields of [{}, await verified(), await kill()]) await app.reportByOther(fields)
  await app.openApp()
  await app.expectMarkers('group')
  const old = nativeMarker()
  expect(app.drawnMarkers()).toMatchObject([
    { count: 4, appearances: ['unverified', 'verified', 'kill'] }
  ])

  await app.flagByOthers(id, 3)
  await app.tap('Opdatér kortet')
  await screen.findByRole('button', { name: 'Opdatér kortet', busy: false })
  expect(nativeMarker() === old).toBe(false)
  expect(app.drawnMarkers()).toMatchObject([
    { count: 4, appearances: ['unverified', 'verified', 'kill', 'disputed'] }
  ])
  expect(nativeMarker().props.title).toMatch(
    /^4 rapporter, ca\. \d+ km .*Aflivning; Observation, omstridt$/
  )
})

test('a group is pictured anew once its last toe has loaded, and then left alone', async () => {
  for (const fields of [{}, await kill()]) await app.reportByOther(fields)
  await app.openApp()
  await app.expectMarkers('group')
  const [first, last] = nativeMarker().findAllByType(Image)

  await app.withFastClock(async advance => {
    fireEvent(first, 'load')
    await advance(2000)
    expect(nativeMarker().props).toMatchObject({ snapshots: 0, tracksViewChanges: true })
    fireEvent(last, 'load')
    await advance(2000)
    expect(nativeMarker().props).toMatchObject({ snapshots: 2, tracksViewChanges: false })
  })
})

test('a refresh that reorders the list leaves the markers in their order', async () => {
  const reports = []
  for (const lng of [8.5, 11.5, 14.9]) reports.push(await app.reportByOther({ lat: 55.2, lng }))
  await app.openApp()
  await app.expectMarkers('unverified', 'unverified', 'unverified')
  const order = () => app.markers().map(({ props }) => props.coordinate)
  const before = order()

  await app.flagByOthers(reports[1].id, 3)
  await app.tap('Opdatér kortet')
  await app.expectMarkers('unverified', 'disputed', 'unverified')
  expect(order()).toEqual(before)
})

test('a tap on a group zooms in until its reports are apart', async () => {
  await app.reportByOther()
  await app.reportByOther({ lat: JUTLAND.lat + 0.1 })
  await app.openApp()

  await app.tapMarker('group')
  await app.expectMarkers('unverified', 'unverified')
  expect(phone.camera.zoom).toBeGreaterThan(9)
})

test('a drag keeps each marker as it is, although a phone reports its zoom inexactly', async () => {
  for (const lat of [56.2, 56.21, 56.5]) await app.reportByOther({ lat })
  await app.openApp()
  await app.moveMapTo(JUTLAND, 8)
  await app.expectMarkers('group', 'unverified')
  const rendersBefore = phone.renders.markers

  await app.moveMapTo({ lat: 56.9, lng: 7.96 }, 7.99)
  expect([app.markers().length, phone.renders.markers]).toEqual([2, rendersBefore])
})

test('the open report is ringed above the sheet, and the map then returns', async () => {
  await app.reportByOther({ lat: 54.7, lng: 11.4 })
  await app.openApp()
  await app.expectMarkers('unverified')
  const [report] = await app.storedReports()
  const before = phone.camera

  await app.tapMarker('unverified')
  const [marker, middle] = [report, centre()].map(at => project(at, phone.camera.zoom))
  const sheetTop = SIZE.height - screen.getByTestId('AnimatedView').props.style.maxHeight
  const markerY = SIZE.height / 2 + marker.y - middle.y
  expect(markerY).toBeGreaterThan(30)
  expect(markerY).toBeLessThan(sheetTop - 30)
  expect(app.drawnMarkers()).toMatchObject([{ isSelected: true }])

  await app.tap('Luk')
  expect(phone.camera.center.latitude).toBeCloseTo(before.center.latitude, 6)
  expect(phone.camera.center.longitude).toBeCloseTo(before.center.longitude, 6)
})

test('a drag past the southern limit is corrected once, and Bornholm is within reach', async () => {
  await app.openApp()
  await app.see('Ingen observationer i perioden')

  const rendersBefore = phone.renders.map
  await app.moveMapTo({ lat: 52.5, lng: 13.4 }, 6)
  expect(centre().lat).toBeCloseTo(54.45)
  expect(phone.renders.map - rendersBefore).toBeLessThan(5)

  const bornholm = { lat: 55.06, lng: 15.14 }
  await app.moveMapTo(bornholm, 2)
  expect([centre(), phone.camera.zoom]).toEqual([bornholm, 5])
})

test('"+" goes to Jutland from the overview, and keeps the centre anywhere else', async () => {
  await app.openApp()
  await app.tap('Zoom ind')
  expect(isInDenmark(centre()) && centre().lng < 9.6).toBe(true)

  await app.moveMapTo(JUTLAND, 6)
  for (let step = 0; step < 7; step++) await app.tap('Zoom ind')
  expect(metresBetween(centre(), JUTLAND)).toBeLessThan(1)
})

test('the last "−" shows all of Denmark', async () => {
  await app.openApp()
  const overview = phone.camera
  await app.moveMapTo({ lat: 55.1, lng: 14.9 }, 8)
  for (let step = 0; step < 2; step++) await app.tap('Zoom ud')

  expect(phone.camera).toEqual(overview)
  expect(app.button('Zoom ud')).toBeDisabled()
})

test('the map is within one page of every tab, so Android’s pager keeps it attached', async () => {
  await app.openApp()
  const tabs = screen.getAllByRole('tab')
  expect(tabs).toEqual(['Kort', 'Indberet', 'Info'].map(name => screen.getByRole('tab', { name })))
  expect(tabs[0]).toBeSelected()

  const { children: pages, initialPage } = screen.UNSAFE_getByType(PagerView).props
  expect([pages.length, initialPage]).toEqual([3, 1])
})

test('on Android no map lies under a pushed screen, and it returns as it was', async () => {
  await app.reportByOther()
  await app.openApp()
  await app.moveMapTo(JUTLAND, 12)
  await app.openTab('Info')
  expect(screen.queryAllByTestId('map', HIDDEN_TOO)).toHaveLength(1)

  await app.tap(/^Privatlivspolitik/)
  expect(screen.queryAllByTestId('map', HIDDEN_TOO)).toHaveLength(Platform.OS === 'android' ? 0 : 1)

  await app.tap('Tilbage')
  await app.openTab('Kort')
  await app.expectMarkers('unverified')
  expect(metresBetween(centre(), JUTLAND)).toBeLessThan(1)
  expect(phone.camera.zoom).toBeCloseTo(12)
})
