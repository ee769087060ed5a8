import { useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { DEFAULT_FILTER, passesFilter, widenFilter } from '../../../rules/filters'
import { settings } from '../../device/settings'
import { useReports } from '../../store/reports'
import { useStyles } from '../../styles'
import { Notice } from '../../ui'
import { useNow } from '../../store/clock'

import { FilterBar } from './components/FilterBar'
import { FloatingNotices } from './components/FloatingNotices'
import { ListNotices } from './components/ListNotices'
import { MapButtons } from './components/MapButtons'
import { ReportMap } from './components/ReportMap'
import { ReportSheet } from './components/ReportSheet'
import { useCamera } from './useCamera'
import { useReportFromReceipt } from './useReportFromReceipt'

const OWN_REPORT_ZOOM = 11

export function MapTab({ navigation }) {
  const { t } = useTranslation()
  const now = useNow()
  const isFocused = useIsFocused()
  const list = useReports(isFocused)
  const cameraControl = useCamera()
  const [filter, setFilter] = useState(DEFAULT_FILTER)
  const [showsTerritories, setShowsTerritories] = useState(false)
  const [territory, setTerritory] = useState(null)
  const [openReportIds, setOpenReportIds] = useState(null)
  const styles = useStyles(makeStyles)

  const { reports } = list
  const shown = useMemo(
    () => reports?.filter(report => passesFilter(report, filter, now)) ?? [],
    [reports, filter, now]
  )

  const subtitle = reports
    ? t('map.count', { count: shown.length, days: filter.days })
    : t(list.isFetching ? 'map.loading' : 'map.notLoaded')
  useEffect(() => navigation.setOptions({ subtitle }), [navigation, subtitle])

  const isAwaitingOwn = useReportFromReceipt(list, report => {
    setFilter(widenFilter(filter, report, Date.now()))
    cameraControl.moveTo(
      { lat: report.lat, lng: report.lng, zoom: OWN_REPORT_ZOOM },
      { glides: false }
    )
  })

  const handleToggleTerritories = () => {
    setShowsTerritories(!showsTerritories)
    setTerritory(null)
  }

  return (
    <View style={styles.root}>
      <FilterBar
        filter={filter}
        showsTerritories={showsTerritories}
        onFilter={setFilter}
        onToggleTerritories={handleToggleTerritories}
        onPull={list.refresh}
      />
      <View style={styles.map}>
        {settings.hasMapKey && (
          <>
            <ReportMap
              reports={shown}
              cameraControl={cameraControl}
              showsTerritories={showsTerritories}
              onOpenReports={setOpenReportIds}
              onTerritoryPress={setTerritory}
            />
            <MapButtons cameraControl={cameraControl} list={list} />
          </>
        )}
        <FloatingNotices>
          {/* Google's map crashes the app when it has no key. */}
          {!settings.hasMapKey && (
            <Notice isStatic tone="warning" title={t('map.noKey')} text={t('map.noKeyNote')} />
          )}
          <ListNotices list={list} isEmpty={shown.length === 0} isAwaitingOwn={isAwaitingOwn} />
          {territory && (
            <Notice
              icon="vector-circle"
              title={territory.properties.name}
              text={t('map.territoryNote')}
              onClose={() => setTerritory(null)}
            />
          )}
        </FloatingNotices>
      </View>
      {openReportIds && (
        <ReportSheet ids={openReportIds} reports={reports} onClose={() => setOpenReportIds(null)} />
      )}
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  root: { flex: 1 },
  map: { flex: 1, backgroundColor: colors.sea }
})
