import { useState } from 'react'
import { Keyboard } from 'react-native'

import { cleanNotes } from '../../../rules/notes'
import { useTerms } from '../../store/terms'

import { findPlaceDoubt, hasTimeDoubt } from './doubts'
import { withFixKept } from './formUpdates'

// What lies between "Indsend" and the send. `step` is 'questions', 'terms' or null.
export function useSendSteps({ form, setForm, onSend, onOpenMap }) {
  const terms = useTerms()
  const [step, setStep] = useState(null)

  function send(readyForm) {
    const sentForm = withFixKept(readyForm)
    setStep(null)
    setForm(sentForm)
    onSend(sentForm)
  }

  function askForTermsOrSend(answeredForm) {
    const hasOwnContent = answeredForm.photo || cleanNotes(answeredForm.notes)
    if (hasOwnContent && !terms.isAccepted) setStep('terms')
    else send(answeredForm)
  }

  return {
    step,
    start() {
      Keyboard.dismiss()
      if (findPlaceDoubt(form) || hasTimeDoubt(form)) setStep('questions')
      else askForTermsOrSend(form)
    },
    answer(answeredForm, { needsMap }) {
      setForm(answeredForm)
      if (!needsMap) return askForTermsOrSend(answeredForm)
      setStep(null)
      onOpenMap()
    },
    acceptTerms() {
      terms.accept()
      send(form)
    },
    cancel: () => setStep(null)
  }
}
