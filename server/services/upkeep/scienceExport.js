import { hash } from 'node:crypto'
import { stringify } from 'csv-stringify/sync'

import { GRID_METRES, KILL_OFFSET_METRES } from '../../../rules/blur.js'
import { statusForFlags } from '../../../rules/status.js'
import { HOUR } from '../../../rules/time.js'

// From the middle of a cell to its corner, rounded up.
const GRID_UNCERTAINTY = Math.ceil(GRID_METRES / Math.SQRT2 / 10) * 10

const ROUNDING = `Time reduced to the date. Position rounded to a ${GRID_METRES} m grid`
const GENERALIZATIONS = {
  sighting: `${ROUNDING}.`,
  kill: `${ROUNDING} and moved up to ${KILL_OFFSET_METRES} m at random.`
}
const VERDICTS = { approved: 'approved by the operator', upheld: 'dispute upheld by the operator' }

// Returns a function from a time to its date in Denmark.
function createDanishDates() {
  // Swedish is the locale that writes dates as ISO 8601 does.
  const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Copenhagen' })
  // Formatting is slow, and the date only changes on the hour.
  const datesByHour = {}
  return time => (datesByHour[Math.floor(time / HOUR)] ??= format(time))
}

// From the count, since an expired report's status no longer tells.
const isDisputed = report => statusForFlags(report.flagCount, report.verdict) === 'disputed'

const describeChecks = report =>
  [
    report.verified ? 'photo matches place and time' : 'no matching photo',
    isDisputed(report) ? 'disputed by users' : 'not disputed',
    VERDICTS[report.verdict] ?? 'no verdict by the operator'
  ].join(' | ')

// Darwin Core terms, except for kind, verified, disputed and placedByHand.
const COLUMNS = {
  eventDate: report => report.eventDate,
  decimalLatitude: report => report.lat,
  decimalLongitude: report => report.lng,
  geodeticDatum: () => 'EPSG:4326',
  coordinateUncertaintyInMeters: ({ kind, placedByHand }) =>
    placedByHand ? null : GRID_UNCERTAINTY + (kind === 'kill' ? KILL_OFFSET_METRES : 0),
  basisOfRecord: () => 'HumanObservation',
  scientificName: () => 'Canis lupus',
  individualCount: report => report.wolfCount,
  vitality: ({ kind }) => (kind === 'kill' ? 'dead' : 'alive'),
  kind: report => report.kind,
  verified: report => String(Boolean(report.verified)),
  disputed: report => String(isDisputed(report)),
  placedByHand: report => String(Boolean(report.placedByHand)),
  // From a value that never changes and is never published, so it does not lead to the public id.
  occurrenceID: report =>
    `ulvekort:${hash('sha256', `occurrence ${report.sendHash}`).slice(0, 32)}`,
  dataGeneralizations: ({ kind }) => GENERALIZATIONS[kind],
  identificationVerificationStatus: describeChecks,
  taxonRank: () => 'species',
  kingdom: () => 'Animalia',
  informationWithheld: () => 'Notes and photos are not included. The observer is anonymous.'
}

const compare = (a, b) => Number(a > b) - Number(a < b)

// No cell holds text that a user wrote, so none can be a formula.
export function exportCsv(store) {
  const reports = store.reports.sent()
  const danishDate = createDanishDates()
  for (const report of reports) report.eventDate = danishDate(report.observedAt)
  // The order of storage would give away the time of day.
  reports.sort(
    (a, b) => compare(a.eventDate, b.eventDate) || a.lat - b.lat || compare(a.sendHash, b.sendHash)
  )

  const rows = reports.map(report => Object.values(COLUMNS).map(cellOf => cellOf(report)))
  return stringify([Object.keys(COLUMNS), ...rows])
}
