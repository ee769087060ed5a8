import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { termsOfUse } from '../../../../legal'
import { settings } from '../../../device/settings'
import { ConfirmDialog } from '../../../ui'
import { LegalSections } from '../../components/LegalSections'
import { findPlaceDoubt, hasTimeDoubt, photoPlaceOf, photoTimeOf } from '../doubts'
import { withPlace, withTime } from '../formUpdates'

import { PlaceQuestion, TimeQuestion } from './Questions'

// Both steps share one dialog, since iOS cannot open a Modal while another is closing.
export function SendDialog({ form, now, steps }) {
  const { t } = useTranslation()
  const [placeAnswer, setPlaceAnswer] = useState(null)
  const [timeAnswer, setTimeAnswer] = useState(null)

  if (steps.step === 'terms') {
    const { title, sections } = termsOfUse(settings.operator)
    return (
      <ConfirmDialog
        title={title}
        confirmLabel={t('form.terms.accept')}
        isDestructive={false}
        onCancel={steps.cancel}
        onConfirm={steps.acceptTerms}
      >
        <LegalSections sections={sections} />
      </ConfirmDialog>
    )
  }

  const asksTime = hasTimeDoubt(form)
  const photoTime = asksTime ? photoTimeOf(form) : null
  // Choosing the photo's time would put the place in doubt too, so both are asked at once.
  const placeDoubt =
    findPlaceDoubt(form) ?? (photoTime && findPlaceDoubt(withTime(form, 'photo', photoTime)))

  const handleConfirm = () => {
    const timed = asksTime ? withTime(form, timeAnswer, photoTime) : form
    const needsMap = placeAnswer === 'map'
    const position = placeAnswer === 'photo' ? photoPlaceOf(form) : null
    const placed = placeDoubt && !needsMap ? withPlace(timed, placeAnswer, position) : timed
    steps.answer(placed, { needsMap })
  }

  const subject = [placeDoubt && 'place', asksTime && 'time'].filter(Boolean).join('_')

  return (
    <ConfirmDialog
      title={t(`form.ask.title.${subject}`)}
      confirmLabel={t(placeAnswer === 'map' ? 'form.ask.openMap' : 'form.ask.send')}
      confirmDisabled={Boolean((placeDoubt && !placeAnswer) || (asksTime && !timeAnswer))}
      isDestructive={false}
      onCancel={steps.cancel}
      onConfirm={handleConfirm}
    >
      {placeDoubt && (
        <PlaceQuestion
          form={form}
          now={now}
          doubt={placeDoubt}
          answer={placeAnswer}
          onAnswer={setPlaceAnswer}
        />
      )}
      {asksTime && (
        <TimeQuestion form={form} now={now} answer={timeAnswer} onAnswer={setTimeAnswer} />
      )}
    </ConfirmDialog>
  )
}
