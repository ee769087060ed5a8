import AsyncStorage from '@react-native-async-storage/async-storage'
import { render, screen, waitFor } from '@testing-library/react-native'

import { CURSOR_HEADER, isToken } from '../../common/api'
import * as app from '../../test/app'
import release100 from '../../test/app/storage-1.0.0.json'
import release110 from '../../test/app/storage-1.1.0.json'
import { phone } from '../../test/phone/phone'
import App from '../App'
import { clockOffset } from '../tools/serverClock'

import { migrateStorage } from './migration'

const TOKEN = 'v1/token'
const LIST = 'GET /reports'

// The server's answer with the reports that a fixture had saved, which are fetched anew.
function listFrom(texts) {
  const reports = texts.flatMap(text => JSON.parse(text).reports ?? [])
  const listed = reports.map(report => ({
    redacted: [],
    ...report,
    observedAt: new Date(report.observedAt)
  }))
  return { status: 200, headers: { [CURSOR_HEADER]: 'first' }, body: JSON.stringify(listed) }
}

async function openAndWaitForMap() {
  await app.openApp()
  await app.expectMarkers('unverified')
}

beforeEach(() => app.reportByOther())

function install({ entries }) {
  phone.storage.clear()
  Object.entries(entries).forEach(entry => phone.storage.set(...entry))
}

test('what release 1.0.0 stored opens whole', async () => {
  install(release100)
  await phone.setOnline(false)

  await app.withFastClock(async () => {
    jest.setSystemTime(Date.parse(release100.writtenAt))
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

    phone.network.answerNextWith(listFrom([release100.entries['v1/reports']]), LIST)
    await phone.setOnline(true)
    await app.openTab('Kort')
    await app.tapMarker('disputed')
    await app.see('Tak – markeret')
    await app.tap('Luk')
    await app.openTab('Info')
    await app.see('K7M2PQ')
    await app.see('Aflivning · 5. januar 2027 kl. 17.20')
  })
  expect(phone.storage.get(TOKEN)).toBe(release100.entries[TOKEN])
})

test('what release 1.1.0 stored opens whole, and no old key is left', async () => {
  install(release110)
  const chunks = Object.entries(release110.entries).filter(([key]) => key.startsWith('v1/list/'))
  phone.network.answerNextWith(listFrom(chunks.map(([, text]) => text)), LIST)
  phone.network.stallNext('GET /receipt')
  await app.openApp()
  expect(clockOffset()).toBe(119473)

  await app.see('2 rapporter de seneste 30 dage')
  expect(screen.getByRole('switch', { name: 'Revirer' })).toBeChecked()
  expect(phone.camera).toMatchObject({ zoom: 10, center: { longitude: expect.closeTo(8.5) } })
  await app.moveMapTo({ lat: 55.2, lng: 9.2 }, 10)
  await app.tapMarker('disputed')
  await app.see('Tak – markeret')
  await app.tap('Luk')
  await app.openTab('Info')
  await app.see('727T5K')
  await app.see('Vis igen')
  await app.openTab('Indberet')
  await app.tap('Fortsæt kladde')
  expect(screen.getByLabelText('Noter')).toHaveDisplayValue('Ved hegnet')
  await app.see(/måske allerede offentlig/)

  expect(app.storedState()).toMatchObject({
    terms: { isAccepted: true },
    visit: { newIds: ['e9fb541b-484b-40f5-bb3a-9296b21aa3ac'] }
  })
  expect(new Set([...phone.storage.keys()].map(key => key.split('/')[1]))).toEqual(
    new Set(['token', 'code', 'send', 'draft', 'state', 'reportList', 'reportListTime'])
  )
  expect(phone.storage.get(TOKEN)).toBe(release110.entries[TOKEN])
})

test.each([
  ['1.0.0', release100],
  ['1.1.0', release110]
])('the migration from %s ends the same wherever it is cut short', async (_, release) => {
  install(release)
  await migrateStorage()
  const migrated = Object.fromEntries(phone.storage)

  // The cut falls on each key that is written or removed in turn, until there is none left.
  for (let cut = 0, isCut = true; isCut; cut++) {
    install(release)
    let keysLeft = cut
    phone.storage.failsWrites = () => keysLeft-- <= 0
    isCut = await migrateStorage().then(
      () => false,
      () => true
    )
    phone.storage.failsWrites = false
    await migrateStorage()
    expect(Object.fromEntries(phone.storage)).toEqual(migrated)
  }
})

describe('the stored state', () => {
  beforeEach(async () => {
    await openAndWaitForMap()
    await app.choose('30 dage')
    await app.closeApp()
  })

  test('is not written over after a read that failed', async () => {
    phone.storage.failsReads = key => key === app.STATE_KEY
    await openAndWaitForMap()
    await app.choose('2 dage')
    phone.storage.failsReads = false
    await app.restartApp()

    await app.see('1 rapport de seneste 30 dage')
  })

  test('is waited for however long the read takes', async () => {
    const { getItem } = AsyncStorage
    await app.withFastClock(async advance => {
      jest.spyOn(AsyncStorage, 'getItem').mockImplementationOnce(async key => {
        await new Promise(resolve => setTimeout(resolve, 8000))
        return getItem(key)
      })
      render(<App />)
      await advance(8000)
      await app.see('1 rapport de seneste 30 dage')
    })
  })

  test('is written when the app is left, also after a write that failed', async () => {
    await openAndWaitForMap()
    phone.storage.failsWrites = true
    await app.choose('2 dage')
    await app.settle()
    phone.storage.failsWrites = false
    await phone.setAppState('background')

    expect(app.storedState().mapSettings.filter.days).toBe(2)
  })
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
  phone.storage.set(TOKEN, release100.entries[TOKEN])
  phone.storage.failsReads = true
  await openAndWaitForMap()

  expect(phone.storage.get(TOKEN)).toBe(release100.entries[TOKEN])
})

test('a damaged token is set aside, so that the phone can report again', async () => {
  phone.storage.set(TOKEN, 'half a tok')
  await app.startReport()
  await app.send()

  expect(phone.storage.get('v1/damagedToken')).toBe('half a tok')
})

const DAMAGE = [
  '{"listed":[{"id',
  'null',
  '7',
  '{"cursor":null,"edits":[],"listed":[null],"all":[null],"waiting":[null],"seen":[null]}',
  '{"cursor":null,"edits":[],"listed":[{"id":"a"}],"filter":{"days":3,"type":"all"},"view":{"lat":"56"}}',
  '{"filter":{"days":7,"type":"wolves"},"view":{"lat":1e9,"lng":-500,"zoom":-4}}'
]

test.each(DAMAGE)(
  'records and slices damaged to %s give a working map, and lose no code',
  async damage => {
    for (const name of ['reportList', 'reportListTime', 'code/K7M2PQ', 'draft/a']) {
      phone.storage.set(`v1/${name}`, damage)
    }
    const slices = 'clock deletions flags hidden lateReceipts mapSettings terms visit'.split(' ')
    phone.storage.set(app.STATE_KEY, `{${slices.map(name => `"${name}":${damage}`)}}`)
    await openAndWaitForMap()

    await app.see('1 rapport de seneste 7 dage')
    await app.openTab('Info')
    await app.see('K7M2PQ')
    expect(phone.storage.get('v1/code/K7M2PQ')).toBe(damage)
  }
)

test.each(DAMAGE.slice(0, 3))(
  'old records damaged to %s do not stop the migration',
  async damage => {
    const names = [
      'clockOffset',
      'mapSettings',
      'visit',
      'flag/a',
      'hidden/a',
      'draft/a',
      'list/index'
    ]
    install({
      entries: {
        'v1/termsAccepted': 'true',
        ...Object.fromEntries(names.map(name => [`v1/${name}`, damage]))
      }
    })
    await openAndWaitForMap()

    expect(app.storedState().terms).toEqual({ isAccepted: true })
  }
)
