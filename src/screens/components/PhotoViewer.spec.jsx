import { fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions, StyleSheet } from 'react-native'

import * as app from '../../../test/app'
import { AppThemeProvider } from '../../styles'

import { PhotoViewer } from './PhotoViewer'

const { width, height } = Dimensions.get('window')
const HIDDEN_TOO = { includeHiddenElements: true }

const zoom = () =>
  Object.assign({}, ...StyleSheet.flatten(screen.getByTestId('zoomed-photo').props.style).transform)

// Each step lists the fingers on the screen, in dp to the right of its centre.
function touch(steps, timestamp = 0) {
  const send = (name, fingers) =>
    fireEvent(screen.getByTestId('photo-stage'), name, {
      nativeEvent: {
        timestamp,
        touches: fingers.map(x => ({ pageX: width / 2 + x, pageY: height / 2 }))
      }
    })
  steps.forEach((fingers, index) => send(index === 0 ? 'responderGrant' : 'responderMove', fingers))
  send('responderRelease', [])
}

beforeEach(() => {
  render(
    <PhotoViewer
      uri="https://photos.example/large"
      placeholderUri="https://photos.example/small"
    />,
    {
      wrapper: AppThemeProvider
    }
  )
})

test('a pinch zooms around the fingers, and a drag stops at the photo’s edge', () => {
  touch([[90], [90, 110], [80, 120]])
  expect(zoom()).toMatchObject({ scale: 2, translateX: -100 })

  touch([[0], [5000]])
  expect(zoom()).toMatchObject({ scale: 2, translateX: width / 2 })
})

test('a double tap zooms in on its spot and another zooms out, but two slow taps do nothing', () => {
  for (const time of [1000, 2000]) touch([[50]], time)
  expect(zoom().scale).toBe(1)

  touch([[50]], 2200)
  expect(zoom()).toMatchObject({ scale: 3, translateX: -100 })
  for (const time of [2300, 2400]) touch([[50]], time)
  expect(zoom().scale).toBe(1)
})

test('the buttons zoom between the limits', async () => {
  expect(app.button('Formindsk fotoet')).toBeDisabled()
  for (let step = 0; step < 3; step++) await app.tap('Forstør fotoet')
  expect(app.button('Forstør fotoet')).toBeDisabled()

  await app.tap('Formindsk fotoet')
  expect(zoom().scale).toBe(4)
})

test('it says that it is loading, and takes the photo’s shape from the load itself', () => {
  expect(screen.getByText('Henter fotoet …')).toBeTruthy()
  const photo = screen.getByTestId('full-photo')
  fireEvent(photo, 'load', { nativeEvent: { source: { width: 100, height: 1000 } } })
  fireEvent(photo, 'loadEnd')
  expect(screen.queryByText('Henter fotoet …')).toBeNull()

  // At twice its size, so narrow a photo still has no room to move sideways.
  touch([[90], [90, 110], [80, 120]])
  expect(zoom().scale).toBe(2)
  expect(zoom().translateX).toBeCloseTo(0)
})

test('if the large copy fails, the small one stays and the large can be tried again', async () => {
  fireEvent(screen.getByTestId('full-photo'), 'error')
  await app.see(/Du ser en mindre udgave/)
  expect(screen.getByTestId('placeholder-photo', HIDDEN_TOO)).toBeTruthy()

  await app.tap('Prøv igen')
  expect(screen.getByTestId('full-photo')).toBeTruthy()
})
