import { act, fireEvent, screen } from '@testing-library/react-native'
import dayjs from 'dayjs'
import { Platform } from 'react-native'

import { clamp } from '../../src/tools/numbers'
import { internals } from './deviceState'

const join = (day, time) =>
  dayjs(`${dayjs(day).format('YYYY-MM-DD')}T${dayjs(time).format('HH:mm')}`).valueOf()

// Android's dialogs each change their own half of the value that they were opened with.
const dialog = (action, timestampFor) => ({
  open: options =>
    new Promise(resolve => {
      if (internals.dialog) throw new Error('A dialog is open already')
      internals.dialog = time => {
        internals.dialog = null
        resolve(
          time === null
            ? { action: 'dismissedAction' }
            : { action, timestamp: timestampFor(time, options) }
        )
      }
    })
})

export const dateDialog = dialog('dateSetAction', (time, { value, minimumDate, maximumDate }) =>
  join(clamp(time, minimumDate, maximumDate), value)
)

// This one knows no limits.
export const timeDialog = dialog('timeSetAction', (time, { value }) => join(value, time))

// Answers one of Android's two dialogs.
export const answerTimeDialog = time => act(async () => internals.dialog(time))

export const dismissTimeDialog = () => answerTimeDialog(null)

export const chooseTime = Platform.select({
  async android(time) {
    await answerTimeDialog(time)
    await answerTimeDialog(time)
  },

  // The wheels roll back from a time beyond their limits.
  async ios(time) {
    const spinner = screen.UNSAFE_getByType('RNDateTimePicker')
    const timestamp = clamp(time, spinner.props.minimumDate, spinner.props.maximumDate)
    await act(async () => fireEvent(spinner, 'change', { nativeEvent: { timestamp } }))
  }
})
