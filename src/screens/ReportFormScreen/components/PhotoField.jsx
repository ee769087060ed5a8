import { Image, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { describeFailure } from '../../../i18n/describe'
import { useStyles } from '../../../styles'
import { ActionButton, Hint, Notice, Section } from '../../../ui'

import { MatchPreview } from './MatchPreview'

export function PhotoField({ form, picking, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const { kind, photo } = form

  return (
    <Section title={t(`form.photo.title.${kind}`)}>
      <View style={styles.row}>
        {photo && (
          <Image
            alt={t('form.photo.thumbnail')}
            source={{ uri: photo.uri }}
            style={styles.thumbnail}
          />
        )}
        <View style={styles.buttons}>
          <ActionButton
            icon="image-outline"
            label={t(photo ? 'form.photo.replace' : 'form.photo.pick')}
            busy={picking.isPending}
            onPress={() => picking.mutate()}
          />
          {photo && (
            <ActionButton
              icon="close"
              label={t('form.photo.remove')}
              onPress={() => onChange({ photo: null })}
            />
          )}
        </View>
      </View>
      {picking.isError && (
        <Notice tone="warning" text={describeFailure('form.photo', picking.error)} />
      )}
      {photo ? (
        <MatchPreview form={form} onUseTime={observedAt => onChange({ observedAt })} />
      ) : (
        <Hint>{t('form.photo.note')}</Hint>
      )}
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
