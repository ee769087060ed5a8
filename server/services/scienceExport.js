import { stringify } from 'csv-stringify/sync'

import { GRID_METRES, KILL_OFFSET_METRES } from '../../rules/blur.js'
import { statusForFlags } from '../../rules/status.js'
import { keepingCutoff } from './lifetimes.js'

// From the middle of a cell to its corner, rounded up.
const GRID_UNCERTAINTY = Math.ceil(GRID_METRES / Math.SQRT2 / 10) * 10

// Swedish is the locale that writes dates as ISO 8601 does.
const DANISH_DATE = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Copenhagen' })

// Darwin Core terms, but for the last three.
const COLUMNS = {
  eventDate: report => DANISH_DATE.format(report.observedAt),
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
  placedByHand: report => String(Boolean(report.placedByHand))
}

// No cell holds text that a user wrote, so none can be a spreadsheet formula.
export function exportCsv(store, now) {
  const rows = store.reports
    .kept(keepingCutoff(now))
    .map(report => Object.values(COLUMNS).map(cellOf => cellOf(report)))
  // Sorted by their own text, or their order would give away the time of day.
  return stringify([Object.keys(COLUMNS), ...rows.sort()])
}
