import { useTranslation } from 'react-i18next'

import { isRealPosition, matchPhoto } from '../../../../rules/photoMatch'
import { describeSpan } from '../../../i18n/describe'
import { isPlacedByHand, observedAtOf } from '../../../store/draft'
import { formatDistance } from '../../../tools/numbers'
import { ActionButton, Notice } from '../../../ui'
import { photoTimeOf } from '../doubts'

// Whether the server will verify the report, by the server's own rule.
export function MatchPreview({ form, onUseTime }) {
  const { t } = useTranslation()

  const observedAt = observedAtOf(form)
  const photoTime = photoTimeOf(form)

  return (
    <Notice {...describeMatch(form, observedAt, t)}>
      {photoTime && photoTime !== observedAt && (
        <ActionButton label={t('form.match.useTime')} onPress={() => onUseTime(photoTime)} />
      )}
    </Notice>
  )
}

function describeMatch(form, observedAt, t) {
  const { kind, fix, photo } = form
  const outcome = t(`form.match.unverified.${kind}`)
  if (isPlacedByHand(form)) return { text: `${t('form.match.byHand')} ${outcome}` }

  const match = matchPhoto(photo.exif, { ...fix, observedAt })
  if (match.verified) {
    return {
      icon: 'check-circle-outline',
      title: t('form.match.yes'),
      text: t('form.match.yesNote')
    }
  }

  const reasons = findReasons(photo.exif, match, t)
  if (reasons.length === 0) return { text: t('form.match.awaitingFix') }
  return { tone: 'warning', title: t('form.match.no'), text: [...reasons, outcome].join(' ') }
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
