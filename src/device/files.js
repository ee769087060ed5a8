import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { toByteArray } from 'react-native-quick-base64'
import { logError } from '../tools/logger'

const { fs } = BlobUtil

// Both pickers name their copy, or its folder, by a UUID. So does the resizer on iOS.
export const UUID_NAMED = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.\w+)?$/i
const LEFTOVERS = [UUID_NAMED, /^nitro_image_/]

const temporaryFolder = () =>
  Platform.OS === 'ios' ? fs.dirs.DocumentDir.replace(/Documents$/, 'tmp') : fs.dirs.CacheDir

export const pathOf = uri => decodeURIComponent(uri.replace('file://', ''))

export const sizeOf = async uri => (await fs.stat(pathOf(uri))).size

export const readBytes = async uri => toByteArray(await fs.readFile(pathOf(uri), 'base64'))

// What cannot be removed now is tried again by the next launch's sweep.
const unlink = path => fs.unlink(path).catch(logError)

export const removeFile = uri => unlink(pathOf(uri))

export async function sweepFiles(patterns = LEFTOVERS) {
  const folder = temporaryFolder()
  const names = await fs.ls(folder).catch(logError)
  const matches = (names ?? []).filter(name => patterns.some(pattern => pattern.test(name)))
  await Promise.all(matches.map(name => unlink(`${folder}/${name}`)))
}

// Android's image loader keeps each photo that it has shown, whatever the server's headers say.
export const clearImageCache = () => sweepFiles([/^image_cache$/])
