import { useEffect, useEffectEvent, useState } from 'react'
import { AppState } from 'react-native'

import { useQueryClient } from '@tanstack/react-query'

import { pickPhoto } from '../../device/photo'
import { dropDraft, newDraft, saveDraft } from '../../store/draft'
import { useLocate } from '../../store/location'
import { useSingleFlightMutation } from '../../store/useSingleFlightMutation'
import { stampNow } from '../../tools/serverClock'

import { withFix, withFixKept, withPhoto } from './formUpdates'

// What the person has entered. Every change is also saved as a draft.
export function useForm({ kind, draft }) {
  const client = useQueryClient()
  const [initialForm] = useState(() => draft ?? newDraft(kind))
  const [form, setForm] = useState(initialForm)
  const isFilled = Boolean(draft) || form !== initialForm

  const locating = useLocate(
    fix => fix && setForm(current => withFix(current, { ...fix, takenAt: stampNow() }))
  )
  const picking = useSingleFlightMutation({
    mutationKey: ['pick', form.id],
    mutationFn: pickPhoto,
    onSuccess: photo => photo && setForm(current => withPhoto(current, photo))
  })

  useEffect(() => {
    if (isFilled) saveDraft(client, form, { isInUse: true })
  }, [client, form, isFilled])

  // A new fix may be the person's home, and the photo or time that shows it may be yet to come. So
  // it is stored only when it could be lost: on sending, on saving for later, and here, as the app
  // is left for anything but the gallery.
  const handleAppState = useEffectEvent(state => {
    if (state === 'active' || !isFilled) return
    const leftForm = picking.isPending ? form : withFixKept(form)
    setForm(leftForm)
    // The app may be closed before the effect above gets to run.
    saveDraft(client, leftForm, { isInUse: true })
  })
  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppState)
    return () => subscription.remove()
  }, [])

  return {
    form,
    setForm,
    isFilled,
    locating,
    picking,
    saveForLater: () => saveDraft(client, withFixKept(form), { isInUse: false }),
    discard: () => dropDraft(client, form.id)
  }
}
