import { useEffect, useState } from 'react'
import { Modal, ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../styles'

import { ActionButton } from './ActionButton'
import { AppText } from './AppText'

// Long enough that the second half of a double tap cannot confirm what the first half asked.
const ARMING_MS = 400

// A Modal of its own, since Paper's dialog would open underneath the marker sheet.
export function ConfirmDialog({ title, text, cancelLabel, confirmLabel, onCancel, onConfirm }) {
  const { t } = useTranslation()
  const [isArmed, setIsArmed] = useState(false)
  const styles = useStyles(makeStyles)

  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), ARMING_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.card} onAccessibilityEscape={onCancel}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.texts}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <AppText>{text}</AppText>
          </ScrollView>
          <View style={styles.buttons}>
            <ActionButton
              mode="text"
              label={cancelLabel ?? t('general.cancel')}
              onPress={onCancel}
            />
            <ActionButton
              mode="dangerText"
              label={confirmLabel}
              disabled={!isArmed}
              onPress={onConfirm}
            />
          </View>
        </View>
      </View>
    </Modal>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: unit * 1.5,
    paddingTop: insets.top + unit * 2,
    paddingBottom: insets.bottom + unit * 2,
    backgroundColor: colors.backdrop
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: 24,
    backgroundColor: colors.surface
  },
  texts: { gap: unit * 1.5, padding: unit * 2.5, paddingBottom: unit },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: unit
  }
})
