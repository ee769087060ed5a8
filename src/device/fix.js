export const FIX_DEADLINE_MS = 30_000

export const fixOf = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy
})
