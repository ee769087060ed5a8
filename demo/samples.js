import { travel } from '../rules/geography.js'
import { FLAGS_TO_DISPUTE } from '../rules/limits.js'
import { HOUR } from '../rules/time.js'
import { newInstall } from '../test/server/install.js'

import { SAMPLE_AREAS } from './places.js'
import { samplePhoto } from './samplePhoto.js'

const COUNT = 36

const SORTS = [
  { note: 'Løb over markvejen mod plantagen.' },
  { note: 'Gik langs skovbrynet i tusmørket.', isVerified: true },
  { note: 'Muligvis en løs hund.', flags: FLAGS_TO_DISPUTE },
  { note: 'Mangler ét spørgsmålstegn i at blive omstridt.', flags: FLAGS_TO_DISPUTE - 1 },
  { note: 'Fundet ved landevejen.', kind: 'kill' },
  { note: 'Stod stille på heden et par minutter.', isVerified: true },
  { note: 'Set på lang afstand.' },
  { note: 'Fotoet ser gammelt ud.', kind: 'kill', flags: FLAGS_TO_DISPUTE },
  { note: 'Krydsede åen mod nord.' }
]

// Sends the samples through the API, each from an install of its own.
export async function sendSamples(url) {
  for (let index = 0; index < COUNT; index++) {
    const { note, kind = 'sighting', isVerified, flags = 0 } = SORTS[index % SORTS.length]
    const position = travel(SAMPLE_AREAS[index % SAMPLE_AREAS.length], index * 350, index * 2.4)
    const observedAt = Date.now() - (2 + index ** 2 / 2) * HOUR

    const { body } = await newInstall(url).report({
      kind,
      ...position,
      observedAt,
      wolfCount: kind === 'kill' ? 1 : 1 + (index % 3),
      notes: `Eksempel: ${note}`,
      ...((isVerified || kind === 'kill') && { photo: await samplePhoto(position, observedAt) }),
      ...(isVerified && { exifLat: position.lat, exifLng: position.lng, exifTakenAt: observedAt })
    })
    for (let flag = 0; flag < flags; flag++) await newInstall(url).flag(body.id)
  }
}
