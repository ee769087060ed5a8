import { IDEMPOTENCY_HEADER } from '../../common/api.js'
import { CODE_ALPHABET, CODE_LENGTH } from '../../rules/code.js'
import { DENMARK } from '../../rules/geography.js'
import { KINDS, NOTES_MAX_LENGTH, WOLF_COUNT } from '../../rules/limits.js'
import { API_ERRORS } from '../errors.js'
import { REDACTABLE_PARTS } from '../services/reports/published.js'

export const exactly = (description, properties) => ({
  description,
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false
})

export const ID = { type: 'string', format: 'uuid' }
export const STATUS = { type: 'string', enum: ['active', 'disputed'] }

const TIME = { type: 'string', format: 'date-time' }
const KIND = { type: 'string', enum: KINDS }
const COUNT = { type: 'integer', minimum: WOLF_COUNT.min, maximum: WOLF_COUNT.max }
const PLACED_BY_HAND = { type: 'boolean', description: "The place is not the device's own fix" }
const NOTES = { type: 'string', maxLength: NOTES_MAX_LENGTH }

export const REPORT = exactly('A report as anyone sees it', {
  id: ID,
  kind: KIND,
  lat: { type: 'number' },
  lng: { type: 'number' },
  observedAt: TIME,
  wolfCount: COUNT,
  verified: { type: 'boolean' },
  status: STATUS,
  notes: { ...NOTES, nullable: true },
  photoUrl: { type: 'string', nullable: true, description: 'A path on this server' },
  placedByHand: PLACED_BY_HAND,
  covered: { type: 'boolean', description: 'Flagged as offensive, and not yet decided' },
  redacted: {
    type: 'array',
    items: { type: 'string', enum: REDACTABLE_PARTS },
    description: 'The parts that the operator has erased'
  }
})

export const REPORT_FORM = {
  type: 'object',
  required: ['kind', 'lat', 'lng', 'observedAt', 'wolfCount'],
  properties: {
    kind: KIND,
    lat: { type: 'number', minimum: DENMARK.south, maximum: DENMARK.north },
    lng: { type: 'number', minimum: DENMARK.west, maximum: DENMARK.east },
    observedAt: TIME,
    wolfCount: COUNT,
    notes: NOTES,
    placedByHand: PLACED_BY_HAND,
    exifLat: { type: 'number' },
    exifLng: { type: 'number' },
    exifTakenAt: TIME,
    photo: { type: 'string', format: 'binary', description: 'JPEG, PNG or WebP. A kill needs one' }
  }
}

export const receiptOf = description =>
  exactly(description, {
    code: { type: 'string', pattern: `^[${CODE_ALPHABET}]{${CODE_LENGTH}}$` },
    id: ID,
    verified: { type: 'boolean' },
    report: { ...REPORT, nullable: true, description: 'As listed, or null if too old for the map' }
  })

export const SEND_HEADERS = {
  type: 'object',
  properties: {
    [IDEMPOTENCY_HEADER]: {
      type: 'string',
      pattern: '^[!-~]{1,200}$',
      description: 'Random, and the same for each try of one form'
    }
  }
}

export const NEEDS_TOKEN = [{ installToken: [] }]

const ERROR_DETAILS = {
  rate_limited: {
    limit: { type: 'string', enum: ['install', 'shared'], description: 'Whose limit it is' }
  },
  not_found: {
    deleted: { type: 'boolean', description: 'For a code: its report is known to be deleted' }
  }
}

// The `response` entries for these errors, one for each status.
export function errorResponses(...errors) {
  const statusOf = error => API_ERRORS[error][0]
  return Object.fromEntries(
    errors.map(statusOf).map(status => {
      const alike = errors.filter(error => statusOf(error) === status)
      const body = { error: { type: 'string', enum: alike }, message: { type: 'string' } }
      const properties = Object.assign({}, body, ...alike.map(error => ERROR_DETAILS[error]))
      return [status, { ...exactly(`Refused: ${alike.join(', ')}`, body), properties }]
    })
  )
}
