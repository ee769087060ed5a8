import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

import { LAUNCH_OPTIONS } from './e2e/support/chromium.js'

export default defineConfig({
  testDir: 'e2e',
  // The tours take longest, so they start first.
  projects: [
    { name: 'tours', testMatch: 'screens.spec.js' },
    { name: 'flows', testIgnore: 'screens.spec.js' }
  ],
  fullyParallel: true,
  // One more than there are cores, since the tests spend a fifth of their time waiting.
  workers: availableParallelism() + 1,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 }
})
