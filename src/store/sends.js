import { useRef, useState } from 'react'

import { useQueryClient } from '@tanstack/react-query'
import { useDispatch } from 'react-redux'

import { cleanNotes } from '../../rules/reportChecks'
import { settings } from '../device/settings'
import { upload } from '../device/upload'
import { rethrowAs } from '../tools/errors'

import { isUnanswered, readAnswer, request } from './api'
import { invalidateAttempts, recordAttempt, removeAttempt, sendMutationKey } from './attempts'
import { isPlacedByHand, observedAtOf } from './drafts'
import { headersFor, isReceipt, saveReceipt } from './receipts'
import { useSingleFlightMutation } from './useSingleFlightMutation'

// The smallest call there is. Like any other, it sets the app's clock.
async function pingServer(signal) {
  readAnswer(await request('GET', '/health', { signal }), body => body.status === 'ok')
}

async function postReport({ key, fields, photo, onProgress, signal }) {
  const url = `${settings.apiUrl}/reports`
  const headers = await headersFor(key)
  const startedAt = Date.now()
  const answer = {
    ...(await upload({ url, headers, fields, photo, onProgress, signal })),
    startedAt
  }
  return { ...readAnswer(answer, isReceipt), isRepeat: answer.status === 200 }
}

// Sends the draft whose id is `key`, as often as the person asks.
export function useSend(key) {
  const client = useQueryClient()
  const dispatch = useDispatch()
  const [progress, setProgress] = useState(0)
  const abortController = useRef(null)

  const { mutate, data, error, isPending, variables } = useSingleFlightMutation({
    mutationKey: sendMutationKey(key),
    mutationFn: async draft => {
      setProgress(0)
      abortController.current = new AbortController()
      const { signal } = abortController.current
      // A failed upload may have arrived. If this call fails, it is certain that nothing was sent.
      await pingServer(signal)

      // Without this record a lost answer would be a lost code, so nothing is sent without it.
      const attempt = await recordAttempt(draft).catch(rethrowAs('storage'))
      invalidateAttempts(client)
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

      return saveReceipt(client, dispatch, attempt, answer, answer.isRepeat ? 'repeat' : 'answer')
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

// Only a fix can verify a photo, so with any other place the EXIF values are not sent.
function verificationFields(draft) {
  if (isPlacedByHand(draft)) return { placedByHand: true }
  const exif = draft.photo?.exif
  return { exifLat: exif?.lat, exifLng: exif?.lng, exifTakenAt: toIso(exif?.takenAt) }
}

function toFields(draft) {
  const values = {
    kind: draft.kind,
    observedAt: toIso(observedAtOf(draft)),
    wolfCount: draft.wolfCount,
    notes: cleanNotes(draft.notes) || null,
    lat: draft.place.lat,
    lng: draft.place.lng,
    ...verificationFields(draft)
  }
  const present = Object.entries(values).filter(
    ([, value]) => value !== null && value !== undefined
  )
  return Object.fromEntries(present.map(([name, value]) => [name, String(value)]))
}
