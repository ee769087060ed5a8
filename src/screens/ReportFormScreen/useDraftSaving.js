import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

import { useQueryClient } from '@tanstack/react-query'

import { dropDraft, saveDraft } from '../../store/draft'

import { withFixKept } from './formUpdates'

// Saves every change of the form as a draft, while `isEnabled`.
export function useDraftSaving({ form, setForm, isEnabled, isPicking }) {
  const client = useQueryClient()

  useEffect(() => {
    if (isEnabled) saveDraft(client, form, { isInUse: true })
  }, [client, form, isEnabled])

  // A new fix may be the person's home, and the photo or time that shows it may be yet to come. So
  // it is stored only when it could be lost: on sending, on saving for later, and here, as the app
  // is left for anything but the gallery.
  const handleAppState = useEffectEvent(state => {
    if (state === 'active' || !isEnabled) return
    const leftForm = isPicking ? form : withFixKept(form)
    setForm(leftForm)
    // The app may be closed before the effect above gets to run.
    saveDraft(client, leftForm, { isInUse: true })
  })
  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppState)
    return () => subscription.remove()
  }, [])

  return {
    saveForLater: () =>
      saveDraft(client, withFixKept(form, { isForLater: true }), { isInUse: false }),
    discard: () => dropDraft(client, form.id)
  }
}
