import { useRef } from 'react'
import { KeyboardAvoidingView, ScrollView } from 'react-native'

import { useStyles } from '../styles'

import { TitleBar } from './TitleBar'

// A scrolling screen. The bar is inside the keyboard's view, which so starts at the window's top
// and needs no offset. `keepsEndInView` holds a last field clear of the keyboard while it is used.
export function Page({ title, onBack, footer, keepsEndInView, children }) {
  const styles = useStyles(makeStyles)
  const scroller = useRef(null)

  const handleResize = () => {
    if (keepsEndInView) scroller.current.scrollToEnd({ animated: false })
  }

  return (
    // Edge to edge, Android no longer resizes the window for the keyboard, so both phones pad.
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      {title && <TitleBar title={title} onBack={onBack} />}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={handleResize}
      >
        {children}
      </ScrollView>
      {footer}
    </KeyboardAvoidingView>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  content: {
    gap: unit * 2.5,
    paddingTop: unit * 2,
    paddingBottom: insets.bottom + unit * 2,
    paddingLeft: insets.left + unit * 2,
    paddingRight: insets.right + unit * 2
  }
})
