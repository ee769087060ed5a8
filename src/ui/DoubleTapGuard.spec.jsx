import { StyleSheet } from 'react-native'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { AppThemeProvider } from '../styles'

import { ActionButton, AppModal, DoubleTapGuard, ListRow, RoundButton } from '.'

const SPOT = { pageX: 70, pageY: 500 }

let frame
const shields = () => screen.queryAllByTestId('double-tap-shield')

function Window({ children }) {
  frame = useSafeAreaFrame()
  return (
    <AppThemeProvider>
      <DoubleTapGuard>{children}</DoubleTapGuard>
    </AppThemeProvider>
  )
}

function touch() {
  const [guard] = screen.root.findAll(({ props }) => props.onStartShouldSetResponderCapture)
  expect(guard.props.onStartShouldSetResponderCapture({ nativeEvent: SPOT })).toBe(false)
}

async function show(control) {
  render(<Window>{control}</Window>)
  await act(() => jest.advanceTimersByTimeAsync(500))
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each([
  ['a button', ActionButton],
  ['a round button', RoundButton],
  ['a row', ListRow]
])('a press on %s shields its spot for a moment', async (_, Control) => {
  const onPress = jest.fn()
  await show(<Control icon="plus" label="Ja" title="Ja" onPress={onPress} />)
  touch()
  fireEvent.press(screen.getByRole('button'))

  const { marginLeft, bottom, width, height } = StyleSheet.flatten(shields()[0].props.style)
  expect(frame.width / 2 + marginLeft + width / 2).toBe(SPOT.pageX)
  expect(frame.height - bottom - height / 2).toBe(SPOT.pageY)
  expect(onPress).toHaveBeenCalledTimes(1)

  await act(() => jest.advanceTimersByTimeAsync(500))
  expect(shields()).toEqual([])
})

test('a control that repeats raises no shield', async () => {
  await show(<RoundButton repeats icon="plus" label="Flere" onPress={() => {}} />)
  touch()
  fireEvent.press(screen.getByRole('button'))

  expect(shields()).toEqual([])
})

test('a modal is shielded as it opens, also where no control opened it', async () => {
  await show(null)
  touch()
  screen.update(
    <Window>
      <AppModal />
    </Window>
  )

  expect(shields()).toHaveLength(2)
})
