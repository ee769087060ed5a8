import { screen, waitFor } from '@testing-library/react-native'

import { metresBetween, toRadians, travel } from '../../../rules/geography'
import { HOUR, MINUTE } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'
import { makePhoto } from '../../../test/photos'
import { JUTLAND } from '../../../test/server/install'

const ZEALAND = { lat: 55.5, lng: 11.8 }

const centre = () => ({ lat: phone.camera.center.latitude, lng: phone.camera.center.longitude })

const afterLongAbsence = steps =>
  app.withFastClock(async () => {
    await phone.setAppState('background')
    jest.setSystemTime(Date.now() + 31 * MINUTE)
    await phone.setAppState('active')
    await steps()
  })

test('view, filters and territories are as they were left after a restart', async () => {
  await app.openApp()
  await app.choose('30 dage')
  await app.chooseType('Aflivninger')
  await app.toggle('Revirer')
  await app.moveMapTo(JUTLAND, 10)

  await app.restartApp()
  expect(screen.getByRole('radio', { name: '30 dage' })).toBeChecked()
  expect(app.button('Type: Aflivninger')).toBeTruthy()
  expect(screen.getByRole('switch', { name: 'Revirer' })).toBeChecked()
  expect(metresBetween(centre(), JUTLAND)).toBeLessThan(4500)
  expect(phone.camera.zoom).toBe(10)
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

  test('with no report in view, it says where the nearest of the chosen type is', async () => {
    await app.reportByOther(travel(phone.location.position, 60_000, toRadians(90)))
    await app.reportByOther({ ...ZEALAND, kind: 'kill', photo: await makePhoto() })
    await app.openApp()
    await app.tap('Nær mig')

    await app.see('Ingen rapporter i udsnittet')
    await app.see('Den nærmeste er ca. 60 km øst for dig.')

    await app.chooseType('Aflivninger')
    await app.see(/^Den nærmeste under »Aflivninger« er ca\. 2\d\d km \S*øst for dig/)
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

  test('once used, each later visit finds the position anew, with no tap and no move', async () => {
    await app.reportByOther(JUTLAND)
    await app.openApp()
    await app.tap('Nær mig')
    await screen.findByTestId('own-position')
    const { camera } = phone
    await app.tap('Liste')

    phone.location.position = { ...travel(JUTLAND, 30_000, 0), accuracy: 10 }
    await afterLongAbsence(() => app.see(/^ca\. 30 km syd for dig/))
    expect(phone.camera).toEqual(camera)

    await app.restartApp()
    await app.tap('Liste')
    await app.see(/^ca\. 30 km syd for dig/)
  })

  test('if the permission has lapsed, a later visit forgets the position and does not ask', async () => {
    await app.openApp()
    await app.tap('Nær mig')
    await screen.findByTestId('own-position')

    phone.location.permission = 'unasked'
    await afterLongAbsence(async () => {
      await waitFor(() => expect(screen.queryByTestId('own-position')).not.toBeOnTheScreen())
      await app.settle()
    })
    expect(phone.location.permission).toBe('unasked')
  })

  test('a permission that was given for a report does not start it', async () => {
    phone.location.permission = 'granted'
    await app.openApp()
    await app.settle()
    expect(screen.queryByTestId('own-position')).toBeNull()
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
      expect.stringMatching(
        /^Aflivning · 1 dræbt ulv, ca\. \d km \S+ for (Ringsted|Store Merløse), Ikke verificeret, for få sekunder siden$/
      ),
      'Observation · 1 ulv, ca. 9 km vest for Vildbjerg, Omstridt, for 3 timer siden',
      'Observation · 2 ulve, ca. 10 km øst for Ulfborg, Ikke verificeret, for 36 timer siden, Ulfborg-reviret'
    ])

    await app.tap('Vis kort')
    await app.tap('Nær mig')
    await screen.findByTestId('own-position')
    await app.tap('Liste')
    expect(app.rows()).toEqual([
      expect.stringMatching(/siden, ca\. 12 km sydøst for dig$/),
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
    expect(app.button('Vis hele Danmark')).toBeTruthy()
    await app.tap('Liste')
    await app.see('Ingen rapporter i udsnittet')

    await app.tap('Vis hele Danmark')
    expect(app.rows()).toHaveLength(1)
  })
})

test('"2 nye" counts the whole country under the filters, and lists the nearest first', async () => {
  await app.reportByOther()
  await app.openApp()
  await app.expectMarkers('unverified')
  await app.moveMapTo(JUTLAND, 10)
  expect(screen.queryByText(/^\d+ nye?$/)).toBeNull()

  await app.reportByOther({ lat: JUTLAND.lat + 0.1, wolfCount: 2, observedAt: Date.now() - HOUR })
  await app.reportByOther({ ...ZEALAND, kind: 'kill', photo: await makePhoto() })
  await app.reportByOther({ ...ZEALAND, observedAt: Date.now() - 200 * HOUR })
  await app.tap('Opdatér kortet')
  await app.tap('2 nye')
  const [kill, sighting] = [/^Ny, Aflivning/, /^Ny, Observation · 2 ulve/].map(
    expect.stringMatching
  )
  expect(app.rows()).toEqual([kill, sighting])
  expect(app.drawnMarkers().filter(({ isNew }) => isNew)).toHaveLength(1)

  await app.tap('Vis kort')
  await app.tap('Nær mig')
  await screen.findByTestId('own-position')
  await app.tap('2 nye')
  expect(app.rows()).toEqual([sighting, kill])

  await app.tap('Vis kort')
  await app.chooseType('Aflivninger')
  await app.see('1 ny')
})
