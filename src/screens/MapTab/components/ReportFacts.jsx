import { useTranslation } from 'react-i18next'

import { statusLabelOf } from '../../../../rules/status'
import { formatDateAndClock } from '../../../tools/dates'
import { AppText, Hint, useAnnouncement } from '../../../ui'
import { describePlace } from '../describeReport'

import { Fact } from './Fact'

const STATUS_ICONS = {
  verified: 'check-circle-outline',
  unverified: 'minus-circle-outline',
  disputed: 'help-circle'
}

export function ReportFacts({ report, ownPosition }) {
  const { t } = useTranslation()

  const statusLabel = statusLabelOf(report)
  const isDisputed = statusLabel === 'disputed'
  const color = isDisputed ? 'error' : undefined
  const place = describePlace(report, ownPosition)
  useAnnouncement(isDisputed ? t('sheet.disputed') : null)

  return (
    <>
      <Fact icon={STATUS_ICONS[statusLabel]} color={color}>
        <AppText variant="strong" color={color}>
          {t(`statusLabel.${statusLabel}`)}
        </AppText>
        {isDisputed && <Hint>{t('sheet.disputed')}</Hint>}
      </Fact>
      <Fact icon="clock-outline">
        <AppText>{formatDateAndClock(report.observedAt)}</AppText>
      </Fact>
      <Fact icon="paw">
        <AppText>{t(`wolves.${report.kind}`, { count: report.wolfCount })}</AppText>
      </Fact>
      {(place !== '' || report.placedByHand) && (
        <Fact icon="map-marker-outline">
          {place !== '' && <AppText>{place}</AppText>}
          {report.placedByHand && <Hint>{t('sheet.placedByHand')}</Hint>}
        </Fact>
      )}
    </>
  )
}
