import { isRealDate } from '../../rules/time.js'
import { ApiError, invalid } from '../errors.js'
import { REPORT_FORM } from './schemas.js'

export const MAX_PHOTO_BYTES = 15 * 2 ** 20

const PARSING = {
  limits: { fileSize: MAX_PHOTO_BYTES, fieldSize: 16 * 1024, parts: 20 },
  isPartAFile: name => name === 'photo'
}

// Number() would take "", "0x37" and "Infinity"; Date.parse a time with no zone, and 30 February.
const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i
const ZONED_TIME = /^(\d{4})-(\d\d)-(\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/

const toNumber = text => (DECIMAL.test(text) ? Number(text) : NaN)

function toTime(text) {
  const [, year, month, day] = ZONED_TIME.exec(text) ?? []
  return isRealDate(year, month, day) ? Date.parse(text) : NaN
}

function toBoolean(name, text = 'false') {
  if (text !== 'true' && text !== 'false') throw invalid(name)
  return text === 'true'
}

// Returns the upload's values. An unreadable number or time is NaN, which the rules then refuse.
export async function readReportForm(request) {
  const parts = await readParts(request).catch(error => {
    // The parser reports a bad body with a plain Error. A TypeError is a bug, and becomes a 500.
    if (error instanceof ApiError || error.name === 'TypeError') throw error
    throw error.statusCode === 413 ? new ApiError('too_large') : invalid('multipart/form-data')
  })

  return {
    kind: parts.kind,
    lat: toNumber(parts.lat),
    lng: toNumber(parts.lng),
    observedAt: toTime(parts.observedAt),
    wolfCount: toNumber(parts.wolfCount),
    notes: parts.notes,
    placedByHand: toBoolean('placedByHand', parts.placedByHand),
    photo: parts.photo,
    exif: {
      lat: toNumber(parts.exifLat),
      lng: toNumber(parts.exifLng),
      takenAt: toTime(parts.exifTakenAt)
    }
  }
}

async function readParts(request) {
  const parts = {}
  for await (const part of request.parts(PARSING)) {
    const name = part.fieldname
    if (!Object.hasOwn(REPORT_FORM.properties, name)) continue

    const isWholeText = typeof part.value === 'string' && !part.valueTruncated
    if (name in parts || !(part.file || isWholeText)) throw invalid(name)
    parts[name] = part.file ? await part.toBuffer() : part.value
  }
  return parts
}
