import { useTranslation } from 'react-i18next'

import { settings } from '../../../device/settings'
import { Notice } from '../../../ui'
import { LocationSettingsButton } from '../../components/LocationNotice'
import { NoMapKeyNotice } from '../../components/map/NoMapKeyNotice'

import { ListStateNotice } from './ListStateNotice'

export function MapNotices({ nearMe, territory, onCloseTerritory, ...listState }) {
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
      <ListStateNotice {...listState} ownPosition={position} />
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
