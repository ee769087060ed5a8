import { ActivityIndicator } from 'react-native'

import { useAppTheme } from '../styles'

// Hidden from screen readers, since the control around it is marked as busy.
export function Spinner({ color }) {
  const { colors } = useAppTheme()

  return <ActivityIndicator color={colors[color]} aria-hidden />
}
