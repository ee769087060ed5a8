export const FIX_DEADLINE_MS = 30_000

export const isAllowed = access => access === 'granted' || access === 'approximate'

export const fixOf = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy
})
