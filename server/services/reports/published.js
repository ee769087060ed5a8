import { mapCutoff } from '../../../rules/limits.js'
import { ApiError } from '../../errors.js'

export const REDACTABLE_PARTS = ['notes', 'photo']

// The public fields of a stored report.
export const publish = report => ({
  id: report.id,
  kind: report.kind,
  lat: report.lat,
  lng: report.lng,
  observedAt: new Date(report.observedAt).toISOString(),
  wolfCount: report.wolfCount,
  verified: Boolean(report.verified),
  status: report.status,
  notes: report.notes,
  photoUrl: report.photoKey && `/reports/${report.id}/photo`,
  placedByHand: Boolean(report.placedByHand),
  covered: Boolean(report.covered),
  redacted: REDACTABLE_PARTS.filter(part => report[`${part}Redacted`])
})

// Returns the report as the map lists it, or null if it is not on the map.
export function publishedReport({ store, now }, id) {
  const report = store.reports.shownById({ id, cutoff: mapCutoff(now()) })
  return report ? publish(report) : null
}

export async function publishedPhoto({ store, now }, id, size) {
  const key = store.reports.shownById({ id, cutoff: mapCutoff(now()) })?.photoKey
  const jpeg = key && (await store.photos.read(key, size))
  if (!jpeg) throw new ApiError('not_found', { message: 'Fotoet findes ikke' })
  return jpeg
}
