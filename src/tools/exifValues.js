// Imports name their extensions here, so that plain Node can load this file too.
import { HOUR, MINUTE } from '../../rules/time.js'
import { isRealPosition } from '../../rules/photoMatch.js'

const DATE_AND_TIME = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d):(\d\d):(\d\d)/
const OFFSET = /^([+-])(\d\d):(\d\d)$/
const WIDEST_ZONE = 14 * HOUR

// Where and when a photo was taken, from its unrevived EXIF tags. What it does not say is null.
export function placeAndTimeOf(tags) {
  const position = { lat: tags.latitude, lng: tags.longitude }
  return {
    ...(isRealPosition(position) ? position : { lat: null, lng: null }),
    takenAt: takenAtOf(tags)
  }
}

function takenAtOf(tags) {
  const clock = readClock(tags.DateTimeOriginal)
  if (!clock) return null
  const asIfUtc = Date.UTC(...clock)

  const offset = readOffset(tags.OffsetTimeOriginal)
  if (offset !== null) return asIfUtc - offset

  // Some cameras repeat the time of a fix that is days old.
  const gpsTime = gpsTimeOf(tags)
  if (gpsTime !== null && Math.abs(gpsTime - asIfUtc) <= WIDEST_ZONE) return gpsTime

  return new Date(...clock).getTime()
}

// The arguments for `Date`, or null. A camera whose clock was never set writes zeros or blanks.
function readClock(text) {
  const match = DATE_AND_TIME.exec(text)
  if (!match) return null
  const [year, month, day, ...time] = match.slice(1).map(Number)
  const clock = [year, month - 1, day, ...time]
  const date = new Date(Date.UTC(...clock))
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? clock : null
}

function readOffset(text) {
  const match = OFFSET.exec(text)
  if (!match) return null
  const [, sign, hours, minutes] = match
  return (sign === '-' ? -1 : 1) * (hours * HOUR + minutes * MINUTE)
}

function gpsTimeOf({ GPSDateStamp, GPSTimeStamp }) {
  const midnight = readClock(`${GPSDateStamp} 00:00:00`)
  if (!midnight || GPSTimeStamp?.length !== 3) return null
  const [hours, minutes, seconds] = GPSTimeStamp
  return Date.UTC(...midnight) + hours * HOUR + minutes * MINUTE + Math.floor(seconds) * 1000
}
