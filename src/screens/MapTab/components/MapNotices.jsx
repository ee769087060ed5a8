import { useTranslation } from 'react-i18next'

import { isWithin, metresBetween } from '../../../../rules/geography'
import { settings } from '../../../device/settings'
import { Notice } from '../../../ui'
import { LocationSettingsButton } from '../../components/LocationNotice'
import { NoMapKeyNotice } from '../../components/map/NoMapKeyNotice'
import { describeDistance } from '../describeReport'

import { ListStateNotice } from './ListStateNotice'

const nearestTo = (position, reports) =>
  reports.reduce((nearest, report) =>
    metresBetween(position, report) < metresBetween(position, nearest) ? report : nearest
  )

export function MapNotices({ list, shown, bounds, nearMe, territory, onCloseTerritory }) {
  const { t } = useTranslation()

  const { position, problem, dismissProblem } = nearMe

  return (
    <>
      {!settings.hasMapKey && <NoMapKeyNotice />}
      {problem && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          text={t(`map.nearMeProblem.${problem}`)}
          onClose={dismissProblem}
        >
          {['denied', 'off'].includes(problem) && <LocationSettingsButton access={problem} />}
        </Notice>
      )}
      <ListStateNotice list={list} isEmpty={shown.length === 0} />
      {position && shown.length > 0 && !shown.some(report => isWithin(report, bounds)) && (
        <Notice
          icon="map-marker-distance"
          text={t('map.nearest', {
            distance: describeDistance(position, nearestTo(position, shown))
          })}
        />
      )}
      {territory && (
        <Notice
          icon="selection-ellipse"
          title={territory.name}
          text={t('map.territoryNote')}
          onClose={onCloseTerritory}
        />
      )}
    </>
  )
}
