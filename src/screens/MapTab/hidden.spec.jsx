import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

const HIDE = 'Skjul på denne telefon'

async function openReport() {
  await app.reportByOther({ notes: 'Ubehageligt' })
  await app.openApp()
  await app.tapMarker('unverified')
}

test('a hidden report leaves this phone’s map and count until it is shown again under Info', async () => {
  await openReport()
  const requestsBefore = phone.requests.length
  await app.tap(HIDE)
  await app.see('Rapporten er skjult')
  expect(screen.queryByText('Ubehageligt')).toBeNull()
  expect(phone.requests).toHaveLength(requestsBefore)

  await app.restartApp()
  await app.see('0 rapporter de seneste 7 dage')
  await app.expectMarkers()

  await app.openTab('Info')
  await app.tap('Vis igen')
  await app.openTab('Kort')
  await app.expectMarkers('unverified')
  expect(app.storedState().hidden).toEqual({})
})

test('a period whose only report is hidden says so, and can show it', async () => {
  await openReport()
  await app.tap(HIDE)
  await app.tap('Luk')
  await app.see('1 rapport her er skjult på denne telefon.')
  expect(screen.queryByText('Ingen observationer i perioden')).toBeNull()

  await app.tap('Vis alle')
  await app.expectMarkers('unverified')
})

test('hiding can be undone at once', async () => {
  await openReport()
  await app.tap(HIDE)
  await app.tap('Fortryd')

  await app.see('Ubehageligt')
  await app.tap('Luk')
  await app.expectMarkers('unverified')
})

test('a phone that cannot store the choice says so, and hides nothing', async () => {
  await openReport()
  phone.storage.failsWrites = true
  await app.tap(HIDE)

  await app.see(/^Appen kan ikke gemme på telefonen/)
  expect(screen.getByText('Ubehageligt')).toBeTruthy()
})

test('hiding the report that the map has closed in on announces no filter', async () => {
  for (const lat of [55.2, 57]) await app.reportByOther({ lat })
  await app.openApp()
  await app.tap('Liste')
  fireEvent.press((await screen.findAllByTestId('report-row'))[0])
  await app.tap(HIDE)
  await app.see('Rapporten er skjult')

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    expect.stringContaining('vises ikke')
  )
})
