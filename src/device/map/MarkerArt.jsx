import { StyleSheet, Text, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles'

import { MarkerPicture } from './MarkerPicture'

// How far a selected marker's ring reaches outside its box, in dp.
export const RING_MARGIN = 6

export const testIdOf = ({ count, appearances }) =>
  `marker-${count === 1 ? appearances[0] : 'group'}`

// The picture of one report or a group, with its tag and ring if it has them.
export function MarkerArt({ isNew, isSelected, ...picture }) {
  const styles = useStyles(makeStyles)

  if (!isNew && !isSelected) return <MarkerPicture {...picture} />

  return (
    <View>
      {isSelected && <View testID="selection-ring" style={styles.ring} />}
      <MarkerPicture {...picture} />
      {isNew && <NewTag style={styles.tagOnMarker} />}
    </View>
  )
}

export function NewTag({ style }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  return (
    <View testID="new-tag" style={[styles.tag, style]}>
      <Text allowFontScaling={false} style={styles.tagText}>
        {t('map.newTag')}
      </Text>
    </View>
  )
}

export function OwnPositionDot() {
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.positionHalo}>
      <View style={styles.positionDot} />
    </View>
  )
}

const circle = size => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center'
})

// In a browser a style sheet becomes classes, which are quicker to draw than inline styles.
const makeStyles = ({ colors }) =>
  StyleSheet.create({
    ring: {
      position: 'absolute',
      inset: -RING_MARGIN,
      borderRadius: 28,
      borderWidth: 3,
      borderColor: colors.primary,
      backgroundColor: `${colors.primaryContainer}CC`
    },
    tag: {
      paddingHorizontal: 4,
      borderRadius: 6,
      borderWidth: 1,
      borderColor: colors.onNewTag,
      backgroundColor: colors.newTag
    },
    tagOnMarker: { position: 'absolute', bottom: 0, alignSelf: 'center' },
    tagText: { color: colors.onNewTag, fontSize: 10, lineHeight: 11, fontWeight: '700' },
    positionHalo: { ...circle(32), backgroundColor: `${colors.position}40` },
    positionDot: {
      ...circle(16),
      borderWidth: 2,
      borderColor: colors.onGroup,
      backgroundColor: colors.position
    }
  })
