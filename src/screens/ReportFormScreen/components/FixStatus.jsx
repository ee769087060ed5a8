import { useTranslation } from 'react-i18next'

import { isInDenmark } from '../../../../rules/geography'
import { isRefused } from '../../../store/location'
import { formatWhen } from '../../../tools/dates'
import { formatDistance } from '../../../tools/numbers'
import { timeOfStamp } from '../../../tools/serverClock'
import { ListRow, Notice, useAnnouncement } from '../../../ui'
import { LocationNotice, LocationSettingsButton } from '../../components/LocationNotice'

// Past this, the marker may land some grid cells away from where the person stands.
const COARSE_METRES = 1000

// The form's fix, and why the last search gave none. `isUsed` is whether it places the report.
export function FixStatus({ fix, access, error, isUsed }) {
  const { t } = useTranslation()

  const keepsOldFix = error && fix && !isRefused(access)
  // LocationNotice explains a refusal, and location being off.
  const isNotFound = error && !fix && !['denied', 'off'].includes(error.reason)

  return (
    <>
      {!keepsOldFix && <LocationNotice />}
      {fix && <FixDetails fix={fix} access={access} isUsed={isUsed} />}
      {isNotFound && (
        <Notice
          tone="warning"
          title={t('form.position.timeout')}
          text={t('form.position.timeoutNote')}
        />
      )}
      {keepsOldFix && (
        <Notice
          tone="warning"
          title={t(access === 'off' ? 'location.off' : 'form.position.noNewFix')}
          text={t('form.position.oldFixStands', { when: formatWhen(timeOfStamp(fix.takenAt)) })}
        />
      )}
    </>
  )
}

function FixDetails({ fix, access, isUsed }) {
  const { t } = useTranslation()

  const accuracy = t('form.position.accuracy', { distance: formatDistance(fix.accuracy) })
  useAnnouncement(accuracy)

  if (!isInDenmark(fix)) {
    return (
      <Notice
        tone="warning"
        title={t('form.position.outside')}
        text={t('form.position.outsideNote')}
      />
    )
  }
  if (!isUsed) return null

  // No coordinates: a screenshot of the form would give the place away.
  const details = t('form.position.details', { when: formatWhen(timeOfStamp(fix.takenAt)) })
  const isApproximate = access === 'approximate'

  return (
    <>
      <ListRow icon="map-marker-check-outline" title={accuracy} description={details} />
      {(isApproximate || fix.accuracy > COARSE_METRES) && (
        <Notice
          tone="warning"
          title={t('form.position.coarse')}
          text={t(isApproximate ? 'form.position.approximateNote' : 'form.position.coarseNote')}
        >
          {isApproximate && <LocationSettingsButton access={access} />}
        </Notice>
      )}
    </>
  )
}
