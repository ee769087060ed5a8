import { screen, waitFor } from '@testing-library/react-native'

import { metresBetween, toRadians, travel } from '../../../rules/geography'
import { HOUR, MINUTE } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'
import { makePhoto } from '../../../test/photos'
import { JUTLAND } from '../../../test/server/install'

const SETTINGS = 'v1/mapSettings'
const ZEALAND = { lat: 55.5, lng: 11.8 }

const centre = () => ({ lat: phone.camera.center.latitude, lng: phone.camera.center.longitude })
const storedView = () => JSON.parse(phone.storage.get(SETTINGS)).view
const newCount = () => app.drawnMarkers().filter(({ isNew }) => isNew).length

describe('settings', () => {
  test('view, filters, territories and legend are as they were left after a restart', async () => {
    await app.openApp()
    expect(screen.queryByTestId('legend')).toBeNull()
    await app.choose('30 dage')
    await app.chooseType('Aflivninger')
    await app.toggle('Revirer')
    await app.tap('Signaturforklaring')
    await app.moveMapTo(JUTLAND, 10)

    await app.restartApp()
    expect(screen.getByRole('radio', { name: '30 dage' })).toBeChecked()
    expect(app.button('Type: Aflivninger')).toBeTruthy()
    expect(screen.getByRole('switch', { name: 'Revirer' })).toBeChecked()
    expect(screen.getByTestId('legend')).toHaveTextContent(/Flere rapporter.*Revir/)
    expect(metresBetween(centre(), JUTLAND)).toBeLessThan(4500)
    expect(phone.camera.zoom).toBe(10)
  })

  test('views a few kilometres apart are stored alike, and all of Denmark as none', async () => {
    await app.openApp()
    for (const place of [JUTLAND, { lat: 56.28, lng: 8.54 }]) {
      await app.moveMapTo(place, 13)
      expect(storedView()).toEqual({ lat: 56.3, lng: 8.5, zoom: 11 })
    }

    await app.tap('Vis hele Danmark')
    expect(storedView()).toBeNull()
    expect(phone.camera.zoom).toBeLessThan(6.5)
  })

  test.each([
    '{"filter":{"da',
    'null',
    '7',
    '{"filter":{"days":3,"type":"all"},"view":{"lat":"56"}}',
    '{"filter":{"days":7,"type":"wolves"},"view":{"lat":1e9,"lng":-500,"zoom":-4}}'
  ])('settings damaged to %s give a working map', async damage => {
    await app.reportByOther()
    phone.storage.set(SETTINGS, damage)
    phone.storage.set('v1/visit', damage)
    await app.openApp()

    await app.see('1 rapport de seneste 7 dage')
    await app.expectMarkers('unverified')
  })
})

describe('"Nær mig"', () => {
  test('asks only when tapped, centres on the person, and neither sends nor stores the position', async () => {
    phone.location.position = { lat: 56.27771, lng: 8.46663, accuracy: 10 }
    await app.openApp()
    await app.see('Ingen observationer i perioden')
    expect(phone.location.permission).toBe('unasked')
    const requests = [...phone.requests]

    await app.tap('Nær mig')
    await screen.findByTestId('own-position')
    const offCentre = metresBetween(centre(), phone.location.position)
    expect(offCentre).toBeGreaterThan(10)
    expect(offCentre).toBeLessThan(400)
    expect(phone.requests).toEqual(requests)
    expect([...phone.storage.values()].join()).not.toMatch(/56\.2|8\.4/)
  })

  test('with no report in view, it says where the nearest one is', async () => {
    await app.reportByOther(travel(phone.location.position, 60_000, toRadians(90)))
    await app.reportByOther(ZEALAND)
    await app.openApp()
    await app.tap('Nær mig')

    await app.see('Ingen rapporter i udsnittet')
    await app.see('Den nærmeste er ca. 60 km mod øst.')
  })

  test('a type filter gives no all-clear for a report that it leaves out', async () => {
    await app.reportByOther(JUTLAND)
    await app.reportByOther({ ...ZEALAND, kind: 'kill', photo: await makePhoto() })
    await app.openApp()
    await app.chooseType('Aflivninger')
    await app.tap('Nær mig')
    await app.see(/^1 rapport her vises ikke/)

    await app.tap('Liste')
    await app.tap('Vis alle')
    await app.see('1 rapport i udsnittet')
  })

  test('the position is forgotten when a new visit begins', async () => {
    await app.openApp()
    await app.tap('Nær mig')
    await app.returnToApp()
    await screen.findByTestId('own-position')

    await app.withFastClock(async () => {
      jest.setSystemTime(Date.now() + 31 * MINUTE)
      await app.returnToApp()
      await waitFor(() => expect(screen.queryByTestId('own-position')).not.toBeOnTheScreen())
    })
  })

  test.each([
    ['refused', { answer: 'denied' }, /^Giv appen adgang til din position.*udsnit.*Google/],
    ['switched off', { servicesOn: false }, /^Slå placering til/],
    ['abroad', { position: { lat: 48, lng: 2, accuracy: 5 } }, /^Du er uden for Danmark/]
  ])('with location %s it says so, and the map stays', async (_, location, message) => {
    Object.assign(phone.location, location)
    await app.openApp()
    const { camera } = phone
    await app.tap('Nær mig')

    await app.see(message)
    expect(phone.camera).toEqual(camera)
    await app.tap('Luk')
    expect(screen.queryByText(message)).toBeNull()
  })
})

describe('"Liste"', () => {
  test('holds the reports in view, newest first, with distances after "Nær mig"', async () => {
    const here = phone.location.position
    const photo = await makePhoto()
    await app.reportByOther({ ...here, wolfCount: 2, observedAt: Date.now() - 36.5 * HOUR })
    const { id } = await app.reportByOther({
      ...travel(here, 12_000, toRadians(135)),
      observedAt: Date.now() - 3.5 * HOUR
    })
    await app.flagByOthers(id, 3)
    await app.reportByOther({ ...ZEALAND, kind: 'kill', photo })
    await app.openApp()

    await app.tap('Liste')
    await app.see('3 rapporter i udsnittet')
    expect(app.rows()).toEqual([
      'Aflivning · 1 dræbt ulv, Ikke verificeret, for få sekunder siden',
      'Observation · 1 ulv, Omstridt, for 3 timer siden',
      'Observation · 2 ulve, Ikke verificeret, for 36 timer siden, Ulfborg-reviret'
    ])

    await app.tap('Vis kort')
    await app.tap('Nær mig')
    await screen.findByTestId('own-position')
    await app.tap('Liste')
    expect(app.rows()).toEqual([
      expect.stringMatching(/siden, ca\. 12 km mod sydøst$/),
      expect.stringMatching(/siden, under 2 km fra dig · Ulfborg-reviret$/)
    ])
  })

  test('a row opens the sheet, closing it returns to the list, and Back to the map', async () => {
    await app.reportByOther({ notes: 'Ved åen' })
    await app.reportByOther({ ...ZEALAND, wolfCount: 2 })
    await app.openApp()
    await app.tap('Liste')
    await app.tap(/^Observation · 1 ulv/)
    await app.see('Ved åen')
    expect(app.drawnMarkers()).toMatchObject([{ isSelected: true }])

    await app.tap('Luk')
    expect(app.rows()).toHaveLength(2)
    await phone.pressBack()
    expect(app.rows()).toEqual([])
    await app.expectMarkers('unverified', 'unverified')
  })

  test('an empty view offers all of Denmark, on the map and in the list', async () => {
    await app.reportByOther()
    await app.openApp()
    await app.moveMapTo(ZEALAND, 11)
    await app.see('Ingen rapporter i udsnittet')
    expect(screen.getByText('Vis hele Danmark')).toBeTruthy()
    await app.tap('Liste')
    await app.see('Ingen rapporter i udsnittet')

    await app.tap('Vis hele Danmark')
    expect(app.rows()).toHaveLength(1)
  })
})

describe('new reports', () => {
  test('those since the last visit are marked on the map and in the list, for one visit', async () => {
    await app.reportByOther()
    await app.openApp()
    await app.expectMarkers('unverified')
    expect(newCount()).toBe(0)

    await app.reportByOther({ ...ZEALAND, wolfCount: 2, observedAt: Date.now() - 30 * HOUR })
    await app.restartApp()
    await app.expectMarkers('unverified', 'unverified')
    expect(newCount()).toBe(1)
    await app.tap('Liste')
    expect(app.rows().filter(row => row.startsWith('Ny, '))).toEqual([
      expect.stringContaining('2 ulve')
    ])

    await app.restartApp()
    await app.expectMarkers('unverified', 'unverified')
    expect(newCount()).toBe(1)

    await app.withFastClock(async () => {
      jest.setSystemTime(Date.now() + 31 * MINUTE)
      await app.restartApp()
      await app.expectMarkers('unverified', 'unverified')
      expect(newCount()).toBe(0)
    })
  })

  test('a short absence keeps the marks, and a long one starts a new visit', async () => {
    await app.openApp()
    await app.see('Ingen observationer i perioden')
    await app.reportByOther()
    await app.returnToApp()
    await app.expectMarkers('unverified')
    await app.returnToApp()
    expect(newCount()).toBe(1)

    await app.reportByOther({ ...ZEALAND, kind: 'kill', photo: await makePhoto() })
    await app.withFastClock(async () => {
      jest.setSystemTime(Date.now() + 31 * MINUTE)
      await app.returnToApp()
      await waitFor(() =>
        expect(app.drawnMarkers().filter(({ isNew }) => isNew)).toMatchObject([
          { appearances: ['kill'] }
        ])
      )
    })
  })
})
