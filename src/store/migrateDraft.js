import { HOUR } from '../../rules/time'

const timeOf = stamp => stamp?.serverTime ?? stamp?.phoneTime

// Turns a draft of release 1.0 or 1.1 into today's. Any other record is returned as it is.
export function migrateDraft(record) {
  if ('observedAt' in record) return from10(record)
  return 'fix' in record ? from11(record) : record
}

function from10({ observedAt, ...fields }) {
  const stamp = { serverTime: observedAt }
  const time = { source: 'picker', stamp }
  return { ...fields, openedAt: stamp, time, place: null, photo: null, isPhotoLost: false }
}

// Release 1.1 took the fix for the place unless it had a doubt. A doubt leaves the place unanswered.
function from11({ fix, place, placeDoubt, isTimeInDoubt, ...fields }) {
  const draft = { ...fields, place: null, photo: null }
  if (place && place.source !== 'fix') return { ...draft, place }
  if (!fix) return draft

  const { lat, lng, accuracy, takenAt } = fix
  const msFromFix = Math.abs(timeOf(fields.time?.stamp ?? fields.openedAt) - timeOf(takenAt))
  const isInDoubt = !place && (placeDoubt || (isTimeInDoubt && !fields.time) || msFromFix > HOUR)
  return isInDoubt ? draft : { ...draft, place: { source: 'fix', lat, lng, accuracy, takenAt } }
}
