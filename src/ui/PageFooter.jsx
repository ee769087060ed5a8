import { ScrollView, View } from 'react-native'

import { AppThemeProvider, useStyles } from '../styles'

// Stays in view under a Page. Its `children` scroll if they must, and its `action` never does.
export function PageFooter({ action, children }) {
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.root}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.notes}
      >
        <AppThemeProvider maxFontScale={1.3}>{children}</AppThemeProvider>
      </ScrollView>
      {action}
    </View>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  root: {
    maxHeight: '50%',
    gap: unit,
    paddingTop: unit,
    paddingBottom: insets.bottom + unit * 1.5,
    paddingLeft: insets.left + unit * 2,
    paddingRight: insets.right + unit * 2,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  notes: { gap: unit }
})
