import { screen, waitFor } from '@testing-library/react-native'

import { isToken } from '../../rules/token'
import * as app from '../../test/app'
import phoneV1 from '../../test/app/storage-1.0.0.json'
import { phone } from '../../test/phone/phone'

const TOKEN = 'v1/token'

async function openAndWaitForMap() {
  await app.openApp()
  await app.expectMarkers('unverified')
}

beforeEach(() => app.reportByOther())

test('what version 1 of the format stored opens whole', async () => {
  Object.entries(phoneV1.entries).forEach(entry => phone.storage.set(...entry))
  await phone.setOnline(false)

  await app.withFastClock(async () => {
    jest.setSystemTime(Date.parse(phoneV1.writtenAt))
    await app.openApp()
    await app.openTab('Indberet')
    await app.tap('Fortsæt kladde')
    expect(screen.getByLabelText('Noter')).toHaveDisplayValue('Ved hegnet')
    expect(screen.getByTestId('wolf-count')).toHaveTextContent('2')
    await app.see('5. januar 2027 kl. 17.20')
    await app.see(/måske allerede offentlig/)
    await waitFor(() => expect(phone.requests).toContain('GET /receipt'))
    await app.tap('Kassér kladden')
    await app.tap('Kassér')

    await app.openTab('Kort')
    await app.tapMarker('disputed')
    await app.see('Tak – markeret')
    await app.tap('Luk')
    await app.openTab('Info')
    await app.see('K7M2PQ')
    await app.see('Aflivning · 5. januar 2027 kl. 17.20')
  })
  expect(phone.storage.get(TOKEN)).toBe(phoneV1.entries[TOKEN])
})

test('the token is made once, at first launch', async () => {
  await openAndWaitForMap()
  const token = phone.storage.get(TOKEN)
  await app.restartApp()
  await app.tap('Opdatér kortet')

  expect(isToken(token)).toBe(true)
  expect(phone.storage.get(TOKEN)).toBe(token)
})

test('a token that cannot be read is not replaced, and the map still shows', async () => {
  phone.storage.set(TOKEN, phoneV1.entries[TOKEN])
  phone.storage.failsReads = true
  await openAndWaitForMap()

  expect(phone.storage.get(TOKEN)).toBe(phoneV1.entries[TOKEN])
})

test('a damaged token is set aside, so that the phone can report again', async () => {
  phone.storage.set(TOKEN, 'half a tok')
  await app.startReport()
  await app.send()

  expect(phone.storage.get('v1/damagedToken')).toBe('half a tok')
})

test.each([
  '{"reports":[{"id',
  'null',
  '7',
  '{"etag":null,"reports":[null]}',
  '{"etag":null,"reports":[{"id":"a"}]}'
])('records damaged to %j lose the cache and no code', async damage => {
  for (const name of ['reports', 'list/index', 'clockOffset', 'code/K7M2PQ', 'flag/a', 'draft/a']) {
    phone.storage.set(`v1/${name}`, damage)
  }
  await openAndWaitForMap()

  await app.openTab('Info')
  await app.see('K7M2PQ')
  expect(phone.storage.get('v1/code/K7M2PQ')).toBe(damage)
})
