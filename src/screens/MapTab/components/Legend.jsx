import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { APPEARANCES } from '../../../../rules/status'
import { MarkerArt, NewTag, OwnPositionDot } from '../../../device/map'
import { useStyles } from '../../../styles'
import { AppText, MarkerIcon, RoundButton } from '../../../ui'

const EXAMPLE_GROUP = { count: 6, appearances: ['unverified', 'disputed'] }

// A strip above the map, so that it covers nothing and the overview is fitted below it.
export function Legend({ onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const entries = [
    ...APPEARANCES.map(appearance => ({
      symbol: <MarkerIcon appearance={appearance} size={28} />,
      text: t(`appearance.${appearance}.name`)
    })),
    { symbol: <NewTag />, text: t('legend.new') },
    { symbol: <View style={styles.territory} />, text: t('legend.territory') },
    { symbol: <OwnPositionDot />, text: t('legend.ownPosition') }
  ]
  const pairs = entries.flatMap((_, index) => (index % 2 ? [] : [entries.slice(index, index + 2)]))
  const group = { symbol: <MarkerArt {...EXAMPLE_GROUP} />, text: t('legend.group') }

  return (
    <View testID="legend" style={styles.root}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        role="group"
        aria-label={t('map.legend')}
        contentContainerStyle={styles.columns}
      >
        {[...pairs, [group]].map(column => (
          <View key={column[0].text}>
            {column.map(({ symbol, text }) => (
              <View key={text} style={styles.entry}>
                <View aria-hidden style={styles.symbol}>
                  {symbol}
                </View>
                <AppText variant="caption">{text}</AppText>
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
      <RoundButton icon="close" label={t('legend.close')} onPress={onClose} />
    </View>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: insets.left,
    paddingRight: insets.right + unit,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  columns: { alignItems: 'center', gap: unit, paddingHorizontal: unit / 2 },
  entry: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: unit / 4 },
  symbol: { minWidth: 32, alignItems: 'center' },
  territory: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.territory,
    backgroundColor: `${colors.territory}26`
  }
})
