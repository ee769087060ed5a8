import { useState } from 'react'
import { Image, Modal, Pressable, StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { photoAddress } from '../../../store/reports'
import { useStyles } from '../../../styles'
import { ActionButton, Notice, RoundButton } from '../../../ui'

// The small copy comes first; the large one is fetched only for those who ask for it.
export function ReportPhoto({ report, isEnlarged, onEnlarge, onShrink }) {
  const { t } = useTranslation()
  const [hasFailed, setHasFailed] = useState(false)
  const styles = useStyles(makeStyles)

  const small = { uri: photoAddress(report, 'small') }

  const handleError = () => {
    if (isEnlarged) onShrink()
    setHasFailed(true)
  }

  if (hasFailed) {
    return (
      <Notice tone="warning" icon="image-off-outline" text={t('sheet.photoFailed')}>
        <ActionButton label={t('general.retry')} onPress={() => setHasFailed(false)} />
      </Notice>
    )
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('sheet.openPhoto')}
        style={({ pressed }) => pressed && styles.pressed}
        onPress={onEnlarge}
      >
        <Image testID="small-photo" source={small} style={styles.small} onError={handleError} />
      </Pressable>
      {/* Inside the sheet's own Modal, or iOS would not open it. */}
      {isEnlarged && (
        <Modal animationType="fade" aria-label={t('sheet.photo')} onRequestClose={onShrink}>
          <View style={styles.stage} onAccessibilityEscape={onShrink}>
            <Image
              aria-hidden
              source={small}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
            <Image
              alt={t('sheet.photo')}
              source={{ uri: photoAddress(report) }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
              onError={handleError}
            />
            <View style={styles.close}>
              <RoundButton raised icon="close" label={t('sheet.closePhoto')} onPress={onShrink} />
            </View>
          </View>
        </Modal>
      )}
    </>
  )
}

const makeStyles = ({ colors, unit, radius, insets }) => ({
  small: { height: 180, borderRadius: radius, backgroundColor: colors.surfaceVariant },
  pressed: { opacity: 0.7 },
  stage: { flex: 1, backgroundColor: 'black' },
  close: { position: 'absolute', top: insets.top + unit * 2, right: insets.right + unit * 2 }
})
