import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles'
import { Notice } from '../../ui'

// Fills its parent, and calls `children(size)` once it has been measured.
export function MapFrame({ children }) {
  const [size, setSize] = useState(null)
  const styles = useStyles(makeStyles)

  // In a browser a screen behind another measures 0, and the map must keep the size that it had.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)

  return (
    <View testID="map-frame" style={styles.root} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  )
}

// Stands in for Google's map, which crashes the app when it has no key.
export function NoMapKeyNotice() {
  const { t } = useTranslation()

  return <Notice isStatic tone="warning" title={t('map.noKey')} text={t('map.noKeyNote')} />
}

const makeStyles = ({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.sea }
})
