import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { logError } from '../tools/logger'

// IndexedDB. The default store is localStorage, where a photo would leave no room for codes.
const storage = createAsyncStorage('photos')
// The stored photos as data URIs, by id.
const uris = new Map()

// The chooser hands over a File, and makes no copy that would need removing.
export const sizeOf = async file => file.size

export const readBytes = async file => new Uint8Array(await file.arrayBuffer())

export async function removeFile() {}

export async function sweepFiles() {}

// There is nothing to clear, since a browser obeys the photos' `no-store` header.
export async function clearImageCache() {}

export const photoUri = photo => uris.get(photo.id)

export async function dataUriOf(photo) {
  if (!uris.has(photo.id)) throw new Error('The photo has been discarded')
  return photoUri(photo)
}

export const readPhoto = async photo => readBytes(await fetch(await dataUriOf(photo)))

export async function writePhoto(photo, jpeg) {
  const reader = new FileReader()
  reader.readAsDataURL(new Blob([jpeg], { type: 'image/jpeg' }))
  await new Promise(resolve => (reader.onloadend = resolve))
  await storage.setItem(photo.id, reader.result)
  uris.set(photo.id, reader.result)
}

export async function discardPhoto(photo) {
  uris.delete(photo.id)
  await storage.removeItem(photo.id).catch(logError)
}

export async function restorePhotos(photos) {
  const wanted = photos.map(photo => photo.id)
  await storage.removeMany((await storage.getAllKeys()).filter(id => !wanted.includes(id)))
  for (const [id, uri] of Object.entries(await storage.getMany(wanted))) if (uri) uris.set(id, uri)
  return photos.filter(photoUri)
}
