import { ActivityIndicator } from 'react-native'

import { useLook } from '../styles'

// Stands in for an icon; the control around it says what is going on.
export function Spinner({ color }) {
  const { colors } = useLook()

  return <ActivityIndicator color={colors[color]} aria-hidden />
}
