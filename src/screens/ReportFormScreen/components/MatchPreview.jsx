import { useTranslation } from 'react-i18next'

import { choosableTimes, toWholeMinute } from '../../../../rules/observedAt'
import { isRealPosition, matchPhoto } from '../../../../rules/photoMatch'
import { describeSpan } from '../../../i18n/describe'
import { formatDistance } from '../../../tools/numbers'
import { ActionButton, Notice } from '../../../ui'

// What the server will decide, by the server's own rule.
export function MatchPreview({ form: { photo, fix, observedAt }, onUseTime }) {
  const { t } = useTranslation()

  const { exif } = photo
  const match = matchPhoto(exif, { ...fix, observedAt })

  if (match.verified) {
    return (
      <Notice
        icon="check-circle-outline"
        title={t('form.match.yes')}
        text={t('form.match.yesNote')}
      />
    )
  }

  const reasons = findReasons(exif, match, t)
  if (reasons.length === 0) return <Notice text={t('form.match.awaitingFix')} />

  const { earliest, latest } = choosableTimes(Date.now())
  const photoTime = toWholeMinute(exif.takenAt)
  const canUseTime = match.placeMatches && photoTime >= earliest && photoTime <= latest

  return (
    <Notice
      tone="warning"
      title={t('form.match.no')}
      text={[...reasons, t('form.match.stillSend')].join(' ')}
    >
      {canUseTime && (
        <ActionButton label={t('form.match.useTime')} onPress={() => onUseTime(photoTime)} />
      )}
    </Notice>
  )
}

function findReasons(exif, { placeMatches, timeMatches, metresApart, msApart }, t) {
  const hasPlace = isRealPosition(exif)
  const hasTime = msApart !== null
  if (!hasPlace && !hasTime) return [t('form.match.noMetadata')]

  return [
    !hasPlace && t('form.match.noPlace'),
    metresApart !== null &&
      !placeMatches &&
      t('form.match.far', { distance: formatDistance(metresApart) }),
    !hasTime && t('form.match.noTime'),
    hasTime && !timeMatches && t('form.match.apart', { span: describeSpan(msApart) })
  ].filter(Boolean)
}
