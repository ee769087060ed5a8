import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useAppTheme } from '../styles'

export function Icon({ name, color = 'onSurfaceVariant', size = 24 }) {
  const { colors } = useAppTheme()

  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />
}
