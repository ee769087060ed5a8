import { useTranslation } from 'react-i18next'

import { isRealPosition } from '../../../../rules/photoMatch'
import { describeSpan } from '../../../i18n/describe'
import { isPlacedByHand, observedAtOf } from '../../../store/drafts'
import { formatDistance } from '../../../tools/numbers'
import { ActionButton, Notice } from '../../../ui'
import { isSameMoment, matchOf } from '../formChecks'
import { photoTimeOf } from '../formUpdates'

// Whether the server will verify the report.
export function MatchPreview({ form, onUseTime }) {
  const { t } = useTranslation()

  const photoTime = photoTimeOf(form.photo)

  return (
    <Notice {...describeMatch(form, t)}>
      {photoTime && !isSameMoment(photoTime, observedAtOf(form)) && (
        <ActionButton label={t('form.match.useTime')} onPress={onUseTime} />
      )}
    </Notice>
  )
}

function describeMatch(form, t) {
  const outcome = t(`form.match.unverified.${form.kind}`)
  if (isPlacedByHand(form)) return { text: `${t('form.match.byHand')} ${outcome}` }

  const match = matchOf(form)
  if (match.verified) {
    return {
      icon: 'check-circle-outline',
      title: t('form.match.yes'),
      text: t('form.match.yesNote')
    }
  }

  const reasons = findReasons(form.photo.exif, match, t)
  if (reasons.length === 0) return { text: t('form.match.awaitingPlace') }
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
