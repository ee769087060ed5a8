import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native'
import i18next from 'i18next'

import App from '../../src/App'
import { LOG_TAG } from '../../src/tools/logger'
import { Notice } from '../../src/ui'
import { SIZE } from '../phone/maps'
import { phone } from '../phone/phone'
import { newInstall } from '../server/install'
import { startServer } from '../server/startServer'

// Importing this file starts the real server, in memory, for each test.
export let server

// Each test starts with the terms accepted, unless it deletes this key.
export const STATE_KEY = 'v1/state'

configure({ asyncUtilTimeout: 15_000 })

// Missing texts and React's complaints, any of which fails the test.
export const faults = []
// What the app has logged. A test that leaves a programming error here fails.
export const loggedErrors = []
Object.assign(i18next.options, {
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => faults.push(key),
  missingInterpolationHandler: text => faults.push(text)
})

beforeEach(async () => {
  // Answers come from a real socket, whenever they like, and so outside act().
  jest.spyOn(console, 'error').mockImplementation((...message) => {
    if (message[0] === LOG_TAG) loggedErrors.push(JSON.parse(message[1]))
    else if (!/not wrapped in act/.test(message[0])) faults.push(message.join(' '))
  })
  server = await startServer()
  phone.apiUrl = server.url
  phone.storage.set(STATE_KEY, JSON.stringify({ terms: { isAccepted: true } }))
})

afterEach(async () => {
  await server.stop()
  const bugs = loggedErrors.splice(0).filter(({ error }) => /^(Type|Reference)Error$/.test(error))
  expect([...faults.splice(0), ...bugs]).toEqual([])
})

export const see = text => screen.findByText(text)
export const button = name => screen.getByRole('button', { name })

// Waits until the control is there and enabled, as a person would.
async function press(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false })
  await act(async () => void fireEvent.press(control))
  // Lets the timers run that the press has set, as they would before a person's next tap.
  await act(() => new Promise(resolve => setTimeout(resolve)))
}

export const tap = name => press('button', name)
export const choose = name => press('radio', name)
export const toggle = name => press('switch', name)
export const openTab = name => press('tab', name)
export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)

export async function dismissNotice(text) {
  const notice = screen.UNSAFE_getAllByType(Notice).find(one => within(one).queryByText(text))
  await act(async () => fireEvent.press(within(notice).getByRole('button', { name: 'Luk' })))
}

export async function openApp() {
  render(<App />)
  await screen.findByText('Ulvekort', { includeHiddenElements: true })
  // The first event bubbles up to the tab view, which renders only the open tab until it has a size.
  for (const testID of ['filter-bar', 'map-frame']) {
    const view = screen.queryByTestId(testID, { includeHiddenElements: true })
    if (view) await act(async () => fireEvent(view, 'layout', { nativeEvent: { layout: SIZE } }))
  }
}

// The system closes the app in the background. Nothing is left but what was stored.
export async function closeApp() {
  await phone.setAppState('background')
  screen.unmount()
  await phone.setAppState('active')
}

export async function restartApp() {
  await closeApp()
  await openApp()
}

export async function returnToApp() {
  await phone.setAppState('background')
  await phone.setAppState('active')
}

export async function openDeletion() {
  await openTab('Info')
  await tap(/^Privatlivspolitik/)
  await tap(/^Slet en rapport/)
}

export async function deleteByCode(code) {
  type('Slettekode', code)
  await tap('Slet rapport')
  await tap('Slet')
}

export const someoneElse = () => newInstall(server.url)
export const thisInstall = () => newInstall(server.url, phone.storage.get('v1/token'))

// Returns its `{ id, code }`.
export const reportByOther = async fields => (await someoneElse().report(fields)).body

export async function flagByOthers(id, count) {
  for (let flag = 0; flag < count; flag++) await someoneElse().flag(id)
}

export const storedReports = async () => (await someoneElse().list({ days: 30 })).body

export const storedKeys = name =>
  [...phone.storage.keys()].filter(key => key.startsWith(`v1/${name}/`))

// The Redux store as it is written, a moment after each change.
export const storedState = () => JSON.parse(phone.storage.get(STATE_KEY))

export const storedText = () => [...phone.storage.values()].join()

export const requestCount = request => phone.requests.filter(made => made === request).length

export const apiError = (status, error, headers = {}) => ({
  status,
  headers,
  body: JSON.stringify({ error, message: 'Afvist.' })
})

// Lets `steps` skip time. Sockets keep their real timers, and the clock also runs by itself.
export async function withFastClock(steps) {
  jest.useFakeTimers({
    now: Date.now(),
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'performance']
  })
  try {
    await steps(ms => act(() => jest.advanceTimersByTimeAsync(ms)))
  } finally {
    await act(() => jest.advanceTimersByTimeAsync(0))
    jest.useRealTimers()
  }
}

export const savedCodes = () =>
  storedKeys('code').map(key => ({
    code: key.split('/').at(-1),
    ...JSON.parse(phone.storage.get(key))
  }))

// Keeps writes of one kind of record waiting, until the returned function is called.
export function holdWrites(name) {
  let release
  const promise = new Promise(resolve => (release = resolve))
  phone.storage.beforeWrite = entries =>
    Object.keys(entries).some(key => key.startsWith(`v1/${name}/`)) ? promise : null
  return release
}

// Gives the app time to do what a test expects it not to do.
export const settle = (ms = 200) => act(() => new Promise(resolve => setTimeout(resolve, ms)))
