import { useState } from 'react'
import { Image, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { describeFailure } from '../../../i18n/describe'
import { useStyles } from '../../../styles'
import { ActionButton, Hint, Notice, ScrollIntoView, Section, Touchable } from '../../../ui'
import { PhotoViewer } from '../../components/PhotoViewer'

import { MatchPreview } from './MatchPreview'

export function PhotoField({ form, picking, onRemove, onUseTime }) {
  const { t } = useTranslation()
  const [isEnlarged, setIsEnlarged] = useState(false)
  const styles = useStyles(makeStyles)

  const { kind, photo } = form

  const handleRemove = () => {
    picking.reset()
    onRemove()
  }

  return (
    <Section title={t(`photo.title.${kind}`)}>
      <View style={styles.row}>
        {photo && (
          <Touchable
            role="button"
            aria-label={t('photo.enlarge')}
            onPress={() => setIsEnlarged(true)}
          >
            <Image aria-hidden source={{ uri: photo.uri }} style={styles.thumbnail} />
          </Touchable>
        )}
        <View style={styles.buttons}>
          <ActionButton
            icon="image-outline"
            label={t(photo ? 'photo.replace' : 'photo.pick')}
            busy={picking.isPending}
            onPress={() => picking.mutate()}
          />
          {photo && <ActionButton icon="close" label={t('photo.remove')} onPress={handleRemove} />}
        </View>
      </View>
      {picking.isError && (
        <ScrollIntoView>
          <Notice tone="warning" text={describeFailure('photo', picking.error)} />
        </ScrollIntoView>
      )}
      {photo && (
        // A draft that opens with its photo starts at the top all the same.
        <ScrollIntoView key={photo.uri} disabled={picking.isIdle}>
          <MatchPreview form={form} onUseTime={onUseTime} />
        </ScrollIntoView>
      )}
      {!photo && <Hint>{t('photo.note')}</Hint>}
      {isEnlarged && <PhotoViewer uri={photo.uri} onClose={() => setIsEnlarged(false)} />}
    </Section>
  )
}

const makeStyles = ({ colors, unit, radius, fontScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: unit * 1.5 },
  thumbnail: {
    width: 132,
    height: 104,
    borderRadius: radius,
    backgroundColor: colors.surfaceVariant
  },
  buttons: { flexGrow: 1, flexBasis: 140 * Math.min(fontScale, 1.5), gap: unit }
})
