import { MINUTE } from '../../../rules/time.js'
import { createQueue } from './queues.js'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('refuses work past its length at once, and work that has waited over a minute', async () => {
  const enqueue = createQueue({ concurrency: 1, maxWaiting: 3 })
  const slowWork = () => new Promise(done => setTimeout(done, 0.75 * MINUTE, 'done'))
  const endings = []
  for (let turn = 0; turn < 5; turn++) {
    enqueue(slowWork)
      .catch(error => error.code)
      .then(ending => endings.push(`${turn} ${ending}`))
  }

  await jest.runAllTimersAsync()
  expect(endings).toEqual(['4 unavailable', '0 done', '1 done', '2 unavailable', '3 unavailable'])
})
