import './userAgent'

import { parse } from 'exifr/dist/lite.umd.js'

import { findPngExif, findWebpExif, isJpeg, textAt } from './formats'
import { findHeifExif } from './heif'

const MAX_SEGMENT_BYTES = 65_000

// Only these tags are decoded. Without TextDecoder, one Latin-1 "ø" in any other would throw.
const OPTIONS = {
  ifd0: ['Orientation', 'ModifyDate'],
  exif: [
    'DateTimeOriginal',
    'OffsetTimeOriginal',
    'CreateDate',
    'OffsetTimeDigitized',
    'OffsetTime'
  ],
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

// Returns no tags for a file of an unknown kind, or one whose metadata is damaged.
export async function readTags(bytes) {
  const exif = findWebpExif(bytes) ?? findPngExif(bytes) ?? findHeifExif(bytes)
  const jpeg = exif ? wrapInJpeg(exif.data) : bytes
  if (!isJpeg(jpeg)) return {}
  // exifr reports damage with errors of any class, so none of them can be told from a bug.
  return (await parse(jpeg, OPTIONS).catch(() => null)) ?? {}
}

// exifr gets the EXIF of every other format inside a JPEG with no picture.
function wrapInJpeg(data) {
  const start = textAt(data, 0) === 'Exif' ? 6 : 0
  const tiff = data.subarray(start, start + MAX_SEGMENT_BYTES)
  const length = tiff.length + 8
  const label = Array.from('Exif\0\0', letter => letter.charCodeAt(0))
  const segment = [0xff, 0xe1, length >> 8, length & 0xff, ...label, ...tiff]
  return new Uint8Array([0xff, 0xd8, ...segment, 0xff, 0xd9])
}
