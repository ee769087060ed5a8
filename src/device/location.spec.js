import { Platform } from 'react-native'

import { phone } from '../../test/phone/phone'
import {
  checkLocationAccess,
  openLocationSettings,
  requestLocationAccess,
  takeFix
} from './location'

const HEATH = { lat: 56.27, lng: 8.49, accuracy: 8 }
const HOME = { lat: 56.36, lng: 8.62, accuracy: 5 }

describe('access', () => {
  test.each(['granted', 'approximate'])('goes from unasked to %s', async answer => {
    phone.location.answer = answer

    expect(await checkLocationAccess()).toBe('unasked')
    expect(await requestLocationAccess()).toBe(answer)
    expect(await checkLocationAccess()).toBe(answer)
  })

  test('is blocked by one refusal on iOS and by two on Android', async () => {
    phone.location.answer = 'denied'

    expect(await requestLocationAccess()).toBe(
      Platform.select({ android: 'denied', ios: 'blocked' })
    )
    expect(await requestLocationAccess()).toBe('blocked')
    expect(await checkLocationAccess()).toBe(
      Platform.select({ android: 'unasked', ios: 'blocked' })
    )
  })

  test('is mended on the page of the settings that can', async () => {
    await openLocationSettings('blocked')
    await openLocationSettings('off')

    expect(phone.openedSettings).toEqual([
      'app',
      Platform.select({ android: 'location', ios: 'app' })
    ])
  })
})

describe('a fix', () => {
  // Resolves to the fix, or to the reason that there is none.
  const search = (approximate = false) =>
    takeFix({ signal: new AbortController().signal, approximate }).catch(error => error.reason)

  beforeEach(() => {
    jest.useFakeTimers()
    Object.assign(phone.location, { permission: 'granted', position: HEATH })
  })

  afterEach(() => jest.useRealTimers())

  test('is where the phone is now, and leaves the GPS off', async () => {
    phone.location.lastKnown = HOME
    expect(await search()).toEqual(HEATH)

    await phone.moveTo(HOME)
    expect(await search()).toEqual(HOME)
    expect(phone.location.isWatched).toBe(false)
  })

  test('comes at once under an approximate grant', async () => {
    phone.location.permission = 'approximate'
    expect(await search(true)).toEqual({ ...HEATH, accuracy: 2000 })
  })

  test('waits for the sky, and then for a sharper reading', async () => {
    phone.location.position = null
    const fix = search()

    await jest.advanceTimersByTimeAsync(20_000)
    await phone.moveTo({ ...HOME, accuracy: 1400 })
    await phone.moveTo(HEATH)
    expect(await fix).toEqual(HEATH)
  })

  test('settles for the best of its coarse readings', async () => {
    phone.location.position = { ...HEATH, accuracy: 600 }
    const fix = search()

    await jest.advanceTimersByTimeAsync(1000)
    await phone.moveTo({ ...HOME, accuracy: 1400 })
    await jest.advanceTimersByTimeAsync(4000)
    expect(await fix).toEqual({ ...HEATH, accuracy: 600 })
  })

  test('prefers satellites that answer within 9 s to a coarse position from the network', async () => {
    Object.assign(phone.location, { position: null, byNetwork: { ...HOME, accuracy: 1400 } })
    const fix = search()

    await jest.advanceTimersByTimeAsync(8000)
    await phone.moveTo(HEATH)
    expect(await fix).toEqual(HEATH)
  })

  test('times out rather than give an old position', async () => {
    Object.assign(phone.location, { position: null, lastKnown: HOME })
    const fix = search()

    await jest.advanceTimersByTimeAsync(40_000)
    expect(await fix).toBe('timeout')
    expect(phone.location.isWatched).toBe(false)
  })

  test('is refused without the permission', async () => {
    phone.location.permission = 'blocked'
    expect(await search()).toBe('denied')
  })

  test('is refused with location off, which iOS reports as a refusal', async () => {
    phone.location.servicesOn = false
    expect(await search()).toBe(Platform.select({ android: 'off', ios: 'denied' }))
  })
})
