import { useTranslation } from 'react-i18next'

import { GRID_METRES } from '../../../../rules/blur'
import { isInDenmark } from '../../../../rules/geography'
import { MATCH_METRES } from '../../../../rules/photoMatch'
import { formatClock } from '../../../tools/dates'
import { formatDistance } from '../../../tools/numbers'
import { ActionButton, Hint, ListRow, Notice, Section, useAnnouncement } from '../../../ui'
import { LocationNotice, LocationSettingsButton } from '../../components/LocationNotice'

// A fix that may be off by half the allowed distance makes the photo's match a matter of luck.
const COARSE_METRES = MATCH_METRES / 2

export function PositionField({ fix, access, locating }) {
  const { t } = useTranslation()

  // A refusal and location being off have their own notice.
  const isNotFound = locating.isError && !['denied', 'off'].includes(locating.error.reason)
  const restingLabel = t(fix ? 'form.position.takeAgain' : 'form.position.take')

  return (
    <Section title={t('form.position.title')}>
      <LocationNotice />
      {fix && <FixDetails fix={fix} access={access} />}
      {isNotFound && (
        <Notice
          tone="warning"
          title={t('form.position.timeout')}
          text={t('form.position.timeoutNote')}
        />
      )}
      <ActionButton
        mode={fix ? 'outlined' : 'main'}
        icon="crosshairs-gps"
        label={locating.isPending ? t('form.position.taking') : restingLabel}
        busy={locating.isPending}
        onPress={() => locating.mutate()}
      />
      <Hint>{t('form.position.note', { grid: GRID_METRES })}</Hint>
    </Section>
  )
}

function FixDetails({ fix, access }) {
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

  // No coordinates: a screenshot of the form would give the place away.
  const details = t('form.position.details', { clock: formatClock(fix.takenAt) })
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
