import { createHash } from 'node:crypto'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'

import { passesFilter } from '../../rules/filters.js'
import { DAY, DAYS_ON_MAP } from '../../rules/limits.js'
import { mapCutoff } from './lifetimes.js'
import { Refusal } from './Refusal.js'

const compress = promisify(gzip)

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

const leavesListAt = (report, { days }) =>
  Math.min(report.observedAt + days * DAY, report.createdAt + DAYS_ON_MAP * DAY)

// What anyone may read. Every open map polls the same few lists, so each is built once per change.
export function createPublicMap({ store, now }) {
  const lists = new Map()

  function build(filter, time) {
    const reports = store.reports
      .shown(mapCutoff(time))
      .filter(report => passesFilter(report, filter, time))
    return {
      staleAt: reports.reduce((at, report) => Math.min(at, leavesListAt(report, filter)), Infinity),
      encoded: encode(reports)
    }
  }

  async function encode(reports) {
    const json = Buffer.from(JSON.stringify(reports.map(publish)))
    const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`
    return { json, etag, gzipped: await compress(json) }
  }

  return {
    // Resolves to `{ json, gzipped, etag }`.
    list(filter) {
      const name = `${filter.days} ${filter.type}`
      const version = store.reports.mapVersion()
      const list = lists.get(name)
      if (list?.version !== version || now() >= list.staleAt) {
        lists.set(name, { version, ...build(filter, now()) })
      }
      return lists.get(name).encoded
    },

    async photo(id, size) {
      const key = store.reports.shownById(id, mapCutoff(now()))?.photoKey
      const jpeg = key && (await store.photos.read(key, size))
      if (!jpeg) throw new Refusal('not_found', { message: 'Fotoet findes ikke' })
      return jpeg
    }
  }
}
