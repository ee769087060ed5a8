import { useCallback, useMemo } from 'react'
import { BackHandler, Platform, View } from 'react-native'

import { useFocusEffect } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { isWithin } from '../../../../rules/geography'
import { useStyles } from '../../../styles'
import { AppText, useAnnouncement } from '../../../ui'
import { ButtonGroup } from '../../components/map/ButtonGroup'
import { usePullToRefresh } from '../usePullToRefresh'

import { ListStateNotice } from './ListStateNotice'
import { ReportList } from './ReportList'
import { ToolbarButton } from './ToolbarButton'

// Those of the `shown` reports that lie within the map's `bounds`, in place of the map.
export function ListPanel({ list, shown, bounds, notice, onShowDenmark, onClose, ...listProps }) {
  const { t } = useTranslation()
  const refreshControl = usePullToRefresh(list.refresh)
  const styles = useStyles(makeStyles)

  const reports = useMemo(() => shown.filter(report => isWithin(report, bounds)), [shown, bounds])
  const title =
    list.hasList && reports.length > 0 ? t('list.title', { count: reports.length }) : t('list.open')
  useAnnouncement(title)

  // Android's Back returns to the map. In a browser, BackHandler only logs an error.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose()
        return true
      })
      return () => subscription.remove()
    }, [onClose])
  )

  const notices = (
    <View style={styles.notices}>
      <ListStateNotice
        isEmpty
        list={list}
        bounds={bounds}
        ownPosition={listProps.ownPosition}
        onShowDenmark={onShowDenmark}
      />
    </View>
  )

  return (
    <View style={styles.root} onAccessibilityEscape={onClose}>
      <View style={styles.header}>
        <AppText variant="button" color="primary" role="heading" style={styles.title}>
          {title}
        </AppText>
        <ButtonGroup>
          <ToolbarButton icon="map-outline" label={t('list.close')} onPress={onClose} />
        </ButtonGroup>
      </View>
      <View style={styles.notice}>{notice}</View>
      <ReportList
        {...listProps}
        reports={reports}
        ListHeaderComponent={(reports.length === 0 || !list.hasList) && notices}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: unit,
    paddingVertical: unit,
    paddingLeft: insets.left + unit * 2,
    paddingRight: insets.right + unit
  },
  title: { flex: 1 },
  notice: { paddingHorizontal: unit },
  notices: { padding: unit },
  content: { paddingBottom: insets.bottom }
})
