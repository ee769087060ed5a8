import { createContext, useContext, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import BottomSheet from 'react-native-raw-bottom-sheet'

import { useStyles } from '../../../styles'
import { ActionButton, AppText, DOUBLE_TAP_MS, Hint, RoundButton } from '../../../ui'

const SetCoveredContext = createContext()
const SetSettledPageContext = createContext()

// A button whose press puts other controls in its place, which a double tap must not reach.
export function SheetButton({ onPress, ...props }) {
  const setSettledPage = useContext(SetSettledPageContext)
  const handlePress = () => {
    setSettledPage(null)
    onPress()
  }

  return <ActionButton {...props} onPress={handlePress} />
}

// Wraps a dialog or photo that opens over a Sheet, which a keyboard must not reach meanwhile.
export function OverSheet({ children }) {
  const setIsCovered = useContext(SetCoveredContext)
  useEffect(() => {
    setIsCovered(true)
    return () => setIsCovered(false)
  }, [setIsCovered])

  return children
}

// A bottom sheet that is open while it is mounted. `page` names what it shows, if that can change.
export function Sheet({
  title,
  label = title,
  subtitle,
  leading,
  page = 'only',
  maxHeight = '88%',
  hasBackdrop,
  onRequestClose,
  onClose,
  children
}) {
  const { t } = useTranslation()
  const sheet = useRef(null)
  const [settledPage, setSettledPage] = useState(null)
  const [isCovered, setIsCovered] = useState(false)
  const styles = useStyles(makeStyles)

  useEffect(() => {
    sheet.current.open()
  }, [])

  // The second half of a double tap must not close or press what the first half opened.
  const isGuarded = settledPage !== page
  useEffect(() => {
    if (!isGuarded) return
    const timer = setTimeout(() => setSettledPage(page), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [page, isGuarded])

  return (
    // The library can only animate to a fixed height, so the sheet fades in at its content's height.
    <BottomSheet
      ref={sheet}
      draggable
      closeOnPressMask={!isGuarded}
      openDuration={0}
      closeDuration={0}
      customStyles={{
        wrapper: hasBackdrop ? styles.backdrop : styles.clear,
        container: [styles.container, { maxHeight }],
        draggableIcon: styles.handle
      }}
      customModalProps={{
        'aria-label': label,
        inert: isCovered,
        animationType: 'fade',
        onRequestClose: onRequestClose ?? onClose
      }}
      onClose={onClose}
    >
      <View style={styles.header} onAccessibilityEscape={onClose}>
        {leading}
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {subtitle && <Hint variant="caption">{subtitle}</Hint>}
        </View>
        <RoundButton
          icon="close"
          label={t('general.close')}
          disabled={isGuarded}
          onPress={onClose}
        />
      </View>
      <SetCoveredContext value={setIsCovered}>
        <SetSettledPageContext value={setSettledPage}>{children}</SetSettledPageContext>
      </SetCoveredContext>
      {isGuarded && (
        <View testID="sheet-guard" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </BottomSheet>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  clear: { backgroundColor: 'transparent' },
  container: {
    height: 'auto',
    maxWidth: 640,
    alignSelf: 'center',
    paddingBottom: insets.bottom,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}, 0 -2px 16px #00000040`
  },
  handle: { marginBottom: 0, backgroundColor: colors.outline },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: unit,
    paddingVertical: unit / 2,
    paddingLeft: unit * 1.25,
    paddingRight: unit
  },
  titles: { flex: 1, paddingLeft: unit * 0.75 }
})
