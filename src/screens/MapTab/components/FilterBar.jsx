import { useState } from 'react'
import { RefreshControl, ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { FILTER_DAYS, FILTER_TYPES } from '../../../../rules/filters'
import { useStyles } from '../../../styles'
import { ChoiceChip } from '../../../ui'

// Pull to refresh is here, since the map below takes every drag.
export function FilterBar({ filter, showsTerritories, onFilter, onToggleTerritories, onPull }) {
  const { t } = useTranslation()
  const [isPulled, setIsPulled] = useState(false)
  const styles = useStyles(makeStyles)

  const handlePull = async () => {
    setIsPulled(true)
    await onPull()
    setIsPulled(false)
  }

  return (
    <View style={styles.root}>
      <ScrollView
        testID="filter-bar"
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl refreshing={isPulled} onRefresh={handlePull} />}
      >
        <View style={styles.row}>
          <View role="radiogroup" aria-label={t('map.period')} style={[styles.row, styles.periods]}>
            {FILTER_DAYS.map(days => (
              <ChoiceChip
                key={days}
                label={t('map.days', { days })}
                isChosen={filter.days === days}
                onPress={() => onFilter({ ...filter, days })}
              />
            ))}
          </View>
          <ChoiceChip
            role="switch"
            label={t('map.territories')}
            isChosen={showsTerritories}
            onPress={onToggleTerritories}
          />
        </View>
        <View role="radiogroup" aria-label={t('map.type')} style={styles.row}>
          {FILTER_TYPES.map(type => (
            <ChoiceChip
              key={type}
              label={t(`map.types.${type}`)}
              isChosen={filter.type === type}
              onPress={() => onFilter({ ...filter, type })}
            />
          ))}
        </View>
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
    paddingVertical: unit / 4,
    paddingLeft: insets.left + unit,
    paddingRight: insets.right + unit
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: unit / 2 },
  // Without a basis, a phone's layout engine measures this row as if it wrapped.
  periods: { flexGrow: 3, flexBasis: type.control.fontSize * 12, marginRight: unit }
})
