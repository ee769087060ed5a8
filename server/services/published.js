import { mapCutoff } from './lifetimes.js'
import { ApiError } from './ApiError.js'

// All that anyone may read of a report.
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
  photoUrl: report.photoKey && `/reports/${report.id}/photo`
})

export async function publishedPhoto({ store, now }, id, size) {
  const key = store.reports.shownById(id, mapCutoff(now()))?.photoKey
  const jpeg = key && (await store.photos.read(key, size))
  if (!jpeg) throw new ApiError('not_found', { message: 'Fotoet findes ikke' })
  return jpeg
}
