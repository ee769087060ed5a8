import { hash } from 'node:crypto'
import { stringify } from 'csv-stringify/sync'

import { GRID_METRES, KILL_OFFSET_METRES } from '../../rules/blur.js'
import { statusForFlags } from '../../rules/status.js'
import { HOUR } from '../../rules/time.js'
import { keepingCutoff } from './lifetimes.js'

const ROWS_PER_CHUNK = 1000

// From the middle of a cell to its corner, rounded up.
const GRID_UNCERTAINTY = Math.ceil(GRID_METRES / Math.SQRT2 / 10) * 10

const ROUNDING = `Time reduced to the date. Position rounded to a ${GRID_METRES} m grid`
const GENERALIZATIONS = {
  sighting: `${ROUNDING}.`,
  kill: `${ROUNDING} and moved up to ${KILL_OFFSET_METRES} m at random.`
}

// Returns a function from a time to its date in Denmark.
function createDanishDates() {
  // Swedish is the locale that writes dates as ISO 8601 does.
  const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Copenhagen' })
  // Formatting is slow, and the date only changes on the hour.
  const datesByHour = {}
  return time => (datesByHour[Math.floor(time / HOUR)] ??= format(time))
}

// Darwin Core terms, except for kind, verified, disputed and placedByHand.
const COLUMNS = {
  eventDate: report => report.eventDate,
  decimalLatitude: report => report.lat,
  decimalLongitude: report => report.lng,
  geodeticDatum: () => 'EPSG:4326',
  coordinateUncertaintyInMeters: ({ kind }) =>
    GRID_UNCERTAINTY + (kind === 'kill' ? KILL_OFFSET_METRES : 0),
  basisOfRecord: () => 'HumanObservation',
  scientificName: () => 'Canis lupus',
  individualCount: report => report.wolfCount,
  vitality: ({ kind }) => (kind === 'kill' ? 'dead' : 'alive'),
  kind: report => report.kind,
  verified: report => String(Boolean(report.verified)),
  // From the count, since an expired report's status no longer tells.
  disputed: report => String(statusForFlags(report.flagCount, report.verdict) === 'disputed'),
  placedByHand: report => String(Boolean(report.placedByHand)),
  // From a value that never changes and is never published, so it does not lead to the public id.
  occurrenceID: report =>
    `ulvekort:${hash('sha256', `occurrence ${report.sendHash}`).slice(0, 32)}`,
  dataGeneralizations: ({ kind }) => GENERALIZATIONS[kind]
}

const compare = (a, b) => Number(a > b) - Number(a < b)

// Yields the CSV in pieces. No cell holds text that a user wrote, so none can be a formula.
export function* exportCsv(store, now) {
  // Read whole before any is written, since an open query keeps deleted reports from being erased.
  const reports = store.reports.kept(keepingCutoff(now))
  const danishDate = createDanishDates()
  for (const report of reports) report.eventDate = danishDate(report.observedAt)
  // The order of storage would give away the time of day.
  reports.sort(
    (a, b) => compare(a.eventDate, b.eventDate) || a.lat - b.lat || compare(a.sendHash, b.sendHash)
  )

  yield stringify([Object.keys(COLUMNS)])
  const cells = Object.values(COLUMNS)
  for (let start = 0; start < reports.length; start += ROWS_PER_CHUNK) {
    const chunk = reports.slice(start, start + ROWS_PER_CHUNK)
    yield stringify(chunk.map(report => cells.map(cellOf => cellOf(report))))
  }
}
