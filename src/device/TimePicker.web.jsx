import { useState } from 'react'
import { useColorScheme } from 'react-native'

import { instantOf, wallClockOf } from '../tools/wallClock'

// Uncontrolled: a value written back while someone types would overwrite their half-typed date.
export function TimePicker({ value, min, max, label, onChange }) {
  const colorScheme = useColorScheme()
  const [firstValue] = useState(value)

  function handleChange({ target }) {
    if (target.value) onChange(instantOf(target.value, { near: value, max }))
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={wallClockOf(firstValue)}
      min={wallClockOf(min)}
      max={wallClockOf(max)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
    />
  )
}

const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  height: 48,
  paddingInline: 12,
  fontFamily: 'system-ui, sans-serif',
  fontSize: 16
}
