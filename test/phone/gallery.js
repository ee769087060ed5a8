import { randomUUID } from 'node:crypto'
import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { Platform } from 'react-native'
import sharp from 'sharp'

import { folders } from './disk'
import { internals, deviceState } from './deviceState'

const PICKED_URI = 'content://com.android.providers.media.documents/document/image%3A42'
// How the entries for latitude and longitude begin: the tag, then "three rationals".
const COORDINATE_ENTRIES = {
  LE: ['0200050003000000', '0400050003000000'],
  BE: ['0002000500000003', '0004000500000003']
}

let revealsPosition = false

function writeCopy(path, bytes) {
  writeFileSync(path, bytes)
  return pathToFileURL(path).href
}

// Android overwrites the coordinates where they lie, and leaves their tags.
function withPositionZeroed(photo) {
  const bytes = Buffer.from(photo)
  const tiff = bytes.indexOf('Exif\0\0') + 6
  const order = bytes.toString('latin1', tiff, tiff + 2) === 'II' ? 'LE' : 'BE'
  for (const entry of COORDINATE_ENTRIES[order]) {
    const at = bytes.indexOf(entry, tiff, 'hex')
    if (at < 0) continue
    const values = tiff + bytes[`readUInt32${order}`](at + 8)
    bytes.fill(0, values, values + 24)
  }
  return bytes
}

export const imagePicker = {
  async launchImageLibrary({ quality, maxWidth, maxHeight }, answer) {
    const { isBroken } = deviceState.gallery
    const next = await deviceState.gallery.next
    if (isBroken) return answer({ errorCode: 'others' })
    if (!next) return answer({ didCancel: true })

    let bytes = Platform.OS === 'android' ? withPositionZeroed(next) : next
    if (quality < 1 || maxWidth || maxHeight) bytes = await sharp(bytes).jpeg().toBuffer()
    const uri = writeCopy(join(folders.temporary, `${randomUUID().toUpperCase()}.jpg`), bytes)
    answer({ assets: [{ uri, type: 'image/jpg', fileSize: bytes.length }] })
  }
}

const coded = code => Object.assign(new Error(code), { code })

export const documentPicker = {
  async pick({ mode }) {
    if (deviceState.gallery.isBroken) throw coded('UNABLE_TO_OPEN_FILE_TYPE')
    if (!(await deviceState.gallery.next)) throw coded('OPERATION_CANCELED')
    // The other mode is diverted to the Photo Picker.
    revealsPosition = mode === 'open' && internals.hasMediaLocation
    return [{ uri: PICKED_URI, name: 'Ulv på marken.jpg', nativeType: 'image/jpeg' }]
  },

  async keepLocalCopy({ files: [{ uri, fileName }], destination }) {
    const base = destination === 'cachesDirectory' ? folders.cache : folders.documents
    const folder = join(base, randomUUID())
    mkdirSync(folder)

    const { next } = deviceState.gallery
    const bytes = revealsPosition ? next : withPositionZeroed(next)
    const localUri = writeCopy(join(folder, fileName), bytes)
    return bytes.length > 0
      ? [{ status: 'success', sourceUri: uri, localUri }]
      : [{ status: 'error', sourceUri: uri, copyError: 'No data was copied' }]
  }
}
