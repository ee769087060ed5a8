import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { SIZE } from '../phone/maps'

import { tap } from './app'

// Nothing is measured in these tests, so a map on a newly opened screen must be given its size.
export async function layOutMap() {
  const frame = await screen.findByTestId('map-frame')
  await act(async () => fireEvent(frame, 'layout', { nativeEvent: { layout: SIZE } }))
}

export const markers = (appearance = '[a-zA-Z]+') =>
  screen.queryAllByTestId(new RegExp(`^marker-${appearance}$`))

export const expectMarkers = (...appearances) =>
  waitFor(() =>
    expect(
      markers()
        .map(({ props }) => props.testID.replace('marker-', ''))
        .sort()
    ).toEqual(appearances.sort())
  )

export async function tapMarker(appearance) {
  const [marker] = await screen.findAllByTestId(`marker-${appearance}`)
  await act(async () => fireEvent.press(marker))
}

export async function flagOpenReport() {
  await tap('Sæt spørgsmålstegn')
  await tap('Ja, markér')
}
