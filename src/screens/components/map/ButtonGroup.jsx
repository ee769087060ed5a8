import { View } from 'react-native'

import { useStyles } from '../../../styles'

// Buttons that float over the map on one rounded surface.
export function ButtonGroup({ isRow, style, ...viewProps }) {
  const styles = useStyles(makeStyles)

  return <View style={[styles.root, isRow && styles.row, style]} {...viewProps} />
}

const makeStyles = ({ colors, target }) => ({
  root: {
    borderRadius: target / 2,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}, 0 2px 6px #00000033`
  },
  row: { flexDirection: 'row' }
})
