import { createContext, useContext, useEffect, useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import BottomSheet from 'react-native-raw-bottom-sheet'

import { useStyles } from '../../../styles'
import { AppText, DoubleTapGuard, Hint, RoundButton, useShieldedSpot } from '../../../ui'

const SetInertContext = createContext()

// Wraps a dialog or photo that opens over a Sheet, which a keyboard must not reach meanwhile.
export function OverSheet({ children }) {
  const setIsInert = useContext(SetInertContext)
  useEffect(() => {
    setIsInert(true)
    return () => setIsInert(false)
  }, [setIsInert])

  return children
}

// A bottom sheet that is open while it is mounted.
export function Sheet({
  title,
  label = title,
  subtitle,
  leading,
  maxHeight = '88%',
  hasBackdrop,
  onRequestClose,
  onClose,
  children
}) {
  const { t } = useTranslation()
  // The shield against double taps cannot reach the library's backdrop.
  const isShielded = useShieldedSpot() !== null
  const [isInert, setIsInert] = useState(false)
  const styles = useStyles(makeStyles)

  return (
    // The library can only animate to a fixed height, so the sheet fades in at its content's height.
    <BottomSheet
      draggable
      closeOnPressMask={!isShielded}
      closeDuration={0}
      customStyles={{
        wrapper: hasBackdrop ? styles.backdrop : styles.clear,
        container: [styles.container, { maxHeight }],
        draggableIcon: styles.handle
      }}
      customModalProps={{
        visible: true,
        'aria-label': label,
        inert: isInert,
        animationType: 'fade',
        onRequestClose: onRequestClose ?? onClose
      }}
      onClose={onClose}
    >
      <DoubleTapGuard style={styles.content}>
        <View style={styles.header} onAccessibilityEscape={onClose}>
          {leading}
          <View style={styles.titles}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {subtitle && <Hint variant="caption">{subtitle}</Hint>}
          </View>
          <RoundButton icon="close" label={t('general.close')} onPress={onClose} />
        </View>
        <SetInertContext value={setIsInert}>{children}</SetInertContext>
      </DoubleTapGuard>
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
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}, 0 -2px 16px #00000040`
  },
  content: { flexShrink: 1, paddingBottom: insets.bottom },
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
