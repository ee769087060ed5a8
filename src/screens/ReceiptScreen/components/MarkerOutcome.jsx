import { useTranslation } from 'react-i18next'

import { DAYS_ON_MAP } from '../../../../rules/limits'
import { appearanceOf } from '../../../../rules/status'
import { DAY } from '../../../../rules/time'
import { useNow } from '../../../store/clock'
import { formatWhen } from '../../../tools/dates'
import { ActionButton, Notice } from '../../../ui'
import { AppearanceRow } from '../../components/AppearanceRow'

// The marker that the report gets. `report` is null if the server found it too old for the map.
export function MarkerOutcome({ report, onShowOnMap }) {
  const { t } = useTranslation()
  const now = useNow()

  const leavesMapAt = report && report.observedAt + DAYS_ON_MAP * DAY
  if (!report || leavesMapAt <= now) {
    return (
      <Notice
        isStatic
        icon="map-marker-off-outline"
        text={t('receipt.tooOld', { days: DAYS_ON_MAP })}
      />
    )
  }

  const appearance = appearanceOf(report)
  const name = t(`appearance.${appearance}.name`)

  return (
    <>
      <AppearanceRow appearance={appearance} title={t('receipt.marker', { name })} />
      {leavesMapAt - now < DAY && (
        <Notice
          isStatic
          icon="clock-outline"
          text={t('receipt.leavesSoon', { days: DAYS_ON_MAP, when: formatWhen(leavesMapAt) })}
        />
      )}
      {/* Not in a footer, where the second half of a double tap on "Indsend" would land. */}
      <ActionButton
        mode="main"
        icon="map-outline"
        label={t('receipt.showOnMap')}
        onPress={onShowOnMap}
      />
    </>
  )
}
