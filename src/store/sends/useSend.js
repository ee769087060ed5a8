import { useRef, useState } from 'react'

import { useQueryClient } from '@tanstack/react-query'

import { cleanNotes } from '../../../rules/notes'
import { rethrowAs } from '../../tools/errors'
import { isClockSynced } from '../../tools/serverClock'
import { isUnanswered } from '../api'
import { isPlacedByHand, observedAtOf } from '../draft'
import { useSingleFlightMutation } from '../useSingleFlightMutation'

import { invalidateAttempts, recordAttempt, removeAttempt, sendMutationKey } from './attempts'
import { saveReceipt } from './receipts'
import { postReport, syncClockWithServer } from './sendsApi'

// Sends the draft whose id is `key`, as often as the person asks.
export function useSend(key) {
  const client = useQueryClient()
  const [progress, setProgress] = useState(0)
  const abortController = useRef(null)

  const { mutate, data, error, isPending, variables } = useSingleFlightMutation({
    mutationKey: sendMutationKey(key),
    mutationFn: async draft => {
      setProgress(0)
      abortController.current = new AbortController()
      const { signal } = abortController.current
      if (!isClockSynced()) await syncClockWithServer(signal)

      // Without this record a lost answer would be a lost code, so nothing is sent without it.
      const attempt = await recordAttempt(draft).catch(rethrowAs('storage'))
      const request = {
        key,
        fields: toFields(draft),
        photo: draft.photo,
        onProgress: setProgress,
        signal
      }
      const answer = await postReport(request).catch(async failure => {
        // After a bug, too, nobody knows whether the report arrived.
        if (failure.reason && !isUnanswered(failure)) await removeAttempt(attempt)
        throw failure
      })

      return saveReceipt(client, attempt, answer, answer.isRepeat ? 'repeat' : 'answer')
    },
    onSettled: () => invalidateAttempts(client)
  })

  return {
    send: mutate,
    cancel: () => abortController.current?.abort(),
    sentForm: variables,
    isSending: isPending,
    progress,
    failure: error,
    receipt: data
  }
}

const toIso = time => (time ? new Date(time).toISOString() : null)

// With a place chosen by hand nothing can be verified, so neither the fix nor the EXIF is sent.
function placeFields(draft) {
  const { fix, place, photo } = draft
  if (isPlacedByHand(draft)) return { lat: place.lat, lng: place.lng, placedByHand: true }
  return {
    lat: fix.lat,
    lng: fix.lng,
    exifLat: photo?.exif.lat,
    exifLng: photo?.exif.lng,
    exifTakenAt: toIso(photo?.exif.takenAt)
  }
}

function toFields(draft) {
  const values = {
    kind: draft.kind,
    observedAt: toIso(observedAtOf(draft)),
    wolfCount: draft.wolfCount,
    notes: cleanNotes(draft.notes) || null,
    ...placeFields(draft)
  }
  const present = Object.entries(values).filter(
    ([, value]) => value !== null && value !== undefined
  )
  return Object.fromEntries(present.map(([name, value]) => [name, String(value)]))
}
