import { memo } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import useLatestCallback from 'use-latest-callback'

import { useMapSettings, useShownReports } from '../../store/map'
import { useLateReceipts } from '../../store/receipts'
import { useReports } from '../../store/reports'
import { useStyles } from '../../styles'
import { ActionButton, Notice, RoundButton, TitleBar } from '../../ui'
import { useListAge } from '../hooks/useListAge'

const RefreshButton = memo(RoundButton)

// The title and the map's count, over the tab bar in `children`.
export function TabHeader({ navigation, children }) {
  const { t } = useTranslation()
  const { receipts, markShown } = useLateReceipts()
  const styles = useStyles(makeStyles)

  const [late] = receipts

  const handleOpenReceipt = () => {
    markShown(late.key)
    navigation.navigate('Receipt', { receipt: late })
  }

  return (
    <View>
      <CountTitleBar />
      {children}
      {late && (
        <View style={styles.late}>
          <Notice
            icon="check"
            title={t('receipt.late')}
            text={t('receipt.lateNote', { code: late.code })}
          >
            <ActionButton label={t('receipt.open')} onPress={handleOpenReceipt} />
          </Notice>
        </View>
      )}
    </View>
  )
}

function CountTitleBar() {
  const { t } = useTranslation()
  const [{ filter }] = useMapSettings()
  const list = useReports(false)
  const { length: count } = useShownReports()
  const { isCurrent, age } = useListAge(list)
  const refresh = useLatestCallback(list.refresh)
  const styles = useStyles(makeStyles)

  const describeList = () => {
    if (!list.hasList)
      return t(list.isOffline && !list.isFetching ? 'map.notLoaded' : 'map.loading')
    const values = { count, age, days: filter.days, name: t(`map.types.${filter.type}.name`) }
    if (filter.type === 'all') return t(isCurrent ? 'map.count' : 'map.savedCount', values)
    return t(isCurrent ? 'map.typeCount' : 'map.savedTypeCount', values)
  }

  return (
    <View>
      <TitleBar title={t('general.appName')} subtitle={describeList()} />
      <View style={styles.refresh}>
        <RefreshButton
          icon="refresh"
          color="onBar"
          label={t('map.refresh')}
          busy={list.isFetching}
          onPress={refresh}
        />
      </View>
    </View>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  // Beside the title only, so that the count keeps the bar's full width.
  refresh: { position: 'absolute', top: insets.top, right: insets.right },
  late: { padding: unit, backgroundColor: colors.background }
})
