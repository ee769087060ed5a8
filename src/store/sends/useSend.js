import { useRef, useState } from 'react'

import { useQueryClient } from '@tanstack/react-query'

import { cleanNotes } from '../../../rules/notes'
import { rethrowAs } from '../../tools/errors'
import { isUnanswered } from '../api'
import { reloadReports } from '../reports'
import { useSingleFlightMutation } from '../useSingleFlightMutation'

import { saveReceipt, removeAttempt, recordAttempt } from './pendingSends'
import { postReport } from './sendsApi'

// Sends the form whose idempotency key is `key`, as often as the person asks.
export function useSend(key) {
  const client = useQueryClient()
  const [progress, setProgress] = useState(0)
  const cancelling = useRef(null)

  const { mutate, data, error, isPending, variables } = useSingleFlightMutation({
    mutationKey: ['send', key],
    mutationFn: async form => {
      setProgress(0)
      cancelling.current = new AbortController()
      const { signal } = cancelling.current

      // Without this note a lost answer would be a lost code, so nothing is sent without it.
      const attempt = await recordAttempt(form).catch(rethrowAs('storage'))
      const request = {
        key,
        fields: toFields(form),
        photo: form.photo,
        onProgress: setProgress,
        signal
      }
      const answer = await postReport(request).catch(async failure => {
        if (!isUnanswered(failure)) await removeAttempt(attempt)
        throw failure
      })

      reloadReports(client)
      return saveReceipt(client, attempt, answer, answer.isRepeat ? 'repeat' : 'answer')
    }
  })

  return {
    send: mutate,
    cancel: () => cancelling.current?.abort(),
    sentForm: variables,
    isSending: isPending,
    progress,
    failure: error,
    receipt: data
  }
}

const toIso = time => (time ? new Date(time).toISOString() : null)

function toFields({ kind, fix, observedAt, wolfCount, notes, photo }) {
  const values = {
    kind,
    lat: fix.lat,
    lng: fix.lng,
    observedAt: toIso(observedAt),
    wolfCount,
    notes: cleanNotes(notes) || null,
    exifLat: photo?.exif.lat,
    exifLng: photo?.exif.lng,
    exifTakenAt: toIso(photo?.exif.takenAt)
  }
  const present = Object.entries(values).filter(
    ([, value]) => value !== null && value !== undefined
  )
  return Object.fromEntries(present.map(([name, value]) => [name, String(value)]))
}
