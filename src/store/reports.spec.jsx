import { useQueryClient } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'

import * as app from '../../test/app'
import { phone } from '../../test/phone/phone'
import { StoreProvider } from './StoreProvider'

import { upsertReport, useReports } from './reports'

async function renderLoadedList() {
  await app.reportByOther()
  const { result } = renderHook(() => ({ ...useReports(true), client: useQueryClient() }), {
    wrapper: StoreProvider
  })
  await waitFor(() => expect(result.current?.hasList).toBe(true))
  return result
}

const flagFirst = ({ client, reports: [report] }) =>
  act(() => upsertReport(client, { ...report, status: 'disputed' }))

async function reconnect() {
  await phone.setOnline(false)
  await phone.setOnline(true)
}

test('an edit does not make a failed refresh look successful', async () => {
  const result = await renderLoadedList()
  await app.settle(5)
  phone.network.failNext()
  await act(() => result.current.refresh())
  await flagFirst(result.current)

  await waitFor(() => expect(result.current.reports).toMatchObject([{ status: 'disputed' }]))
  expect(result.current.isOffline).toBe(true)
})

test('an edit lets a running refresh finish', async () => {
  const result = await renderLoadedList()
  await app.reportByOther()
  const release = phone.network.stallNext()
  act(() => void result.current.refresh())
  await flagFirst(result.current)
  release()

  await waitFor(() => expect(result.current.reports).toHaveLength(2))
})

test.each([
  ['a reconnect', reconnect],
  ['a return to the app', app.returnToApp]
])('%s replaces a refresh that hangs, and keeps an edit made meanwhile', async (_, happen) => {
  const result = await renderLoadedList()
  phone.network.stallNext()
  act(() => void result.current.refresh())
  await waitFor(() => expect(app.requestCount('GET /reports')).toBe(2))
  await flagFirst(result.current)
  await app.reportByOther()
  const release = phone.network.stallNext()
  await happen()

  await waitFor(() => expect(app.requestCount('GET /reports')).toBe(3))
  expect(result.current).toMatchObject({ isOffline: false, reports: [{ status: 'disputed' }] })
  release()
  await waitFor(() => expect(result.current.reports).toHaveLength(2))
})

test('a refresh that is replaced stops its download', async () => {
  const result = await renderLoadedList()
  const fetching = jest.spyOn(global, 'fetch')
  phone.network.stallNext()
  act(() => void result.current.refresh())
  await waitFor(() => expect(fetching).toHaveBeenCalled())
  await act(() => result.current.refresh())

  expect(fetching.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true, false])
})
