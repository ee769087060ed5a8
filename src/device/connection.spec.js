import { waitFor } from '@testing-library/react-native'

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
