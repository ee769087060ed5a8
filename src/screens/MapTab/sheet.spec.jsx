import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { DAY } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'
import { makePhoto } from '../../../test/photos'

async function openKill(fields) {
  const report = await app.reportByOther({ kind: 'kill', photo: await makePhoto(), ...fields })
  await app.openApp()
  await app.tapMarker('kill')
  return report
}

const photos = () => screen.queryAllByTestId(/-photo$/, { includeHiddenElements: true })

test('the sheet shows all that is public, and a note stays text', async () => {
  const notes = '<b>{{count}}</b> $t(general.appName)'
  const { id } = await openKill({ wolfCount: 2, observedAt: Date.now() - 3 * DAY, notes })

  for (const text of ['2 dræbte ulve', 'Ikke verificeret', 'for 3 dage siden', notes]) {
    expect((await screen.findAllByText(text)).length).toBeGreaterThan(0)
  }
  await app.see(/^\d+\. \p{L}+ \d{4} kl\. \d\d\.\d\d$/u)
  await app.see(/ikke at det viser en ulv/)
  await app.see(`Reference: ${id.slice(0, 8).toUpperCase()}`)
  await app.see('Ulfborg-reviret')
  await app.see(/^ca\. \d+ km \S+ for \S+$/)
  expect(screen.queryByText(/^Stedet er valgt/)).toBeNull()
})

test('the photo is small first, and Back closes the large one and then the sheet', async () => {
  await openKill()
  expect(screen.getByTestId('small-photo').props.source.uri).toMatch(/\?size=small$/)

  await app.tap('Vis fotoet i fuld skærm')
  expect(screen.getByTestId('full-photo').props.source.uri).not.toMatch(/size/)
  await phone.pressBack()
  expect(screen.queryByTestId('full-photo')).toBeNull()

  await phone.pressBack()
  expect(screen.queryByText('1 dræbt ulv')).toBeNull()
})

test('a photo says that it is loading, and one that fails can be tried again', async () => {
  await openKill()
  await app.see('Henter fotoet …')
  fireEvent(screen.getByTestId('small-photo'), 'error')

  await app.see('Fotoet kunne ikke hentes.')

  await app.tap('Prøv igen')
  await app.see('Henter fotoet …')
  fireEvent(screen.getByTestId('small-photo'), 'load')
  expect(screen.queryByText('Henter fotoet …')).toBeNull()
})

test('an open sheet follows the report as it is disputed and removed', async () => {
  const { id } = await openKill()

  await app.flagByOthers(id, 3)
  await app.returnToApp()
  await app.see('Flere brugere har sat spørgsmålstegn ved denne rapport.')

  await app.server.moderation.remove(id)
  await app.returnToApp()
  await app.see('Rapporten findes ikke længere')
})

test('a place that was chosen by hand is called so', async () => {
  await openKill({ placedByHand: true })

  await app.see(/^Stedet er valgt af afsenderen/)
})

test.each([
  ['رأيت ذئبًا قرب Ulfborg', 'right'],
  ['2 זאבים', 'right'],
  ['Ørnen sagde ذئب', 'left']
])('the note "%s" is aligned by its first letter', async (notes, side) => {
  await openKill({ notes })

  const { textAlign } = StyleSheet.flatten(screen.getByText(notes).props.style)
  expect(textAlign).toBe(side)
})

test('a pile opens as a list, newest first, and Back returns to it from a report', async () => {
  await app.reportByOther({ notes: 'Ældst', observedAt: Date.now() - 5 * DAY })
  await app.reportByOther({ notes: 'Nyest' })
  await app.flagByOthers((await app.reportByOther({ observedAt: Date.now() - 3 * DAY })).id, 3)
  await app.reportByOther({ lat: 55.2, lng: 11.8 })
  await app.openApp()
  await app.tapMarker('group')

  await app.see('3 rapporter her')
  expect(app.rows()).toEqual([
    expect.stringContaining('Ikke verificeret, for få sekunder siden'),
    expect.stringContaining('Omstridt, for 3 dage siden'),
    expect.stringContaining('Ikke verificeret, for 5 dage siden')
  ])

  await app.tap(/for 5 dage siden/)
  await app.see('Ældst')
  expect(app.rows()).toEqual([])
  await phone.pressBack()
  await app.tap(/^Observation · 1 ulv.*sekunder/)
  await app.see('Nyest')
  await app.tap('Tilbage til listen')
  expect(app.rows()).toHaveLength(3)
})

test('among 30 reports in one forest, each group opens exactly those that it counts', async () => {
  for (let report = 0; report < 30; report++) {
    await app.reportByOther({ lat: 56.2 + 0.0135 * (report % 4), lng: 8.5 })
  }
  await app.openApp()
  await app.moveMapTo({ lat: 56.22, lng: 8.5 }, 13)
  await app.expectMarkers('group', 'group', 'group', 'group')

  for (const [index, { count }] of app.drawnMarkers().entries()) {
    fireEvent.press(app.markers()[index])
    await app.see(`${count} rapporter her`)
    await app.tap('Luk')
  }
})

test('an open pile takes in a report that joins it, and says when all are gone', async () => {
  const reports = [await app.reportByOther(), await app.reportByOther()]
  await app.openApp()
  await app.tapMarker('group')
  reports.push(await app.reportByOther())
  await app.returnToApp()
  await app.see('3 rapporter her')

  for (const { id } of reports) await app.server.moderation.remove(id)
  await app.returnToApp()
  await app.see('Rapporten findes ikke længere')
  expect(screen.queryByText('0 rapporter her')).toBeNull()
})

test('a pile’s marker stays ringed when its first report is hidden', async () => {
  for (const wolfCount of [1, 2, 3]) await app.reportByOther({ wolfCount })
  await app.openApp()
  await app.tapMarker('group')

  for (const count of [2, 1]) {
    fireEvent.press(screen.getAllByTestId('report-row')[0])
    await app.tap('Skjul på denne telefon')
    await app.see('Rapporten er skjult')
    await app.tap('Tilbage til listen')
    expect(app.rows()).toHaveLength(count)
    expect(app.drawnMarkers()).toMatchObject([{ count, isSelected: true }])
  }
})

test('one’s own report can be deleted from its sheet, after a question', async () => {
  await app.startReport()
  await app.send()
  await app.tap('Se på kortet')
  await app.tapMarker('unverified')
  await app.tap('Slet')
  expect(await app.storedReports()).toHaveLength(1)

  const confirm = () => screen.getAllByRole('button', { name: 'Slet' }).at(-1)
  await waitFor(() => expect(confirm()).toBeEnabled())
  fireEvent.press(confirm())
  await app.see('Rapport slettet')
  expect([await app.storedReports(), app.savedCodes()]).toEqual([[], []])
  await phone.pressBack()
  await app.expectMarkers()
})

test('covered notes and photo are neither shown nor fetched before a tap', async () => {
  const { id } = await app.reportByOther({
    kind: 'kill',
    photo: await makePhoto(),
    notes: 'Trussel'
  })
  await app.someoneElse().flag(id, 'offensive')
  await app.openApp()
  await app.expectMarkers('kill')
  await app.tap('Liste')
  await app.tap(/^Aflivning/)

  await app.see('Indholdet er meldt af en bruger og afventer vurdering.')
  expect(screen.queryByText(/Trussel/, { includeHiddenElements: true })).toBeNull()
  expect(screen.queryByLabelText(/Trussel/, { includeHiddenElements: true })).toBeNull()
  expect(photos()).toEqual([])

  await app.tap('Vis noter og foto')
  await app.see('Trussel')
  expect(photos()).toHaveLength(1)
})

test('what the operator has erased is named', async () => {
  const { id } = await openKill({ notes: 'En adresse' })
  await app.server.moderation.redact(id, { notes: true })
  await app.returnToApp()
  await app.see(/^Noterne er fjernet/)
  expect([screen.queryByText('En adresse'), photos().length]).toEqual([null, 1])

  await app.server.moderation.redact(id, { photo: true })
  await app.returnToApp()
  await app.see(/^Noter og foto er fjernet/)
  expect(photos()).toEqual([])
})
