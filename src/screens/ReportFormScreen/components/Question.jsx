import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { termsOfUse } from '../../../../legal'
import { placeName } from '../../../../rules/placeName'
import { settings } from '../../../device/settings'
import { observedAtOf } from '../../../store/drafts'
import { useTerms } from '../../../store/terms'
import { formatAge, formatDateAndClock, formatWhen } from '../../../tools/dates'
import { formatDistance } from '../../../tools/numbers'
import { serverNow, timeOfStamp } from '../../../tools/serverClock'
import { ActionButton, ConfirmDialog, ListRow } from '../../../ui'
import { isSameMoment, matchOf } from '../formChecks'
import {
  photoPlaceOf,
  photoTimeOf,
  withOpeningTime,
  withPhotoPlace,
  withPhotoTime
} from '../formUpdates'

export const QUESTIONS = ['elsewhere', 'where', 'when', 'terms']

// One tap calls `onAnswer` with its update of the form, or `onOpen` with another step. All the
// questions share one dialog, since iOS cannot open a Modal while another is closing.
export function Question({ step, form, onAnswer, onOpen }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const terms = useTerms()

  const handleCancel = () => onOpen(null)

  if (step === 'terms') {
    const [prohibitions] = termsOfUse(settings.operator).sections
    const handleAccept = () => {
      terms.accept()
      onAnswer()
    }
    return (
      <ConfirmDialog
        {...prohibitions}
        confirmLabel={t('form.terms.accept')}
        isDestructive={false}
        onCancel={handleCancel}
        onConfirm={handleAccept}
      >
        <ActionButton
          mode="text"
          icon="text-box-outline"
          label={t('form.terms.read')}
          onPress={() => navigation.navigate('Terms')}
        />
      </ConfirmDialog>
    )
  }

  const { title, text, answers } = (step === 'when' ? askWhen : askWhere)(form, t, step)

  return (
    <ConfirmDialog title={title} text={text} onCancel={handleCancel}>
      <View>
        {answers.filter(Boolean).map(({ update, opens, ...row }) => (
          <ListRow
            key={row.icon}
            {...row}
            trailingIcon={opens ? 'chevron-right' : null}
            aria-label={[row.title, row.description].filter(Boolean).join(', ')}
            onPress={() => (opens ? onOpen(opens) : onAnswer(update))}
          />
        ))}
      </View>
    </ConfirmDialog>
  )
}

function askWhere(form, t, step) {
  const { place, photo } = form
  const photoPlace = photoPlaceOf(photo)
  const others = [
    photoPlace && {
      icon: 'image-outline',
      title: t('form.place.photo'),
      description: placeName(photoPlace),
      update: withPhotoPlace
    },
    { icon: 'map-search-outline', title: t('form.place.choose'), opens: 'map' }
  ]
  if (step === 'elsewhere') return { title: t('form.place.title'), answers: others }

  const fixTime = timeOfStamp(place.takenAt)
  const here = {
    icon: 'crosshairs-gps',
    title: isSameMoment(fixTime, serverNow())
      ? t('form.place.here')
      : t('form.ask.hereThen', { when: formatWhen(fixTime) }),
    description: placeName(place)
  }
  return {
    title: t('form.place.title'),
    text: t('form.match.far', { distance: formatDistance(matchOf(form).metresApart) }),
    answers: [here, ...others]
  }
}

function askWhen(form, t) {
  const takenAt = form.photo?.exif.takenAt
  const photoTime = photoTimeOf(form.photo)
  const formTime = observedAtOf(form)

  return {
    title: t('form.time.title'),
    text: photoTime
      ? t('form.ask.photoAge', { age: formatAge(photoTime, serverNow()) })
      : takenAt && t('form.ask.unusableTime', { time: formatDateAndClock(takenAt) }),
    answers: [
      photoTime && {
        icon: 'image-outline',
        title: t('form.ask.photoTime'),
        description: formatDateAndClock(photoTime),
        update: withPhotoTime
      },
      {
        icon: 'clock-outline',
        title: t(isSameMoment(formTime, serverNow()) ? 'form.ask.now' : 'form.ask.openingTime'),
        description: formatDateAndClock(formTime),
        update: withOpeningTime
      },
      { icon: 'calendar-clock-outline', title: t('form.ask.otherTime'), opens: 'timePicker' }
    ]
  }
}
