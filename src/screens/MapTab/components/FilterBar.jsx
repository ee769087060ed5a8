import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { FILTER_DAYS } from '../../../../rules/filters'
import { useMapSettings } from '../../../store/map'
import { useStyles } from '../../../styles'
import { ChoiceChip } from '../../../ui'
import { usePullToRefresh } from '../usePullToRefresh'

import { TypeMenu } from './TypeMenu'

// Pull to refresh is here, since the map below takes every drag.
export function FilterBar({ onPull }) {
  const { t } = useTranslation()
  const [{ filter }, updateSettings] = useMapSettings()
  const refreshControl = usePullToRefresh(onPull)
  const styles = useStyles(makeStyles)

  const changeFilter = changes => updateSettings({ filter: { ...filter, ...changes } })

  return (
    <View style={styles.root}>
      <ScrollView
        testID="filter-bar"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      >
        <View role="radiogroup" aria-label={t('map.period')} style={styles.periods}>
          {FILTER_DAYS.map(days => (
            <ChoiceChip
              key={days}
              label={t('map.days', { days })}
              isChosen={filter.days === days}
              onPress={() => changeFilter({ days })}
            />
          ))}
        </View>
        <TypeMenu type={filter.type} onChange={type => changeFilter({ type })} />
      </ScrollView>
    </View>
  )
}

const makeStyles = ({ colors, type, unit, insets }) => ({
  root: {
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.background
  },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: unit,
    paddingVertical: unit / 4,
    paddingLeft: insets.left + unit,
    paddingRight: insets.right + unit
  },
  // Without a basis, a phone's layout engine measures this row as if it wrapped.
  periods: {
    flexDirection: 'row',
    flexGrow: 3,
    flexBasis: type.control.fontSize * 12.5,
    columnGap: unit / 2
  }
})
