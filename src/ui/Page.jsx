import { useRef } from 'react'
import { KeyboardAvoidingView, ScrollView } from 'react-native'

import { useStyles } from '../styles'

import { ScrollIntoViewContext } from './ScrollIntoView'
import { TitleBar } from './TitleBar'

// A scrolling screen. `keepsEndInView` holds the last field clear of the keyboard while it is used.
export function Page({ title, onBack, footer, keepsEndInView, children }) {
  const styles = useStyles(makeStyles)
  const scroller = useRef(null)
  const viewportHeight = useRef(0)

  // Puts the view at the foot of the viewport, or its top at the top if it is too tall to fit.
  const scrollIntoView = view =>
    view.measureLayout(scroller.current.getInnerViewRef(), (_x, top, _width, height) => {
      const atFoot = top + height + styles.content.gap - viewportHeight.current
      scroller.current.scrollTo({ y: Math.max(0, Math.min(top, atFoot)) })
    })

  const handleResize = ({ nativeEvent: { layout } }) => {
    viewportHeight.current = layout.height
    if (keepsEndInView) scroller.current.scrollToEnd({ animated: false })
  }

  return (
    // Edge to edge, Android no longer resizes the window for the keyboard, so both phones pad.
    // With the title bar inside it, this view starts at the window's top and needs no offset.
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      {title && <TitleBar title={title} onBack={onBack} />}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={handleResize}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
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
