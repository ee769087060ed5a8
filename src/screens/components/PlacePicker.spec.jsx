import { render, screen } from '@testing-library/react-native'

import { DENMARK } from '../../../rules/geography'
import * as app from '../../../test/app'
import { SIZE } from '../../../test/phone/maps'
import { phone } from '../../../test/phone/phone'
import { AppThemeProvider } from '../../styles'
import { boundsOfView } from '../../tools/mercator'

import { PlacePicker } from './PlacePicker'

const near = ({ lat, lng, zoom }) => ({
  lat: expect.closeTo(lat, 6),
  lng: expect.closeTo(lng, 6),
  zoom: expect.closeTo(zoom, 6)
})

function renderPicker(startView, props) {
  const views = []
  render(<PlacePicker startView={startView} onChange={view => views.push(view)} {...props} />, {
    wrapper: AppThemeProvider
  })
  return views
}

test('it starts on all of Denmark', async () => {
  const views = renderPicker()
  await app.layOutMap()

  const { south, north, west, east } = boundsOfView(views.at(-1), SIZE)
  expect([south < DENMARK.south, north > DENMARK.north]).toEqual([true, true])
  expect([west < DENMARK.west, east > DENMARK.east]).toEqual([true, true])
})

test('it reports the point under the crosshair, and zooming does not move that point', async () => {
  const views = renderPicker({ lat: 56, lng: 9, zoom: 12 })
  await app.layOutMap()
  expect(views.at(-1)).toEqual(near({ lat: 56, lng: 9, zoom: 12 }))

  await phone.moveMap({ center: { latitude: 57.1, longitude: 9.9 }, zoom: 6 })
  for (let zoom = 7; zoom <= 13; zoom++) {
    await app.tap('Zoom ind')
    expect(views.at(-1)).toEqual(near({ lat: 57.1, lng: 9.9, zoom }))
  }
  expect(app.button('Zoom ind')).toBeDisabled()
})

test('a drag past the southern limit is corrected once', async () => {
  const views = renderPicker()
  await app.layOutMap()
  views.length = 0

  await phone.moveMap({ center: { latitude: 52.5, longitude: 10 }, zoom: 6 })
  expect(phone.camera.center.latitude).toBeCloseTo(54.45)
  expect(views.length).toBeLessThanOrEqual(2)
})

test.each([
  ['a drag that ends where it began', () => phone.moveMap({})],
  ['a drag out of Denmark', () => app.moveMapTo({ lat: 50, lng: 9 }, 8)],
  ['a zoom button', () => app.tap('Zoom ind')]
])('%s is announced, and followed by a point', async (_, move) => {
  const events = []
  renderPicker(undefined, {
    onMoveStart: () => events.push('start'),
    onChange: () => events.push('point')
  })
  await app.layOutMap()
  events.length = 0

  await move()
  expect(events).toContain('start')
  expect(events.at(-1)).toBe('point')
})

test('with no Maps key it shows a notice and reports no place', () => {
  Object.assign(phone.buildSettings, { GOOGLE_MAPS_KEY_ANDROID: '', GOOGLE_MAPS_KEY_IOS: '' })
  const views = renderPicker()

  expect(screen.getByText('Kortet kan ikke vises')).toBeTruthy()
  expect([views, phone.renders.map]).toEqual([[], 0])
})
