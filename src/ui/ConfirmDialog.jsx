import { useEffect, useState } from 'react'
import { Modal, ScrollView, StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../styles'

import { ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { DOUBLE_TAP_MS, useDoubleTapGuardOnUnmount } from './DoubleTapGuard'

// Uses a Modal of its own, since Paper's dialog would open underneath the report sheet.
export function ConfirmDialog({
  title,
  text,
  cancelLabel,
  confirmLabel,
  confirmDisabled,
  isDestructive = true,
  onCancel,
  onConfirm,
  children
}) {
  const { t } = useTranslation()
  const [settledTitle, setSettledTitle] = useState(null)
  const styles = useStyles(makeStyles)
  useDoubleTapGuardOnUnmount()

  // The second half of a double tap must not answer what the first half asked.
  useEffect(() => {
    const timer = setTimeout(() => setSettledTitle(title), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [title])
  const isJustOpened = settledTitle !== title

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.card} onAccessibilityEscape={onCancel}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.texts}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {text && <AppText>{text}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <ActionButton
              mode="text"
              label={cancelLabel ?? t('general.cancel')}
              onPress={onCancel}
            />
            <ActionButton
              mode={isDestructive ? 'dangerText' : 'text'}
              label={confirmLabel}
              disabled={isJustOpened || confirmDisabled}
              onPress={onConfirm}
            />
          </View>
        </View>
        {isJustOpened && <View collapsable={false} style={StyleSheet.absoluteFill} />}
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
