import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { APPEARANCES } from '../../../../rules/status'
import { MarkerArt, NewTag, OwnPositionDot } from '../../../device/map'
import { useStyles } from '../../../styles'
import { AppText, MarkerIcon, RoundButton } from '../../../ui'

const EXAMPLE_GROUP = { count: 6, appearances: ['unverified', 'disputed'] }

export function Legend({ onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const entries = [
    ...APPEARANCES.map(appearance => ({
      symbol: <MarkerIcon appearance={appearance} size={30} />,
      text: t(`appearance.${appearance}.name`)
    })),
    { symbol: <MarkerArt {...EXAMPLE_GROUP} />, text: t('legend.group') },
    { symbol: <NewTag />, text: t('legend.new') },
    { symbol: <View style={styles.territory} />, text: t('legend.territory') },
    { symbol: <OwnPositionDot />, text: t('legend.ownPosition') }
  ]

  return (
    <View testID="legend" style={styles.root}>
      <View style={styles.header}>
        <AppText variant="subhead" color="primary" role="heading" style={styles.text}>
          {t('map.legend')}
        </AppText>
        <RoundButton icon="close" label={t('legend.close')} onPress={onClose} />
      </View>
      {entries.map(({ symbol, text }) => (
        <View key={text} style={styles.entry}>
          <View aria-hidden style={styles.symbol}>
            {symbol}
          </View>
          <AppText variant="caption" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const makeStyles = ({ colors, unit }) => ({
  root: {
    paddingBottom: unit,
    backgroundColor: colors.surface
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: unit * 2 },
  entry: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: unit,
    paddingHorizontal: unit
  },
  symbol: { width: 48, alignItems: 'center' },
  text: { flex: 1, paddingVertical: unit / 2 },
  territory: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.territory,
    backgroundColor: `${colors.territory}26`
  }
})
