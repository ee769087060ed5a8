import { Platform } from 'react-native'

import { phone } from '../../test/phone/phone'
import { settings } from './settings'

test('a debug build finds the local server', () => {
  const host = Platform.select({ android: '10.0.2.2', ios: 'localhost' })
  expect(settings.apiUrl).toBe(`http://${host}:3000`)
})

test('only this platform’s map key counts', () => {
  expect(settings.hasMapKey).toBe(true)
  phone.buildSettings[`GOOGLE_MAPS_KEY_${Platform.OS.toUpperCase()}`] = ''
  expect(settings.hasMapKey).toBe(false)
})

describe('a release build', () => {
  beforeEach(() => {
    global.__DEV__ = false
  })
  afterEach(() => {
    global.__DEV__ = true
  })

  test('takes an HTTPS address, without its last slash', () => {
    phone.apiUrl = 'https://ulvekort.example/api/'
    expect(settings.apiUrl).toBe('https://ulvekort.example/api')
  })

  test.each([undefined, '', 'http://ulvekort.example', 'https://'])('refuses %p', address => {
    phone.apiUrl = address
    expect(settings.apiUrl).toBeNull()
  })
})
