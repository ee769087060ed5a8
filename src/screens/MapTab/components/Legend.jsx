import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { APPEARANCES } from '../../../../rules/status'
import { MarkerArt, NewTag, OwnPositionDot } from '../../../device/map'
import { useStyles } from '../../../styles'
import { AppText, MarkerIcon } from '../../../ui'

const SYMBOL_SIZE = 26
const EXAMPLE_GROUP = { count: 6, appearances: ['unverified', 'disputed'] }

// A strip above the map, so that it covers nothing and the overview is fitted below it.
export function Legend() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const entries = [
    ...APPEARANCES.map(appearance => ({
      symbol: <MarkerIcon appearance={appearance} size={SYMBOL_SIZE} />,
      text: t(`appearance.${appearance}.name`)
    })),
    { symbol: <OwnPositionDot />, scale: 0.75, text: t('legend.ownPosition') },
    { symbol: <MarkerArt {...EXAMPLE_GROUP} />, scale: 0.5, text: t('legend.group') },
    { symbol: <View style={styles.territory} />, text: t('legend.territory') },
    { symbol: <NewTag />, text: t('legend.new') }
  ]

  return (
    <View testID="legend" style={styles.root}>
      {entries.map(({ symbol, scale = 1, text }) => (
        <View key={text} style={styles.entry}>
          <View aria-hidden style={[styles.symbol, { transform: [{ scale }] }]}>
            {symbol}
          </View>
          <AppText variant="caption">{text}</AppText>
        </View>
      ))}
    </View>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: unit * 0.75,
    paddingVertical: unit / 4,
    paddingLeft: insets.left + unit / 2,
    paddingRight: insets.right,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: unit / 4 },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  },
  territory: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.territory,
    backgroundColor: `${colors.territory}26`
  }
})
