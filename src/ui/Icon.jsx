import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useLook } from '../styles'

export function Icon({ name, color = 'onSurfaceVariant', size = 24 }) {
  const { colors } = useLook()

  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />
}
