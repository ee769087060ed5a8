import { launchImageLibrary } from 'react-native-image-picker'

// Resolves to the URI of a copy of the chosen photo, or to null.
export async function chooseFromGallery() {
  // Any size limit or lower quality makes the library encode the photo anew, without its EXIF.
  const { assets, didCancel, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    quality: 1,
    assetRepresentationMode: 'compatible'
  })
  if (errorCode) throw new Error(errorCode)
  return didCancel ? null : assets[0].uri
}
