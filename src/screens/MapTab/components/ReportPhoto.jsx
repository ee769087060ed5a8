import { useState } from 'react'
import { Image, Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { photoAddress } from '../../../store/reports'
import { useStyles } from '../../../styles'
import { ActionButton, Icon, Notice } from '../../../ui'
import { PhotoViewer } from '../../components/PhotoViewer'

import { OverSheet } from './Sheet'

// The small copy comes first; the large one is fetched only for those who ask for it.
export function ReportPhoto({ report }) {
  const { t } = useTranslation()
  const [hasFailed, setHasFailed] = useState(false)
  const [isEnlarged, setIsEnlarged] = useState(false)
  const styles = useStyles(makeStyles)

  const smallUri = photoAddress(report, 'small')

  return (
    <>
      {hasFailed ? (
        <Notice tone="warning" icon="image-off-outline" text={t('photoViewer.failed')}>
          <ActionButton label={t('general.retry')} onPress={() => setHasFailed(false)} />
        </Notice>
      ) : (
        <Pressable
          role="button"
          aria-label={t('sheet.openPhoto')}
          style={({ pressed }) => pressed && styles.pressed}
          onPress={() => setIsEnlarged(true)}
        >
          <Image
            testID="small-photo"
            source={{ uri: smallUri }}
            style={styles.small}
            onError={() => setHasFailed(true)}
          />
          <View style={styles.hint}>
            <Icon name="arrow-expand" color="onSurface" size={18} />
          </View>
        </Pressable>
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
  small: { height: 160, borderRadius: radius, backgroundColor: colors.surfaceVariant },
  pressed: { opacity: 0.7 },
  hint: {
    position: 'absolute',
    right: unit,
    bottom: unit,
    padding: 6,
    borderRadius: 15,
    backgroundColor: colors.surface
  }
})
