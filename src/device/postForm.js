import BlobUtil from 'react-native-blob-util'

import { MINUTE } from '../../rules/limits'
import { pathOf } from './files'

// The caller decides when to give up. A redirect would take the exact position somewhere else.
const OPTIONS = { timeout: 5 * MINUTE, followRedirect: false }

export function postForm({ url, headers, fields, photo, onSent }) {
  const parts = Object.entries(fields).map(([name, data]) => ({ name, data }))
  if (photo) {
    const data = BlobUtil.wrap(pathOf(photo.uri))
    parts.push({ name: 'photo', filename: 'photo.jpg', type: 'image/jpeg', data })
  }

  const task = BlobUtil.config(OPTIONS).fetch('POST', url, headers, parts).uploadProgress(onSent)
  return { answer: task.then(readAnswer), cancel: () => task.cancel() }
}

async function readAnswer(response) {
  const { status, headers } = response.info()
  // Header names keep the case that the server or its proxy gave them.
  const name = Object.keys(headers).find(name => name.toLowerCase() === 'retry-after')
  return { status, retryAfter: headers[name] ?? null, text: await response.text() }
}
