import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises'

import { DeviceEventEmitter, Platform } from 'react-native'

import { excludeFromBackup, folders } from './disk'
import { sendOverNetwork } from './network'
import { emitsEvents } from './system'
import { deviceState, internals } from './deviceState'

// As a proxy may write them.
const capitalised = headers =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      name.replace(/\b\w/g, letter => letter.toUpperCase()),
      value
    ])
  )

// Reports that this fraction of each upload under way has left. Each starts out at a half.
export function moveUploads(fraction) {
  for (const [taskId, { total, reportsProgress }] of internals.uploads) {
    const event = { taskId, written: Math.round(total * fraction), total }
    if (reportsProgress) DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', event)
  }
}

async function fetchBlob({ followRedirect = true }, taskId, method, url, headers, text, callback) {
  const type = headers['content-type']
  const body = Buffer.from(text, type.includes(';base64') ? 'base64' : 'utf8')
  deviceState.uploads.push(body.toString('latin1'))
  const controller = new AbortController()
  const { uploads } = internals
  uploads.set(taskId, { controller, total: body.length })
  Promise.resolve(0.5).then(moveUploads)

  try {
    const answer = await sendOverNetwork(url, {
      method,
      body,
      headers: { ...headers, 'content-type': type.replace(';base64', '') },
      redirect: followRedirect ? 'follow' : 'manual',
      signal: controller.signal
    })
    moveUploads(1)
    const info = { status: answer.status, headers: capitalised(answer.headers) }
    callback(null, 'utf8', answer.body.toString(), info)
  } catch (error) {
    callback(error.message)
  } finally {
    uploads.delete(taskId)
  }
}

const withCallback = (work, callback) =>
  work.then(
    result => callback(null, result),
    error => callback(error.message)
  )

// Its file calls take plain paths: a URI, or a path that is still percent-encoded, is not found.
export const blobUtil = {
  ...emitsEvents,
  getConstants: () => ({ DocumentDir: folders.documents, CacheDir: folders.cache }),
  ls: path => readdir(path),
  readFile: (path, encoding) => readFile(path, encoding),
  writeFile: (path, encoding, text) => writeFile(path, text, encoding),
  exists: (path, callback) => callback(existsSync(path)),
  // A folder that is already there is an error.
  mkdir: path => mkdir(path),
  // This one takes a URL. Before iOS 17, one that is not percent-encoded is ignored without an error.
  async excludeFromBackupKey(url) {
    if (!url.includes(' ')) excludeFromBackup(decodeURI(url.replace('file://', '')))
  },
  stat: (path, callback) => withCallback(stat(path), callback),
  // A file that is already gone is an error on Android only.
  unlink: (path, callback) =>
    withCallback(rm(path, { recursive: true, force: Platform.OS === 'ios' }), callback),

  fetchBlob,
  fetchBlobForm() {
    throw new Error('On Android this would write the form, position and all, to the cache folder')
  },
  enableUploadProgressReport: taskId => (internals.uploads.get(taskId).reportsProgress = true),
  cancelRequest: taskId => internals.uploads.get(taskId)?.controller.abort()
}
