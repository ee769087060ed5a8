import { useCallback } from 'react'
import { BackHandler, Platform, ScrollView, View } from 'react-native'

import { useFocusEffect } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useMapSettings } from '../../../store/map'
import { useStyles } from '../../../styles'
import { AppText, Hint, useAnnouncement } from '../../../ui'
import { ButtonGroup, ToolbarButton } from '../../components/MapButtons'
import { usePullToRefresh } from '../usePullToRefresh'

import { ReportList } from './ReportList'

// The reports in view or the new ones, as `subject` says, in place of the map. `children` are notices.
export function ListPanel({ subject, reports, onPull, onClose, children, ...listProps }) {
  const { t } = useTranslation()
  const [{ filter }] = useMapSettings()
  const refreshControl = usePullToRefresh(onPull)
  const styles = useStyles(makeStyles)

  const title = t(`list.titles.${subject}`, { count: reports.length })
  const isNearestFirst = subject === 'new' && listProps.ownPosition !== null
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

  return (
    <View style={styles.root} onAccessibilityEscape={onClose}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText variant="button" color="primary" role="heading">
            {title}
          </AppText>
          {isNearestFirst && reports.length > 1 && (
            <Hint variant="caption">{t('list.nearestFirst')}</Hint>
          )}
        </View>
        <ButtonGroup>
          <ToolbarButton icon="map-outline" label={t('list.close')} onPress={onClose} />
        </ButtonGroup>
      </View>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.notices}>
        {children}
      </ScrollView>
      {/* Another filter gives another list, which starts at its top. */}
      <ReportList
        key={`${filter.days} ${filter.type}`}
        {...listProps}
        reports={reports}
        isNearestFirst={isNearestFirst}
        refreshControl={refreshControl}
        style={styles.fill}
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
  fill: { flex: 1 },
  scroller: { flexGrow: 0 },
  notices: { gap: unit, paddingHorizontal: unit },
  content: { paddingBottom: insets.bottom }
})
