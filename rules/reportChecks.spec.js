import fc from 'fast-check'

import {
  acceptObservedAt,
  choosableTimes,
  cleanNotes,
  findProblems,
  notesLength
} from './reportChecks.js'
import { DAY, HOUR, MINUTE } from './time.js'

const NOW = Date.parse('2026-10-25T01:30:45Z')
const SIGHTING = { kind: 'sighting', lat: 56, lng: 9, observedAt: NOW, wolfCount: 1 }

test.each([
  [{ lat: 54.5, lng: 8 }],
  [{ lat: 57.8, lng: 15.2 }],
  [{ wolfCount: 20 }],
  [{ observedAt: NOW + 10 * MINUTE }],
  [{ observedAt: NOW - 30 * DAY - HOUR }],
  [{ notes: `${'å'.repeat(499)}🐺` }],
  [{ kind: 'kill', hasPhoto: true }]
])('accepts %j', change => {
  expect(findProblems({ ...SIGHTING, ...change }, NOW)).toEqual([])
})

test.each([
  [{ kind: 'howl' }, 'invalid', 'kind'],
  [{ lat: NaN }, 'invalid', 'lat'],
  [{ lng: Infinity }, 'invalid', 'lng'],
  [{ lat: 54.49999 }, 'outside_denmark', 'lat'],
  [{ lng: 15.20001 }, 'outside_denmark', 'lat'],
  [{ observedAt: NaN }, 'invalid', 'observedAt'],
  [{ observedAt: NOW + 10 * MINUTE + 1 }, 'invalid', 'observedAt'],
  [{ observedAt: NOW - 30 * DAY - HOUR - 1 }, 'invalid', 'observedAt'],
  [{ wolfCount: 0 }, 'invalid', 'wolfCount'],
  [{ wolfCount: 21 }, 'invalid', 'wolfCount'],
  [{ wolfCount: 1.5 }, 'invalid', 'wolfCount'],
  [{ notes: 'a'.repeat(501) }, 'invalid', 'notes'],
  [{ kind: 'kill' }, 'photo_required', 'photo']
])('refuses %j', (change, error, field) => {
  expect(findProblems({ ...SIGHTING, ...change }, NOW)).toEqual([{ error, field }])
})

test('a time is stored to the minute, and one slightly ahead as now', () => {
  expect(acceptObservedAt(NOW + 5 * MINUTE, NOW)).toBe(Date.parse('2026-10-25T01:30Z'))
})

test('each time that the form offers is stored as chosen, though sending takes an hour', () => {
  const { earliest, latest } = choosableTimes(NOW)
  expect([earliest, latest].map(time => acceptObservedAt(time, NOW + HOUR))).toEqual([
    earliest,
    latest
  ])
})

test.each([
  ['a Windows line break', 'a\r\nb', 'a\nb'],
  ['control and bidi-override characters', 'a\u0000\u001b[2J\u202eb\u2066', 'a[2Jb'],
  ['an å typed as two characters', 'a\u030a', 'å'],
  ['a joined emoji', ' 👨‍🌾 æøå\t🐺\n', '👨‍🌾 æøå 🐺']
])('notes cope with %s', (_, typed, stored) => {
  expect(cleanNotes(typed)).toBe(stored)
})

test('the app and the server count any note alike, also after multipart has made CRLF', () => {
  const typed = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom('\r', '\n', '\u0000', ' ', 'a', '\u030a')
    )
  })
  const property = fc.property(typed, notes => {
    expect(notesLength(cleanNotes(notes).replaceAll('\n', '\r\n'))).toBe(notesLength(notes))
  })
  fc.assert(property, { seed: 1, numRuns: 2000 })
})
