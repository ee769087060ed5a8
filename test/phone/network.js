import { emitsEvents } from './system'
import { connectionState, internals, deviceState } from './deviceState'

const realFetch = global.fetch
const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]']
const PORTAL = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<!doctype html><title>Log på gæstenetværket</title>'
}

const networkError = () => new TypeError('Network request failed')

function planFault(route, happen) {
  internals.networkFaults.push({ route, happen })
}

// Each applies to the next request whose method and path begin with `route`, such as 'POST /reports'.
export const networkFaults = {
  // The request never arrives.
  failNext: (route = '') => planFault(route, () => Promise.reject(networkError())),

  // The server does its work, and its answer is lost.
  dropNextAnswer: (route = '') =>
    planFault(route, send => send().then(() => Promise.reject(networkError()))),

  // Something in between answers, with `{ status, headers, body }`.
  answerNextWith: (answer, route = '') =>
    planFault(route, async () => ({ headers: {}, body: '', ...answer })),

  answerNextWithPortal: route => networkFaults.answerNextWith(PORTAL, route),

  // The server answers, and the answer waits. `answered` resolves then, and `release` lets it go on.
  delayNextAnswer(route = '') {
    let onAnswered, release
    const answered = new Promise(resolve => (onAnswered = resolve))
    const released = new Promise(resolve => (release = resolve))
    planFault(route, async send => {
      const answer = await send()
      onAnswered()
      return released.then(() => answer)
    })
    return { answered, release }
  },

  // The request hangs on its way out. Returns a function that lets it go on.
  stallNext(route = '') {
    let release
    const released = new Promise(resolve => (release = resolve))
    planFault(route, send => released.then(send))
    return release
  }
}

// Takes a request over the phone's network, which reaches this computer only.
export async function sendOverNetwork(url, { method = 'GET', signal, ...options } = {}) {
  const { hostname, pathname } = new URL(url)
  const request = `${method} ${pathname}`
  deviceState.requests.push(request)
  if (!internals.isOnline || !LOOPBACK.includes(hostname)) throw networkError()

  async function send() {
    const response = await realFetch(url, { ...options, method, signal }).catch(() => {
      throw networkError()
    })
    const body = Buffer.from(await response.arrayBuffer())
    return { status: response.status, headers: Object.fromEntries(response.headers), body }
  }

  const index = internals.networkFaults.findIndex(({ route }) => request.startsWith(route))
  const [fault] = index < 0 ? [] : internals.networkFaults.splice(index, 1)
  return Promise.race([abortionOf(signal), fault ? fault.happen(send) : send()])
}

const abortionOf = signal =>
  new Promise((_, reject) => {
    const abort = () => reject(Object.assign(new Error('Aborted'), { name: 'AbortError' }))
    if (signal?.aborted) abort()
    signal?.addEventListener('abort', abort)
  })

export async function phoneFetch(url, options) {
  const { status, headers, body } = await sendOverNetwork(url, options)
  return new Response(body.length > 0 ? body : null, { status, headers })
}

export const netInfo = {
  ...emitsEvents,
  configure() {},
  getCurrentState: async () => connectionState()
}
