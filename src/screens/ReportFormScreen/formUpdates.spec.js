import { snapToGrid } from '../../../rules/blur'
import { travel } from '../../../rules/geography'
import { toWholeMinute } from '../../../rules/reportChecks'
import { DAY, HOUR, MINUTE } from '../../../rules/time'
import { newDraft, observedAtOf } from '../../store/drafts'

import { findMissing, nextStep } from './formChecks'
import {
  photoPlaceOf,
  photoTimeOf,
  withFields,
  withFix,
  withMapPlace,
  withOpeningTime,
  withPhoto,
  withPhotoPlace,
  withPhotoTime,
  withPickedTime
} from './formUpdates'

const HERE = { lat: 55.73123, lng: 9.11456, accuracy: 12 }
const FAR = travel(HERE, 12_000, 1)
const NOWHERE = { lat: null, lng: null }

const minutesAgo = minutes => toWholeMinute(Date.now()) - minutes * MINUTE
const photoFrom = ({ lat, lng }, takenAt = minutesAgo(0)) => ({ exif: { lat, lng, takenAt } })

// A step is an update, or an update with its value.
const formAfter = (steps, kind = 'sighting') =>
  steps
    .map(step => [step].flat())
    .reduce((form, [update, value]) => update(form, value), newDraft(kind))

const here = [withFix, HERE]
const elsewhere = [withMapPlace, FAR]
const photo = (...values) => [withPhoto, photoFrom(...values)]
const noPhoto = [withPhoto, null]

// All that "Indsend" shows before the send, if no answer changes the form.
function stepsOf(form, hasAcceptedTerms = true, after = null) {
  const step = nextStep(form, { hasAcceptedTerms, after })
  return step ? [step, ...stepsOf(form, hasAcceptedTerms, step)] : []
}

test.each([
  ['on the spot', () => [here], []],
  ['with a photo from 1,990 m away', () => [here, photo(travel(HERE, 1990, 0))], []],
  ['with a photo from 2,010 m away', () => [here, photo(travel(HERE, 2010, 0))], ['where']],
  ['with a photo from abroad', () => [here, photo({ lat: 52.5, lng: 13.4 })], ['where']],
  ['with a photo that has no EXIF', () => [here, photo(NOWHERE, null)], []],
  ['with a photo from 14 minutes ago', () => [here, photo(HERE, minutesAgo(14))], []],
  ['with a photo from 17 minutes ago', () => [here, photo(HERE, minutesAgo(17))], ['when']],
  ['with a photo from 2 h 40 min ago', () => [here, photo(HERE, minutesAgo(160))], ['when']],
  ['with a photo dated tomorrow', () => [here, photo(HERE, Date.now() + DAY)], ['when']],
  ['with an old photo from far away', () => [here, photo(FAR, minutesAgo(900))], ['where', 'when']],
  ['with an old photo, at "now"', () => [here, photo(HERE, minutesAgo(160)), withOpeningTime], []],
  [
    'with a second old photo',
    () => [here, photo(HERE, minutesAgo(60)), withOpeningTime, photo(HERE, minutesAgo(160))],
    ['when']
  ],
  ['with a time picked', () => [here, [withPickedTime, minutesAgo(900)], photo(HERE)], []],
  ['elsewhere', () => [elsewhere], ['when']],
  ['elsewhere, with a photo that has no time', () => [elsewhere, photo(FAR, null)], ['when']],
  ['elsewhere, with a new photo from here', () => [elsewhere, photo(HERE)], []],
  ['elsewhere, with a time picked', () => [elsewhere, [withPickedTime, minutesAgo(40)]], []],
  ['after a wrong photo is removed', () => [here, photo(FAR, minutesAgo(900)), noPhoto], []],
  ['after a wrong photo is swapped', () => [here, photo(FAR, minutesAgo(900)), photo(HERE)], []],
  ['after a second fix far away', () => [here, [withFix, { ...HERE, ...FAR }]], []],
  ['after "Her" replaces another place', () => [elsewhere, here], []]
])('"Indsend" asks only about a contradiction: %s', (_, steps, questions) => {
  expect(stepsOf(formAfter(steps()))).toEqual(questions)
})

test('the terms follow the questions, and a kill’s last look comes last', () => {
  const kill = formAfter([here, photo(FAR, minutesAgo(60))], 'kill')

  expect(stepsOf(kill, false)).toEqual(['where', 'when', 'terms', 'lastLook'])
  expect(stepsOf(formAfter([here, photo(HERE)], 'kill'))).toEqual(['lastLook'])
  expect(stepsOf(formAfter([here, [withFields, { notes: 'Ulv' }]]), false)).toEqual(['terms'])
})

test('a place from the map or the photo is on the grid', () => {
  expect(formAfter([elsewhere]).place).toEqual({ source: 'map', ...snapToGrid(FAR) })
  expect(formAfter([photo(FAR), withPhotoPlace]).place).toEqual({
    source: 'photo',
    ...snapToGrid(FAR)
  })
})

test('a photo offers only a place and a time that a report can have', () => {
  for (const position of [NOWHERE, { lat: 0, lng: 0 }, { lat: 52.5, lng: 13.4 }]) {
    expect(photoPlaceOf(photoFrom(position))).toBeNull()
  }
  for (const takenAt of [null, Date.now() + HOUR, Date.now() - 31 * DAY]) {
    expect(photoTimeOf(photoFrom(HERE, takenAt))).toBeNull()
  }
})

describe('when the photo changes', () => {
  const fromPhoto = () => formAfter([photo(FAR, minutesAgo(900)), withPhotoPlace, withPhotoTime])

  test('the place and time that it gave go when a new photo gives others', () => {
    expect(withPhoto(fromPhoto(), photoFrom(HERE))).toMatchObject({ place: null, time: null })
  })

  test.each([
    ['removed', null],
    ['swapped for one with no EXIF', photoFrom(NOWHERE, null)]
  ])('they stay when it is %s', (_, next) => {
    const form = fromPhoto()

    expect(withPhoto(form, next)).toMatchObject({ place: form.place, time: form.time })
  })

  test('they stay when it is cropped', () => {
    const form = fromPhoto()
    const cropped = withPhoto(form, { ...form.photo, id: 'cropped' })

    expect([cropped.place, observedAtOf(cropped)]).toEqual([form.place, form.photo.exif.takenAt])
  })

  test.each([
    ['a fix', here],
    ['a place on the map', elsewhere]
  ])('%s and a picked time stay', (_, answer) => {
    const form = formAfter([answer, [withPickedTime, minutesAgo(40)], photo(FAR)])

    expect(withPhoto(form, null)).toMatchObject({ place: form.place, time: form.time })
  })
})

test.each([
  ['no place, whatever fix there is', [], { fix: HERE }, ['place']],
  ['a fix as its place', [here], {}, []],
  ['its choices open again', [here], { isChoosingPlace: true }, ['newPlace']],
  ['a new fix on its way', [here], { isFindingHere: true }, ['searching']],
  ['access withdrawn', [here], { access: 'blocked' }, ['access']],
  ['another place and a fix', [elsewhere], { fix: HERE }, []],
  ['another place and a search', [elsewhere], { isSearching: true }, ['searching']],
  ['another place and no fix', [elsewhere], {}, ['fix']],
  ['a photo on its way', [here], { isPhotoBusy: true }, ['photoBusy']]
])('what is missing from a form with %s', (_, steps, phoneState, missing) => {
  expect(findMissing(formAfter(steps), { access: 'granted', ...phoneState })).toEqual(missing)
})
