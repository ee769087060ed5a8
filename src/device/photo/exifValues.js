// Imports name their extensions here, so that plain Node can load this file too.
import { isInDenmark } from '../../../rules/geography.js'
import { isRealPosition } from '../../../rules/photoMatch.js'
import { HOUR, isRealDate, MINUTE, SECOND } from '../../../rules/time.js'

const DATE_AND_TIME = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d):(\d\d):(\d\d)(?:\.\d+)?\s*(.*)/
const OFFSET = /^(?:Z|([+-])(\d\d):?(\d\d))$/
const WIDEST_ZONE = 14 * HOUR

// Where and when a photo was taken, from its raw EXIF tags. What it does not say is null.
export function placeAndTimeOf(tags) {
  const position = {
    lat: degreesOf(tags.GPSLatitude, tags.GPSLatitudeRef === 'S'),
    lng: degreesOf(tags.GPSLongitude, tags.GPSLongitudeRef === 'W')
  }
  const hasPlace = isRealPosition(position)
  return {
    ...(hasPlace ? position : { lat: null, lng: null }),
    takenAt: takenAtOf(tags, hasPlace && !isInDenmark(position))
  }
}

// A camera that writes decimal degrees or minutes may fill the unused parts with 0/0, which is NaN.
function degreesOf(parts, isNegative) {
  const value = parts?.[0] + (parts?.[1] || 0) / 60 + (parts?.[2] || 0) / 3600
  return isNegative ? -value : value
}

function takenAtOf(tags, isAbroad) {
  const gpsTime = gpsTimeOf(tags)
  const clock =
    readClock(tags.DateTimeOriginal, tags.OffsetTimeOriginal) ??
    readClock(tags.CreateDate, tags.OffsetTimeDigitized) ??
    // An editor may have renewed this one, so it is the last resort.
    (gpsTime === null ? readClock(tags.ModifyDate, tags.OffsetTime) : null)
  if (!clock) return gpsTime

  const asIfUtc = Date.UTC(...clock.parts)
  if (clock.offset !== null) return asIfUtc - clock.offset

  const isGpsTimeUsable = gpsTime !== null && Math.abs(gpsTime - asIfUtc) <= WIDEST_ZONE
  if (!isGpsTimeUsable) return new Date(...clock.parts).getTime()
  // GPS time is that of the last fix, which can be hours older than the photo but never newer. A
  // newer one means that the camera's clock is in another zone, such as UTC.
  return isAbroad ? gpsTime : Math.max(gpsTime, asIfUtc - danishOffsetAt(gpsTime))
}

function danishOffsetAt(time) {
  const options = { timeZone: 'Europe/Copenhagen', hour: 'numeric', hour12: false }
  const danishHour = parseInt(new Intl.DateTimeFormat('en-GB', options).format(time), 10)
  return ((danishHour - new Date(time).getUTCHours() + 24) % 24) * HOUR
}

// Returns `{ parts, offset }` with the arguments for `Date`, or null. A camera whose clock was
// never set writes zeros or blanks.
function readClock(text, offsetText) {
  const match = DATE_AND_TIME.exec(text)
  if (!match) return null
  const [year, month, day, hour, minute, second] = match.slice(1, 7).map(Number)
  if (!isRealDate(year, month, day)) return null
  // Some phones write the first hour of a day as 24.
  const parts = [year, month - 1, day, hour === 24 ? 0 : hour, minute, second]
  return { parts, offset: readOffset(match[7]) ?? readOffset(offsetText) }
}

function readOffset(text) {
  const match = OFFSET.exec(text)
  if (!match) return null
  const [, sign, hours = 0, minutes = 0] = match
  return (sign === '-' ? -1 : 1) * (hours * HOUR + minutes * MINUTE)
}

function gpsTimeOf({ GPSDateStamp, GPSTimeStamp }) {
  const midnight = readClock(`${GPSDateStamp} 00:00:00`)
  const [hours, minutes, seconds] = GPSTimeStamp?.length === 3 ? GPSTimeStamp : []
  if (!midnight || !Number.isFinite(hours + minutes)) return null
  return (
    Date.UTC(...midnight.parts) +
    hours * HOUR +
    minutes * MINUTE +
    Math.floor(seconds || 0) * SECOND
  )
}
