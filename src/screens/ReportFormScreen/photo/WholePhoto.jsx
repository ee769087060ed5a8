import { Image } from 'react-native'

import { useTranslation } from 'react-i18next'

import { photoUri } from '../../../device/photo'
import { useStyles } from '../../../styles'
import { clamp } from '../../../tools/numbers'

// A photo of a more extreme shape gets margins. Nothing is ever cut off.
const TALLEST = 9 / 16
const WIDEST = 5

export function WholePhoto({ photo }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  return (
    <Image
      accessible
      testID="whole-photo"
      role="img"
      aria-label={t('photo.yours')}
      source={{ uri: photoUri(photo) }}
      resizeMode="contain"
      style={[styles.root, { aspectRatio: clamp(photo.width / photo.height, TALLEST, WIDEST) }]}
    />
  )
}

// The corners are square, since round ones would hide a little of what is published.
const makeStyles = ({ colors }) => ({
  root: { width: '100%', backgroundColor: colors.surfaceVariant }
})
