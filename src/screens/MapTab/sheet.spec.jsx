import { fireEvent, screen } from '@testing-library/react-native'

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

test('the sheet shows all that is public, and a note stays text', async () => {
  const notes = '<b>{{count}}</b> $t(general.appName)'
  await openKill({ wolfCount: 2, observedAt: Date.now() - 3 * DAY, notes })

  for (const text of ['2 dræbte ulve', 'Ikke verificeret', 'for 3 dage siden', notes]) {
    expect((await screen.findAllByText(text)).length).toBeGreaterThan(0)
  }
  await app.see(/^\d+\. \p{L}+ \d{4} kl\. \d\d\.\d\d$/u)
  await app.see(/ikke at det viser en ulv/)
})

test('the photo is small first, and Back closes the large one and then the sheet', async () => {
  await openKill()
  expect(screen.getByTestId('small-photo').props.source.uri).toMatch(/\?size=small$/)

  await app.tap('Vis fotoet i fuld skærm')
  expect(screen.getAllByLabelText('Foto fra rapporten').at(-1).props.source.uri).not.toMatch(/size/)
  await phone.pressBack()
  expect(screen.queryByLabelText('Foto fra rapporten')).toBeNull()

  await phone.pressBack()
  expect(screen.queryByText('1 dræbt ulv')).toBeNull()
})

test('a photo that fails gives a plain notice', async () => {
  await openKill()
  fireEvent(screen.getByTestId('small-photo'), 'error')

  await app.see('Fotoet kunne ikke hentes.')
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

test('a tap on any marker of a pile opens the top one, and pages through the rest', async () => {
  await app.reportByOther({ notes: 'Ældst', observedAt: Date.now() - DAY })
  await app.flagByOthers((await app.reportByOther({ notes: 'Rød' })).id, 3)
  await app.reportByOther({ notes: 'Nyest' })
  await app.reportByOther({
    notes: 'Langt væk',
    lat: 55.2,
    lng: 11.8,
    observedAt: Date.now() - 2 * DAY
  })
  await app.openApp()
  await app.tapMarker('unverified')

  for (const [index, notes] of ['Rød', 'Nyest', 'Ældst'].entries()) {
    if (index > 0) await app.tap('Næste rapport')
    await app.see(`${index + 1} af 3`)
    await app.see(notes)
  }
  expect(app.button('Næste rapport')).toBeDisabled()
})
