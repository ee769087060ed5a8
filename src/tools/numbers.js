export const clamp = (value, min, max) => Math.min(Math.max(value, min), max)

// Rounds up, so that a distance just past a limit never reads as the limit itself.
export function formatDistance(metres) {
  const wholeMetres = Math.ceil(metres)
  if (wholeMetres < 1000) return `${wholeMetres} m`
  if (wholeMetres > 9900) return `${Math.round(wholeMetres / 1000)} km`
  return `${(Math.ceil(wholeMetres / 100) / 10).toFixed(1).replace('.', ',')} km`
}
