import { waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { phone } from '../../test/phone/phone'
import { watchConnection } from './connection'

test('tells of each change until stopped, and probes no host', async () => {
  const listener = jest.fn()
  const stop = watchConnection(listener)
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true))

  await phone.setOnline(false)
  expect(listener).toHaveBeenLastCalledWith(false)
  await phone.setOnline(true)
  expect(listener).toHaveBeenLastCalledWith(true)

  stop()
  await phone.setOnline(false)
  expect(listener).toHaveBeenLastCalledWith(true)
  expect(phone.requests).toEqual([])
})

test('a change of network is told as a reconnect', async () => {
  const listener = jest.fn()
  const stop = watchConnection(listener)
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true))
  listener.mockClear()

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true })
  stop()
  expect(listener.mock.calls).toEqual([[false], [true]])
})
