import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Image } from 'react-native'

import { SIZE } from '../phone/maps'
import { phone } from '../phone/phone'

import { choose, tap } from './app'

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

// What each marker's picture holds, as `{ count, appearances, isNew, isSelected }`.
export const drawnMarkers = () =>
  screen.queryAllByTestId(/^marker-[a-zA-Z]+$/, { includeHiddenElements: true }).map(marker => {
    const inside = { includeHiddenElements: true }
    const { image } = marker.props
    const sources = image ? [image] : marker.findAllByType(Image).map(({ props }) => props.source)
    return {
      count: Number(within(marker).queryByText(/^\d+$/, inside)?.props.children ?? 1),
      appearances: sources.map(({ testUri }) => testUri.match(/(\w+)\.png$/)[1]),
      isNew: within(marker).queryByText('NY', inside) !== null,
      isSelected: within(marker).queryByTestId('selection-ring', inside) !== null
    }
  })

// What a screen reader says of each row of the open list.
export const rows = () =>
  screen.queryAllByTestId('report-row').map(row => row.props.accessibilityLabel)

export const moveMapTo = ({ lat, lng }, zoom) =>
  phone.moveMap({ center: { latitude: lat, longitude: lng }, zoom })

export async function tapMarker(appearance) {
  const [marker] = await screen.findAllByTestId(`marker-${appearance}`)
  await act(async () => fireEvent.press(marker))
}

export async function flagOpenReport(reason = 'Virker forkert') {
  await tap('Sæt spørgsmålstegn')
  await choose(reason)
  await tap('Ja, markér')
}

export async function chooseType(name) {
  await tap(/^Type: /)
  await choose(name)
}
