import { useState } from 'react'

import { MATCH_HOURS } from '../../../rules/photoMatch'
import { HOUR } from '../../../rules/time'
import { pickPhoto } from '../../device/photo'
import { newDraft } from '../../store/draft'
import { useLocate } from '../../store/location'
import { useSingleFlightMutation } from '../../store/useSingleFlightMutation'
import { clockOffset, stampNow } from '../../tools/serverClock'

import { withFix, withPhoto } from './formUpdates'

// What the person has entered, and the searches for a fix and a photo that fill it in.
export function useForm({ kind, draft }) {
  const [initialForm] = useState(() => draft ?? newDraft(kind))
  const [form, setForm] = useState(initialForm)

  const locating = useLocate(
    fix => fix && setForm(current => withFix(current, { ...fix, takenAt: stampNow() }))
  )
  const picking = useSingleFlightMutation({
    mutationKey: ['pick', form.id],
    mutationFn: pickPhoto,
    onSuccess: photo => photo && setForm(current => withPhoto(current, withTrueTime(photo)))
  })

  return { form, setForm, isFilled: Boolean(draft) || form !== initialForm, locating, picking }
}

// A phone whose clock is far off dates its own photos by it. A photo that is recent by that clock
// is taken to be one of them.
function withTrueTime(photo) {
  const { takenAt } = photo.exif
  const margin = MATCH_HOURS * HOUR
  const isOwn = Math.abs(clockOffset()) > margin && Math.abs(Date.now() - (takenAt ?? NaN)) < margin
  return isOwn ? { ...photo, exif: { ...photo.exif, takenAt: takenAt + clockOffset() } } : photo
}
