import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../styles'

import { ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { AppModal } from './DoubleTapGuard'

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
  const styles = useStyles(makeStyles)

  return (
    <AppModal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.card} onAccessibilityEscape={onCancel}>
          {/* A dialog that asks the next question starts at its top. */}
          <ScrollView key={title} tabIndex={0} contentContainerStyle={styles.texts}>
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
            {confirmLabel && (
              <ActionButton
                mode={isDestructive ? 'dangerText' : 'text'}
                label={confirmLabel}
                disabled={confirmDisabled}
                onPress={onConfirm}
              />
            )}
          </View>
        </View>
      </View>
    </AppModal>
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
