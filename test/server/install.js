import { randomBytes } from 'node:crypto'
import { stringify } from 'node:querystring'

import { IDEMPOTENCY_HEADER, TOKEN_BYTES, TOKEN_HEADER } from '../../common/api.js'
import { call, encodeMultipart, MULTIPART, openRequest } from './http.js'

export const JUTLAND = { lat: 56.31234, lng: 8.47891 }

export const newToken = () => randomBytes(TOKEN_BYTES).toString('base64')

// A time may be given as a Date or in milliseconds.
const asText = time =>
  typeof time === 'number' || time instanceof Date ? new Date(time).toISOString() : time

export function reportBody(fields) {
  const form = { kind: 'sighting', ...JUTLAND, observedAt: Date.now(), wolfCount: 1, ...fields }
  const times = { observedAt: asText(form.observedAt), exifTakenAt: asText(form.exifTakenAt) }
  return encodeMultipart(Object.entries({ ...form, ...times }))
}

// One phone's calls to the API. `connection` adds options of `http.request`, such as `headers`.
export function newInstall(url, token = newToken(), connection = {}) {
  const optionsFor = (method, headers) => ({
    ...connection,
    method,
    headers: { ...connection.headers, [TOKEN_HEADER]: token, ...headers }
  })
  const ask = (method, path, headers) => call(url + path, optionsFor(method, headers))
  const keyHeader = key => key !== undefined && { [IDEMPOTENCY_HEADER]: key }

  // A report whose body the test writes itself, at its own pace.
  const openReport = ({ key, headers } = {}) =>
    openRequest(
      `${url}/reports`,
      optionsFor('POST', { 'content-type': MULTIPART, ...keyHeader(key), ...headers })
    )

  return {
    token,
    openReport,
    report({ key, ...fields } = {}) {
      const { request, answer } = openReport({ key })
      request.end(reportBody(fields))
      return answer
    },
    flag: (id, reason) => ask('POST', `/reports/${id}/flag${reason ? `?reason=${reason}` : ''}`),
    deleteByCode: code => ask('DELETE', `/reports/by-code/${encodeURIComponent(code)}`),
    receipt: key => ask('GET', '/receipt', keyHeader(key)),
    list: query => ask('GET', `/reports?${stringify(query)}`)
  }
}
