import './userAgent'

import { fileParsers, parse } from 'exifr/dist/lite.umd.js'

import { findWebpExif, wrapInJpeg } from './webp'

// Only these tags are decoded. Without TextDecoder, one Latin-1 "ø" in any other would throw.
const OPTIONS = {
  ifd0: ['Orientation'],
  exif: ['DateTimeOriginal', 'OffsetTimeOriginal'],
  gps: [
    'GPSLatitudeRef',
    'GPSLatitude',
    'GPSLongitudeRef',
    'GPSLongitude',
    'GPSDateStamp',
    'GPSTimeStamp'
  ],
  translateValues: false,
  // A revived date ignores the photo's offset.
  reviveValues: false
}

// Bytes 4 to 12 of the file.
export const HEIC_SIGNATURE = /^ftyp(hei|hev|mif1|msf1)/

// exifr's own test refuses the long list of brands that iOS 18 writes.
fileParsers.get('heic').canHandle = (file, firstTwoBytes) =>
  firstTwoBytes === 0 && HEIC_SIGNATURE.test(file.getString(4, 8))

// A format that exifr does not know, or damaged metadata, gives no tags.
export async function readTags(bytes) {
  const webpExif = findWebpExif(bytes)
  return (await parse(webpExif ? wrapInJpeg(webpExif) : bytes, OPTIONS).catch(() => null)) ?? {}
}
