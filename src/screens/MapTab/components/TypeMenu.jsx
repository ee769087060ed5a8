import { useState } from 'react'
import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { DEFAULT_FILTER, FILTER_TYPES } from '../../../../rules/filters'
import { APPEARANCES } from '../../../../rules/status'
import { MarkerArt, NewTag, OwnPositionDot } from '../../../device/map'
import { useStyles } from '../../../styles'
import { AppText, Icon, MarkerIcon, RadioRow, Section, Touchable } from '../../../ui'

import { Sheet } from './Sheet'

const SYMBOL_SIZE = 32
const EXAMPLE_GROUP = { count: 6, appearances: ['unverified', 'disputed'] }

// A chip that names the chosen type, and opens the choices with the legend below them. It is filled
// while it leaves reports out.
export function TypeMenu({ type, onChange }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const styles = useStyles(makeStyles)

  const isNarrowed = type !== DEFAULT_FILTER.type
  const color = isNarrowed ? 'onPrimary' : 'onSurface'
  const name = t(`map.types.${type}.name`)

  const handleChoose = chosen => {
    setIsOpen(false)
    onChange(chosen)
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={t('map.chosenType', { name })}
        style={styles.target}
        onPress={() => setIsOpen(true)}
      >
        <View style={[styles.chip, isNarrowed && styles.narrowed]}>
          <AppText variant="control" color={color}>
            {name}
          </AppText>
          <Icon name="menu-down" color={color} size={22} />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={t('map.type')} hasBackdrop onClose={() => setIsOpen(false)}>
          <ScrollView contentContainerStyle={styles.choices}>
            <View role="radiogroup" aria-label={t('map.type')}>
              {FILTER_TYPES.map(choice => (
                <RadioRow
                  key={choice}
                  title={t(`map.types.${choice}.name`)}
                  description={t(`map.types.${choice}.description`)}
                  isChosen={choice === type}
                  onPress={() => handleChoose(choice)}
                />
              ))}
            </View>
            <Legend />
          </ScrollView>
        </Sheet>
      )}
    </>
  )
}

function Legend() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const entries = [
    ...APPEARANCES.map(appearance => ({
      symbol: <MarkerIcon appearance={appearance} size={SYMBOL_SIZE} />,
      text: t(`appearance.${appearance}.name`)
    })),
    { symbol: <MarkerArt {...EXAMPLE_GROUP} />, scale: 0.6, text: t('legend.group') },
    { symbol: <NewTag />, text: t('legend.new') },
    { symbol: <OwnPositionDot />, text: t('legend.ownPosition') },
    { symbol: <View style={styles.territory} />, text: t('legend.territory') }
  ]

  return (
    <Section title={t('legend.title')}>
      <View testID="legend" style={styles.legend}>
        {entries.map(({ symbol, scale = 1, text }) => (
          <View key={text} style={styles.entry}>
            <View aria-hidden style={[styles.symbol, { transform: [{ scale }] }]}>
              {symbol}
            </View>
            <AppText variant="small" style={styles.meaning}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  )
}

const makeStyles = ({ colors, type, unit, target, radius, fontScale }) => ({
  // Wide enough for the longest name, so that a choice does not move the periods.
  target: {
    flexGrow: 1,
    flexBasis: type.control.fontSize * 8.3,
    minHeight: target,
    justifyContent: 'center'
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: unit * 1.25,
    paddingRight: unit / 4,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline
  },
  narrowed: { borderColor: colors.primary, backgroundColor: colors.primary },
  choices: { gap: unit * 2, paddingHorizontal: unit * 2, paddingBottom: unit * 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: unit / 2 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: unit,
    width: fontScale > 1.3 ? '100%' : '50%'
  },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  },
  meaning: { flex: 1 },
  territory: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.territory,
    backgroundColor: `${colors.territory}26`
  }
})
