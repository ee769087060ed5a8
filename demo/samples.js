import { randomBytes } from 'node:crypto'

import { travel } from '../rules/geography.js'
import { TOKEN_BYTES, TOKEN_HEADER } from '../common/api.js'
import { FLAGS_TO_DISPUTE } from '../rules/limits.js'
import { HOUR } from '../rules/time.js'

import { SAMPLE_AREAS } from './places.js'
import { samplePhoto } from './samplePhoto.js'

const COUNT = 36

const TEMPLATES = [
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

// Each call comes from an install of its own.
async function post(url, fields = {}) {
  const body = new FormData()
  for (const [name, value] of Object.entries(fields)) body.set(name, value)
  const headers = { [TOKEN_HEADER]: randomBytes(TOKEN_BYTES).toString('base64') }
  const response = await fetch(url, { method: 'POST', headers, body })
  if (!response.ok) throw new Error(`The server refused a sample: ${await response.text()}`)
  return response.json()
}

export async function sendSamples(url) {
  for (let index = 0; index < COUNT; index++) {
    const { note, kind = 'sighting', isVerified, flags = 0 } = TEMPLATES[index % TEMPLATES.length]
    const position = travel(SAMPLE_AREAS[index % SAMPLE_AREAS.length], index * 350, index * 2.4)
    const observedAt = new Date(Date.now() - (2 + index ** 2 / 2) * HOUR).toISOString()

    const { id } = await post(`${url}/reports`, {
      kind,
      ...position,
      observedAt,
      wolfCount: kind === 'kill' ? 1 : 1 + (index % 3),
      notes: `Eksempel: ${note}`,
      ...((isVerified || kind === 'kill') && {
        photo: new Blob([await samplePhoto(position, observedAt)])
      }),
      ...(isVerified && { exifLat: position.lat, exifLng: position.lng, exifTakenAt: observedAt })
    })
    for (let flag = 0; flag < flags; flag++) await post(`${url}/reports/${id}/flag`)
  }
}
