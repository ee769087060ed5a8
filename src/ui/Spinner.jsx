import { ActivityIndicator } from 'react-native'

import { useAppTheme } from '../styles'

// Stands in for an icon; the control around it says what is going on.
export function Spinner({ color }) {
  const { colors } = useAppTheme()

  return <ActivityIndicator color={colors[color]} aria-hidden />
}
