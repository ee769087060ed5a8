import { useState } from 'react'
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppThemeProvider, useStyles } from '../../styles'
import { ActionButton, AppModal, Notice, RoundButton } from '../../ui'
import { usePhotoZoom } from '../hooks/usePhotoZoom'

// A photo in full screen. The small copy at `placeholderUri` shows until the one at `uri` has
// loaded, and stays if that fails. On iOS, render it inside any Modal that is already open.
export function PhotoViewer({ uri, placeholderUri, onClose }) {
  const { t } = useTranslation()
  const [hasFailed, setHasFailed] = useState(false)
  const [isLoading, setIsLoading] = useState(true)
  const [aspectRatio, setAspectRatio] = useState(1)
  const zoom = usePhotoZoom(useWindowDimensions(), aspectRatio)
  const styles = useStyles(makeStyles)

  const photoProps = photoUri => ({
    source: { uri: photoUri },
    resizeMode: 'contain',
    // Android would otherwise decode no more pixels than fit the screen.
    resizeMethod: 'none',
    style: StyleSheet.absoluteFill,
    onLoad: ({ nativeEvent: { source } }) => setAspectRatio(source.width / source.height)
  })

  const handleRetry = () => {
    setHasFailed(false)
    setIsLoading(true)
  }

  return (
    <AppModal aria-label={t('photoViewer.photo')} onRequestClose={onClose}>
      <View style={styles.root} onAccessibilityEscape={onClose}>
        <View testID="photo-stage" style={styles.stage} {...zoom.handlers}>
          <View testID="zoomed-photo" style={[styles.photo, { transform: zoom.transform }]}>
            {placeholderUri && (
              <Image aria-hidden testID="placeholder-photo" {...photoProps(placeholderUri)} />
            )}
            {!hasFailed && (
              <Image
                testID="full-photo"
                alt={t('photoViewer.photo')}
                {...photoProps(uri)}
                onError={() => setHasFailed(true)}
                onLoadEnd={() => setIsLoading(false)}
              />
            )}
          </View>
        </View>
        <View style={styles.controls}>
          <View style={styles.buttons}>
            <RoundButton raised icon="close" label={t('photoViewer.close')} onPress={onClose} />
          </View>
          <View style={styles.foot}>
            <AppThemeProvider maxFontScale={1.3}>
              {isLoading && !hasFailed && (
                <Notice icon="timer-sand" text={t('photoViewer.loading')} />
              )}
              {hasFailed && (
                <Notice
                  tone="warning"
                  icon="image-off-outline"
                  text={t(placeholderUri ? 'photoViewer.onlySmall' : 'photoViewer.failed')}
                >
                  <ActionButton label={t('general.retry')} onPress={handleRetry} />
                </Notice>
              )}
            </AppThemeProvider>
            <View style={styles.buttons}>
              <RoundButton
                raised
                repeats
                icon="magnify-minus-outline"
                label={t('photoViewer.zoomOut')}
                disabled={!zoom.canZoomOut}
                onPress={zoom.zoomOut}
              />
              <RoundButton
                raised
                repeats
                icon="magnify-plus-outline"
                label={t('photoViewer.zoomIn')}
                disabled={!zoom.canZoomIn}
                onPress={zoom.zoomIn}
              />
            </View>
          </View>
        </View>
      </View>
    </AppModal>
  )
}

const makeStyles = ({ unit, insets }) => ({
  root: { flex: 1, backgroundColor: 'black' },
  // Without `touchAction`, a browser takes the pinch and zooms the page.
  stage: { flex: 1, overflow: 'hidden', touchAction: 'none' },
  photo: { flex: 1, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    top: insets.top + unit * 2,
    bottom: insets.bottom + unit * 2,
    left: insets.left + unit * 2,
    right: insets.right + unit * 2,
    justifyContent: 'space-between',
    pointerEvents: 'box-none'
  },
  foot: { gap: unit, pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row', alignSelf: 'flex-end', gap: unit }
})
