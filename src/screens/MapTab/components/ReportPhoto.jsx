import { useState } from 'react'
import { Image, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { photoAddress } from '../../../store/reports'
import { useStyles } from '../../../styles'
import { ActionButton, Hint, Icon, Notice, Spinner, Touchable } from '../../../ui'
import { PhotoViewer } from '../../components/PhotoViewer'

import { OverSheet } from './Sheet'

// The small copy comes first; the large one is fetched only for those who ask for it.
export function ReportPhoto({ report }) {
  const { t } = useTranslation()
  const [status, setStatus] = useState('loading')
  const [isEnlarged, setIsEnlarged] = useState(false)
  const styles = useStyles(makeStyles)

  const smallUri = photoAddress(report, 'small')

  return (
    <>
      {status === 'failed' ? (
        <Notice tone="warning" icon="image-off-outline" text={t('photoViewer.failed')}>
          <ActionButton label={t('general.retry')} onPress={() => setStatus('loading')} />
        </Notice>
      ) : (
        <Touchable
          borderless
          role="button"
          aria-label={t('sheet.openPhoto')}
          aria-busy={status === 'loading'}
          style={styles.frame}
          onPress={() => setIsEnlarged(true)}
        >
          <View>
            <Image
              testID="small-photo"
              source={{ uri: smallUri }}
              style={styles.small}
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
            />
            {status === 'loading' ? (
              <View style={styles.loading}>
                <Spinner color="primary" />
                <Hint>{t('photoViewer.loading')}</Hint>
              </View>
            ) : (
              <View style={styles.hint}>
                <Icon name="arrow-expand" color="onSurface" size={18} />
              </View>
            )}
          </View>
        </Touchable>
      )}
      {isEnlarged && (
        <OverSheet>
          <PhotoViewer
            uri={photoAddress(report)}
            placeholderUri={smallUri}
            onClose={() => setIsEnlarged(false)}
          />
        </OverSheet>
      )}
    </>
  )
}

const makeStyles = ({ colors, unit, radius }) => ({
  frame: { borderRadius: radius, backgroundColor: colors.surfaceVariant },
  small: { height: 160 },
  loading: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: unit
  },
  hint: {
    position: 'absolute',
    right: unit,
    bottom: unit,
    padding: 6,
    borderRadius: 15,
    backgroundColor: colors.surface
  }
})
