import { useState } from 'react'
import { Keyboard, View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { isPlacedByHand, observedAtOf } from '../../store/drafts'
import { useMayHaveArrived } from '../../store/attempts'
import { useTerms } from '../../store/terms'
import { useStyles } from '../../styles'
import { Page } from '../../ui'

import { DetailsSection } from './components/DetailsSection'
import { LeaveGuard, RestoredNotice } from './components/DraftPrompts'
import { LastLook } from './components/LastLook'
import { PlaceField } from './components/PlaceField'
import { PlacePicker } from './components/PlacePicker'
import { QUESTIONS, Question } from './components/Question'
import { SendFooter } from './components/SendFooter'
import { TimeField } from './components/TimeField'
import { findMissing, nextStep } from './formChecks'
import { photoPlaceOf, withFix, withMapPlace, withPhoto, withPickedTime } from './formUpdates'
import { usePhotoInput } from './photo/usePhotoInput'
import { useFix } from './useFix'
import { useForm } from './useForm'

// Opened with the `kind` of a new report, or with a `draft` to continue.
export function ReportFormScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { form, change, sending, hasDraft, isOver, saveForLater, discard } = useForm(route.params)
  const mayHaveArrived = useMayHaveArrived(form.id)
  const terms = useTerms()
  const isFocused = useIsFocused()
  // What is open besides the fields: one of QUESTIONS, 'timePicker', 'map', 'lastLook' or null.
  const [step, setStep] = useState(null)
  const [isTyping, setIsTyping] = useState(false)
  const [placeToChange, setPlaceToChange] = useState(null)
  const locating = useFix({
    isElsewhere: isPlacedByHand(form) || step === 'elsewhere' || step === 'map',
    onHere: fix => change(withFix, fix)
  })
  const photoInput = usePhotoInput(form.photo, photo => change(withPhoto, photo))
  const styles = useStyles(makeStyles)

  const isChoosingPlace = !form.place || form.place === placeToChange
  const isFormHidden = step === 'map' || step === 'lastLook'
  const closeStep = () => setStep(null)

  function open(newStep) {
    Keyboard.dismiss()
    setStep(newStep)
  }

  // Applies the answer to the open step, if it has one, and goes on to the next step or the send.
  function proceed(update) {
    const answered = update ? update(form) : form
    change(() => answered)
    const next = nextStep(answered, { hasAcceptedTerms: terms.isAccepted, after: step })
    // The last look stays up during its send.
    if (step !== 'lastLook') open(next)
    if (!next) sending.send(answered)
  }

  // A form that is sent again unchanged has been through its steps, but a kill is only ever
  // published from its last look.
  const isRetry = sending.sentForm === form && form.kind !== 'kill'
  const handleSend = () => (isRetry ? sending.send(form) : proceed())

  const handleElsewhere = () => {
    locating.withdrawHere()
    open(photoPlaceOf(form.photo) ? 'elsewhere' : 'map')
  }

  const handlePlace = (update, position) => {
    change(update, position)
    closeStep()
  }

  const footer = (
    <SendFooter
      form={form}
      label={t(step === 'lastLook' ? 'form.lastLook.publish' : 'form.send')}
      missing={findMissing(form, { ...locating, isChoosingPlace, isPhotoBusy: photoInput.isBusy })}
      sending={sending}
      mayHaveArrived={mayHaveArrived}
      onSend={handleSend}
      onSaveForLater={saveForLater}
    />
  )

  return (
    <>
      <View style={isFormHidden ? styles.hidden : styles.shown}>
        <Page
          title={t(`form.title.${form.kind}`)}
          onBack={navigation.goBack}
          keepsEndInView={isTyping}
          footer={!isFormHidden && footer}
        >
          {/* An edit made during a send would not be in the report, so none can be made. */}
          <View
            aria-hidden={sending.isSending}
            inert={sending.isSending}
            style={[styles.fields, sending.isSending && styles.locked]}
          >
            {route.params.draft && !sending.sentForm && (
              <RestoredNotice
                form={form}
                mayHaveArrived={mayHaveArrived}
                onDiscard={navigation.goBack}
              />
            )}
            <PlaceField
              form={form}
              locating={locating}
              isChoosing={isChoosingPlace}
              onToggle={() => setPlaceToChange(isChoosingPlace ? null : form.place)}
              onElsewhere={handleElsewhere}
            />
            <TimeField
              time={observedAtOf(form)}
              isOpen={step === 'timePicker'}
              onOpen={() => open('timePicker')}
              onClose={closeStep}
              onChange={time => change(withPickedTime, time)}
            />
            <DetailsSection
              form={form}
              photoInput={photoInput}
              isTyping={isTyping}
              onChange={change}
              onTypingChange={setIsTyping}
            />
          </View>
        </Page>
      </View>
      {step === 'map' && (
        <PlacePicker
          form={form}
          fix={locating.fix}
          onChoose={position => handlePlace(withMapPlace, position)}
          onBack={closeStep}
        />
      )}
      {step === 'lastLook' && (
        <LastLook form={form} isSending={sending.isSending} footer={footer} onBack={closeStep} />
      )}
      {QUESTIONS.includes(step) && isFocused && (
        <Question
          step={step}
          form={form}
          onAnswer={step === 'elsewhere' ? handlePlace : proceed}
          onOpen={setStep}
        />
      )}
      <LeaveGuard
        isGuarding={hasDraft}
        mayHaveArrived={mayHaveArrived}
        onBack={isFormHidden && !isOver ? closeStep : null}
        onSave={saveForLater}
        onDiscard={discard}
      />
    </>
  )
}

const makeStyles = ({ unit }) => ({
  shown: { flex: 1 },
  hidden: { display: 'none' },
  fields: { gap: unit * 2.5 },
  locked: { opacity: 0.5, pointerEvents: 'none' }
})
