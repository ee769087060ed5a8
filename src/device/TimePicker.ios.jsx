import DateTimePicker from '@react-native-community/datetimepicker'

import { instantOf, wallClockOf } from '../tools/wallClock'

export function TimePicker({ value, min, max, label, onChange }) {
  const handleChange = (_, date) => onChange(instantOf(wallClockOf(date), { near: value, max }))

  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      locale="da-DK"
      accessibilityLabel={label}
      value={new Date(value)}
      minimumDate={new Date(min)}
      maximumDate={new Date(max)}
      onValueChange={handleChange}
    />
  )
}
