import { useEffect, useEffectEvent } from 'react'

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import dayjs from 'dayjs'

import { instantOf } from '../tools/wallClock'

// Android has no combined date and time dialog, so this asks for the day and then for the time.
export function TimePicker({ value, min, max, onChange, onClose }) {
  const close = useEffectEvent(onClose)

  const finish = useEffectEvent(wallClock => {
    onChange(instantOf(wallClock, { near: value, max }))
    onClose()
  })

  const askForTime = useEffectEvent(day =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      is24Hour: true,
      onValueChange: (_, time) =>
        finish(`${dayjs(day).format('YYYY-MM-DD')}T${dayjs(time).format('HH:mm')}`),
      onDismiss: close,
      onError: close
    })
  )

  const askForDay = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      minimumDate: new Date(min),
      maximumDate: new Date(max),
      onValueChange: (_, day) => askForTime(day),
      onDismiss: close,
      onError: close
    })
  )

  useEffect(() => {
    askForDay()
  }, [])

  return null
}
