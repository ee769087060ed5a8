import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

import { LAUNCH_OPTIONS } from './e2e/support/chromium.js'

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: availableParallelism(),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 }
})
