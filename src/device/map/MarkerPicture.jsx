import { Image, Text, View } from 'react-native'

import { MARKER_IMAGES, useStyles } from '../../styles'

import { countFontSize, PAD_BORDER, shapeOf } from './markerShapes'

// One report's symbol, or a group's pad and toes. `onSymbolLoad` is called once for each symbol.
export function MarkerPicture({ count, appearances, onSymbolLoad }) {
  const styles = useStyles(makeStyles)

  const { width, height, pad, symbols } = shapeOf(count, appearances)

  return (
    <View style={{ width, height }}>
      {pad && (
        <View style={[styles.pad, pad]}>
          <Text allowFontScaling={false} style={[styles.count, { fontSize: countFontSize(count) }]}>
            {count}
          </Text>
        </View>
      )}
      {/* Android fades an image in, and the map would keep a half-faded picture. */}
      {appearances.map((appearance, index) => (
        <Image
          key={appearance}
          source={MARKER_IMAGES[appearance]}
          fadeDuration={0}
          style={symbols[index]}
          onLoad={onSymbolLoad}
        />
      ))}
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  pad: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 99,
    borderWidth: PAD_BORDER,
    borderColor: colors.onGroup,
    backgroundColor: colors.group
  },
  count: { color: colors.onGroup, fontWeight: '700' }
})
