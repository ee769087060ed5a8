import { useEffect, useState } from 'react'

import { discardPhoto, pickPhoto } from '../../device/photo'
import { newDraft, saveDraft } from '../../store/draft'
import { useLocate } from '../../store/location'
import { useSingleFlightMutation } from '../../store/useSingleFlightMutation'
import { logError } from '../../tools/logger'

// What the person has entered. The fix and the photo live here only, and end with the form.
export function useForm({ kind, draft }) {
  const [opening] = useState(() => ({ ...(draft ?? newDraft(kind)), fix: null, photo: null }))
  const [form, setForm] = useState(opening)

  const change = fields =>
    setForm(current => ({ ...current, ...fields, revision: current.revision + 1 }))

  const locating = useLocate(fix => fix && change({ fix: { ...fix, takenAt: Date.now() } }))
  const picking = useSingleFlightMutation({
    mutationKey: ['pick', form.id],
    mutationFn: pickPhoto,
    onSuccess: photo => photo && change({ photo })
  })

  useEffect(() => {
    // Only a safety net: the form works without it, and a send reports a phone that cannot save.
    if (form !== opening) saveDraft(form).catch(logError)
  }, [form, opening])

  useEffect(() => {
    if (form.photo) return () => discardPhoto(form.photo)
  }, [form.photo])

  return { form, isFilled: Boolean(draft) || form !== opening, change, locating, picking }
}
