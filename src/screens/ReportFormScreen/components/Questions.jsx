import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { metresBetween } from '../../../../rules/geography'
import { settings } from '../../../device/settings'
import { observedAtOf } from '../../../store/draft'
import { formatAge, formatDateAndClock, formatWhen } from '../../../tools/dates'
import { formatDistance } from '../../../tools/numbers'
import { timeOfStamp } from '../../../tools/serverClock'
import { AppText, RadioRow } from '../../../ui'
import { isRecentFix, photoPlaceOf, photoTimeOf } from '../doubts'

export function PlaceQuestion({ form, now, doubt, ...answerProps }) {
  const { t } = useTranslation()

  const { fix, photo } = form
  const distance = doubt === 'photo' && formatDistance(metresBetween(photo.exif, fix))
  const hereNote = isRecentFix(fix, now)
    ? t('form.ask.hereNow')
    : t('form.ask.hereThen', { when: formatWhen(timeOfStamp(fix.takenAt)) })

  const options = [
    { value: 'fix', title: t('form.ask.here'), description: hereNote },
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
      reason={t(`form.ask.reason.${doubt}`, { distance })}
      options={options}
      {...answerProps}
    />
  )
}

export function TimeQuestion({ form, now, ...answerProps }) {
  const { t } = useTranslation()

  const photoTime = photoTimeOf(form)
  const describe = time => `${formatDateAndClock(time)}, ${formatAge(time, now)}`

  const options = [
    photoTime && {
      value: 'photo',
      title: t('form.ask.photoTime'),
      description: describe(photoTime)
    },
    { value: 'form', title: t('form.ask.formTime'), description: describe(observedAtOf(form)) }
  ]

  return (
    <Question
      label={t('form.ask.title.time')}
      reason={t(photoTime ? 'form.ask.reason.otherTime' : 'form.ask.reason.unusableTime', {
        time: formatDateAndClock(form.photo.exif.takenAt)
      })}
      options={options}
      {...answerProps}
    />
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
