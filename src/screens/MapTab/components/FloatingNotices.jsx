import { ScrollView, View } from 'react-native'

import { AppThemeProvider, useStyles } from '../../../styles'

// Over the top of the map and clear of its buttons. What does not fit scrolls.
export function FloatingNotices({ children }) {
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.root}>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.notices}>
        <AppThemeProvider maxFontScale={1.3}>{children}</AppThemeProvider>
      </ScrollView>
    </View>
  )
}

const makeStyles = ({ unit, insets, target }) => ({
  root: {
    position: 'absolute',
    top: unit,
    bottom: insets.bottom + target + unit * 2,
    left: insets.left + unit,
    right: insets.right + unit,
    pointerEvents: 'box-none'
  },
  scroller: { flexGrow: 0 },
  notices: { gap: unit }
})
