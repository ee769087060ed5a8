// Takes screenshots of the browser build. With no folder named, it renews those in the docs.
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { chromium } from '@playwright/test'
import sharp from 'sharp'

import { LAUNCH_OPTIONS } from '../e2e/support/chromium.js'
import { Phone, WEB_ROOT } from '../e2e/support/Phone.js'
import { tour } from '../e2e/support/tour.js'
import { startServer } from '../test/server/startServer.js'

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  large: { viewport: { width: 320, height: 568 }, textScale: 2 }
}
const IN_THE_DOCS = [
  'light-map',
  'light-form-empty',
  'light-photo-editor',
  'light-receipt',
  'dark-sheet-disputed'
]
const FADE_MS = 500

const [folderForAll] = parseArgs({ allowPositionals: true }).positionals
const folder = folderForAll ?? 'docs/screenshots'
await mkdir(folder, { recursive: true })

const browser = await chromium.launch(LAUNCH_OPTIONS)

async function takeScreenshots(variant, options) {
  const server = await startServer({ webRoot: WEB_ROOT })
  const phone = await Phone.open(browser, server.url, { ...options, deviceScaleFactor: 2 })

  await tour(phone, server, async stop => {
    const name = `${variant}-${stop}`
    if (!folderForAll && !IN_THE_DOCS.includes(name)) return
    await phone.page.waitForTimeout(FADE_MS)
    await sharp(await phone.page.screenshot())
      .png({ palette: true })
      .toFile(join(folder, `${name}.png`))
  })
  await server.stop()
}

await Promise.all(
  Object.entries(VARIANTS).map(([variant, options]) => takeScreenshots(variant, options))
)
await browser.close()
