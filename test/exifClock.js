// The tags, for `makePhoto`, of a camera set to UTC that takes a photo at this time.
export function exifClock(time) {
  const [date, clock] = new Date(time).toISOString().split(/[T.]/)
  return { dateTimeOriginal: `${date.replaceAll('-', ':')} ${clock}`, offset: '+00:00' }
}
