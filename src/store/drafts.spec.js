import fc from 'fast-check'

import { snapToGrid } from '../../rules/blur'
import { metresBetween, travel } from '../../rules/geography'
import { matchPhoto } from '../../rules/photoMatch'
import { HOUR } from '../../rules/time'

import { newDraft, roundDraft } from './drafts'
import { migrateDraft } from './migration'

const NOON = Date.parse('2027-01-05T11:00Z')

const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map(step => min + (step / 1e6) * (max - min))

const positionOf = ({ lat, lng }) => ({ lat, lng })
const matches = ({ photo, place }) =>
  matchPhoto(photo.exif, { ...place, observedAt: NOON }).verified

test('a stored draft has only grid points, and its photo matches exactly if it did before', () => {
  const fixes = fc.record({ lat: between(54.6, 57.7), lng: between(8.1, 15.1) })
  const check = (fix, metres, bearing) => {
    const exif = { ...travel(fix, metres, bearing), takenAt: NOON }
    const draft = { ...newDraft('kill'), place: { source: 'fix', ...fix }, photo: { exif } }
    const stored = roundDraft(draft)

    expect(positionOf(stored.place)).toEqual(snapToGrid(fix))
    expect(positionOf(stored.photo.exif)).toEqual(snapToGrid(stored.photo.exif))
    expect(metresBetween(stored.photo.exif, exif)).toBeLessThan(1400)
    expect(matches(stored)).toBe(matches(draft))
    expect(roundDraft(stored)).toEqual(stored)
  }

  fc.assert(fc.property(fixes, between(1200, 2800), between(0, 2 * Math.PI), check), {
    seed: 1,
    numRuns: 2000
  })
})

test.each([
  ['in Denmark, with no place chosen', null, { lat: 56.26789, lng: 8.48654 }],
  ['on the far side of the earth', { lat: 56, lng: 9 }, { lat: -55.99123, lng: -170.98765 }]
])('the place of a photo taken %s is rounded', (_, place, exif) => {
  const { photo } = roundDraft({ ...newDraft('kill'), place, photo: { exif } })

  expect(photo.exif).toEqual(snapToGrid(exif))
})

describe('a draft of an earlier release', () => {
  const at = time => ({ serverTime: time })
  const FIX = { lat: 56.2635, lng: 8.48347, accuracy: 12, takenAt: at(NOON) }
  const ON_MAP = { source: 'map', lat: 55.8225, lng: 9.23583 }
  const CONTENT = { kind: 'kill', wolfCount: 2, notes: 'Ved hegnet', revision: 3 }
  const KEPT = { ...CONTENT, openedAt: at(NOON), time: null, usedAt: null, isPhotoLost: true }
  const OF_1_1 = {
    ...KEPT,
    place: null,
    placeDoubt: null,
    isTimeInDoubt: false,
    fix: { ...FIX, isKept: true }
  }
  const earlier = { source: 'picker', stamp: at(NOON - 2 * HOUR) }
  const fromFix = { source: 'fix', ...FIX }

  test.each([
    ['a fix', {}, fromFix],
    ['a fix that was confirmed', { place: { source: 'fix' }, time: earlier }, fromFix],
    ['a chosen place', { place: ON_MAP, placeDoubt: 'map', fix: null }, ON_MAP],
    ['no fix', { fix: null }, null],
    ['"Her" but no stored fix', { place: { source: 'fix' }, fix: null }, null],
    ['a doubt about its place', { placeDoubt: 'photo' }, null],
    ['a doubt about its time', { isTimeInDoubt: true }, null],
    ['a time far from its fix', { time: earlier }, null]
  ])('1.1 with %s keeps the rest, also when migrated twice', (_, fields, place) => {
    const draft = migrateDraft({ ...OF_1_1, ...fields })

    expect(draft).toEqual({ ...KEPT, time: fields.time ?? null, place, photo: null })
    expect(migrateDraft(draft)).toBe(draft)
  })

  test('1.0 keeps its time, and has no place', () => {
    const draft = migrateDraft({ ...CONTENT, observedAt: NOON })

    expect(draft).toMatchObject({ ...CONTENT, time: { stamp: at(NOON) }, place: null, photo: null })
    expect(migrateDraft(draft)).toBe(draft)
  })
})
