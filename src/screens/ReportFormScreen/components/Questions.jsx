import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { metresBetween } from '../../../../rules/geography'
import { settings } from '../../../device/settings'
import { observedAtOf } from '../../../store/draft'
import { formatAge, formatDateAndClock, formatWhen } from '../../../tools/dates'
import { formatDistance } from '../../../tools/numbers'
import { timeOfStamp } from '../../../tools/serverClock'
import { AppText, RadioRow } from '../../../ui'
import { isPhotoFarFromFix, isRecentFix, photoPlaceOf, photoTimeOf } from '../doubts'

export function PlaceQuestion({ form, now, doubt, ...answerProps }) {
  const { t } = useTranslation()

  const { fix, earlierFix, photo } = form
  const reason = isPhotoFarFromFix(form)
    ? t('form.ask.reason.distance', { distance: formatDistance(metresBetween(photo.exif, fix)) })
    : t(`form.ask.reason.${doubt}`)
  const hereNote = isRecentFix(fix, now)
    ? t('form.ask.hereNow')
    : t('form.ask.hereThen', { when: formatWhen(timeOfStamp(fix.takenAt)) })

  const options = [
    { value: 'fix', title: t('form.ask.here'), description: hereNote },
    earlierFix && {
      value: 'earlierFix',
      title: t('form.ask.earlier'),
      description: t('form.ask.hereThen', { when: formatWhen(timeOfStamp(earlierFix.takenAt)) })
    },
    photoPlaceOf(form) && {
      value: 'photo',
      title: t('form.place.photo'),
      description: t('form.ask.fixNotSent')
    },
    settings.hasMapKey && {
      value: 'map',
      title: t('form.place.choose'),
      description: t('form.ask.fixNotSent')
    }
  ]

  return (
    <Question
      label={t('form.ask.title.place')}
      reason={reason}
      options={options}
      {...answerProps}
    />
  )
}

export function TimeQuestion({ form, now, ...answerProps }) {
  const { t } = useTranslation()

  const photoTime = photoTimeOf(form)
  const takenAt = form.photo?.exif.takenAt
  const reason =
    takenAt && !photoTime
      ? t('form.ask.reason.unusableTime', { time: formatDateAndClock(takenAt) })
      : t(photoTime ? 'form.ask.reason.otherTime' : 'form.ask.reason.lostTime')
  const describe = time => `${formatDateAndClock(time)}, ${formatAge(time, now)}`

  const options = [
    photoTime && {
      value: 'photo',
      title: t('form.ask.photoTime'),
      description: describe(photoTime)
    },
    { value: 'opened', title: t('form.ask.formTime'), description: describe(observedAtOf(form)) }
  ]

  return (
    <Question label={t('form.ask.title.time')} reason={reason} options={options} {...answerProps} />
  )
}

function Question({ label, reason, options, answer, onAnswer }) {
  return (
    <>
      <AppText>{reason}</AppText>
      <View role="radiogroup" aria-label={label}>
        {options.filter(Boolean).map(({ value, ...texts }) => (
          <RadioRow
            key={value}
            {...texts}
            isChosen={answer === value}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </>
  )
}
