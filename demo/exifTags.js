// sharp's `withExif` tags for a photo taken at this place and time. `dateTimeOriginal` and `gpsTime`
// (UTC) are 'YYYY:MM:DD HH:mm:ss', and `offset` is like '+02:00'.
export function exifTags({ lat, lng, dateTimeOriginal, offset, gpsTime }) {
  const [gpsDate, gpsClock] = gpsTime?.split(' ') ?? []
  return {
    IFD0: { Make: 'Testkamera' },
    IFD2: {
      ...(dateTimeOriginal && { DateTimeOriginal: dateTimeOriginal }),
      ...(offset && { OffsetTimeOriginal: offset })
    },
    IFD3: {
      ...(lat !== undefined && {
        GPSLatitudeRef: lat < 0 ? 'S' : 'N',
        GPSLatitude: sexagesimal(lat),
        GPSLongitudeRef: lng < 0 ? 'W' : 'E',
        GPSLongitude: sexagesimal(lng)
      }),
      ...(gpsTime && {
        GPSDateStamp: gpsDate,
        GPSTimeStamp: gpsClock.replace(/(\d+):?/g, (_, part) => `${Number(part)}/1 `).trim()
      })
    }
  }
}

function sexagesimal(degrees) {
  const milliseconds = Math.round(Math.abs(degrees) * 3_600_000)
  const minutes = Math.floor(milliseconds / 60_000)
  return `${Math.floor(minutes / 60)}/1 ${minutes % 60}/1 ${milliseconds % 60_000}/1000`
}

// The times, for `exifTags`, of a camera set to UTC that takes a photo at this time.
export function exifClock(time) {
  const [date, clock] = new Date(time).toISOString().split(/[T.]/)
  return { dateTimeOriginal: `${date.replaceAll('-', ':')} ${clock}`, offset: '+00:00' }
}
