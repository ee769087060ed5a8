import { useTranslation } from 'react-i18next'

import { metresBetween } from '../../../../rules/geography'
import { settings } from '../../../device/settings'
import { ActionButton, Notice } from '../../../ui'
import { LocationSettingsButton } from '../../components/LocationNotice'
import { NoMapKeyNotice } from '../../components/map/NoMapKeyNotice'
import { describeDistance } from '../describeReport'

import { ListStateNotice } from './ListStateNotice'

const nearestTo = (position, reports) =>
  reports.reduce((nearest, report) =>
    metresBetween(position, report) < metresBetween(position, nearest) ? report : nearest
  )

export function MapNotices({
  list,
  shown,
  isViewEmpty,
  nearMe,
  territory,
  onShowDenmark,
  onCloseTerritory
}) {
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
      {isViewEmpty && shown.length > 0 && (
        <Notice
          icon="map-marker-distance"
          text={
            position
              ? t('map.nearest', {
                  distance: describeDistance(position, nearestTo(position, shown))
                })
              : t('list.empty')
          }
        >
          <ActionButton label={t('map.showDenmark')} onPress={onShowDenmark} />
        </Notice>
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
