import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker'
import { PERMISSIONS, request } from 'react-native-permissions'

import { AppError } from '../../tools/errors'
import { sweepFiles } from '../files'

// Android's Photo Picker zeroes a photo's position, so this opens the document picker.
export async function chooseFromGallery() {
  // If this is refused the photo still comes, without its position.
  await request(PERMISSIONS.ANDROID.ACCESS_MEDIA_LOCATION)
  try {
    const [{ uri }] = await pick({ mode: 'open', type: types.images })
    return await copyToCache(uri)
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

async function copyToCache(uri) {
  const [{ status, localUri, copyError }] = await keepLocalCopy({
    files: [{ uri, fileName: 'original' }],
    destination: 'cachesDirectory'
  })
  if (status === 'success') return localUri

  // Part of the file may have been written, in a folder that the library does not name.
  await sweepFiles()
  throw new AppError('unreadable', { cause: copyError })
}
