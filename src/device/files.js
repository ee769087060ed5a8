import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'

import { logError } from '../tools/logger'

const { fs } = BlobUtil

// Both pickers name their copy, or its folder, by a UUID. Earlier releases left the other kind.
const LEFTOVER = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.\w+)?$|^nitro_image_/i

const temporaryFolder = () =>
  Platform.OS === 'ios' ? fs.dirs.DocumentDir.replace(/Documents$/, 'tmp') : fs.dirs.CacheDir

// Not a cache, which the system may empty. iOS moves this folder with each update of the app, so a
// photo is known by its id and never by its path.
const photoFolder = () => `${fs.dirs.DocumentDir}/photos`
const nameOf = photo => `${photo.id}.jpg`

const pathOf = uri => decodeURIComponent(uri.replace('file://', ''))
const readBase64 = uri => fs.readFile(pathOf(uri), 'base64')

// What cannot be removed now is tried again at the next launch.
const unlink = path => fs.unlink(path).catch(logError)

async function removeFrom(folder, isUnwanted) {
  const names = await fs.ls(folder)
  await Promise.all(names.filter(isUnwanted).map(name => unlink(`${folder}/${name}`)))
  return names
}

export const sizeOf = async uri => (await fs.stat(pathOf(uri))).size

export const readBytes = async uri => toByteArray(await readBase64(uri))

export const removeFile = uri => unlink(pathOf(uri))

// Removes the copies that a picker made, if the app was killed before it could.
export const sweepFiles = () =>
  removeFrom(temporaryFolder(), name => LEFTOVER.test(name)).catch(logError)

// Android's image loader keeps each photo that it has shown, whatever the server's headers say.
export const clearImageCache = () =>
  removeFrom(temporaryFolder(), name => name === 'image_cache').catch(logError)

export const photoUri = photo => encodeURI(`file://${photoFolder()}/${nameOf(photo)}`)

// Unlike `photoUri`, it goes on showing the photo after that is discarded.
export const dataUriOf = async photo =>
  `data:image/jpeg;base64,${await readBase64(photoUri(photo))}`

export const readPhoto = photo => readBytes(photoUri(photo))

export async function writePhoto(photo, jpeg) {
  if (!(await fs.exists(photoFolder()))) await fs.mkdir(photoFolder())
  // On Android, the manifest keeps all of the app's files out of backups.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(encodeURI(photoFolder()))
  try {
    await fs.writeFile(pathOf(photoUri(photo)), fromByteArray(jpeg), 'base64')
  } catch (error) {
    // A full disk leaves part of the file.
    await discardPhoto(photo)
    throw error
  }
}

export const discardPhoto = photo => removeFile(photoUri(photo))

// Removes every stored photo but these, and resolves to those of them that are still there.
export async function restorePhotos(photos) {
  if (!(await fs.exists(photoFolder()))) return []
  const wanted = photos.map(nameOf)
  const stored = await removeFrom(photoFolder(), name => !wanted.includes(name))
  return photos.filter(photo => stored.includes(nameOf(photo)))
}
