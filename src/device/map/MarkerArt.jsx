import { StyleSheet, Text, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles'

import { shapeOf } from './markerShapes'
import { MarkerSymbol } from './MarkerSymbol'

// How far a selected marker's ring reaches outside its box, in dp.
export const RING_MARGIN = 6

// By the number of digits.
const COUNT_FONT_SIZES = [16, 15, 13, 11]
const SMALLEST_FONT_SIZE = 9

// The picture of one report or a group. `onSymbolLoad` is called once for each of `appearances`.
export function MarkerArt({ count, appearances, isNew, isSelected, onSymbolLoad }) {
  const styles = useStyles(makeStyles)

  const { width, height, pad, symbols } = shapeOf(count, appearances)
  const fontSize = COUNT_FONT_SIZES[String(count).length - 1] ?? SMALLEST_FONT_SIZE

  return (
    <View style={{ width, height }}>
      {isSelected && <View testID="selection-ring" style={styles.ring} />}
      {pad && (
        <View style={[styles.pad, pad]}>
          <Text allowFontScaling={false} style={[styles.count, { fontSize }]}>
            {count}
          </Text>
        </View>
      )}
      {appearances.map((appearance, index) => (
        <MarkerSymbol
          key={index}
          appearance={appearance}
          style={symbols[index]}
          onLoad={onSymbolLoad}
        />
      ))}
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

const CENTRED = { alignItems: 'center', justifyContent: 'center' }
const circle = size => ({ width: size, height: size, borderRadius: size / 2, ...CENTRED })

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
    pad: {
      ...CENTRED,
      borderRadius: 99,
      borderWidth: 1.5,
      borderColor: colors.onGroup,
      backgroundColor: colors.group
    },
    count: { color: colors.onGroup, fontWeight: '700' },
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
