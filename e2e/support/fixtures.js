import { test as base, expect } from '@playwright/test'

import { startServer } from '../../test/server/startServer.js'

import { Phone, WEB_ROOT } from './Phone.js'

export { expect }

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, use) {
    const server = await startServer({ webRoot: WEB_ROOT })
    await use(server)
    await server.stop()
  },

  // Each call is a fresh install. A console error or a call to another host fails the test.
  async install({ browser, server }, use) {
    const phones = []
    await use(async ({ url = server.url, ...options } = {}) => {
      phones.push(await Phone.open(browser, url, options))
      return phones.at(-1)
    })
    for (const { page } of phones) await page.context().close()
    expect(phones.flatMap(phone => phone.faults)).toEqual([])
  }
})
