import BlobUtil from 'react-native-blob-util'
import { fromByteArray } from 'react-native-quick-base64'

import { MINUTE } from '../../rules/time'

// The timeout is long because upload.js has its own. A redirect is not followed, since it would
// take the exact position to another host.
const OPTIONS = { timeout: 5 * MINUTE, followRedirect: false }

export function post({ url, headers, contentType, body, onSent }) {
  // The library takes ";base64" off the type again, and sends the decoded bytes.
  const typed = { ...headers, 'content-type': `${contentType};base64` }
  const task = BlobUtil.config(OPTIONS)
    .fetch('POST', url, typed, fromByteArray(body))
    .uploadProgress(onSent)
  return { answer: task.then(readAnswer), cancel: () => task.cancel() }
}

async function readAnswer(response) {
  const { status, headers } = response.info()
  // Header names keep the case that the server or its proxy gave them.
  const entries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value])
  return { status, headers: new Map(entries), text: await response.text() }
}
