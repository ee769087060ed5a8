import { useState } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../../styles'

// Fills its parent, and calls `children(size)` once it has been measured.
export function MapFrame({ children }) {
  const [size, setSize] = useState(null)
  const styles = useStyles(makeStyles)

  // In a browser a covered screen measures 0, and the map must keep the size that it had.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)

  return (
    <View testID="map-frame" style={styles.root} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.sea }
})
