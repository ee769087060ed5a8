import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { checkAndroidProject } from './android.js'
import { checkArtwork } from './artwork.js'
import { checkBundle, makeBundle } from './bundle.js'
import { checkIosProject } from './ios.js'
import { checkCodegen, checkLinking, linkedLibraries } from './linking.js'
import { reactNative, ROOT } from './project.js'
import { checkReleaseSettings } from './releaseSettings.js'
import { checkRemovalsAreNoticed } from './selfCheck.js'
import { checkWorkarounds } from './workarounds.js'

const folder = mkdtempSync(path.join(tmpdir(), 'ulvekort-phones-'))
process.on('exit', () => rmSync(folder, { recursive: true }))

const autolinking = JSON.parse(await reactNative('config'))

async function step(title, check) {
  try {
    const detail = await check()
    console.log(`ok    ${title}${detail ? ` (${detail})` : ''}`)
  } catch (error) {
    console.error(`FAIL  ${title}\n${error.message}`)
    process.exitCode = 1
  }
}

async function checkFiles(root) {
  checkAndroidProject(root, linkedLibraries(autolinking, 'android'))
  checkIosProject(root, linkedLibraries(autolinking, 'ios'))
  await checkArtwork(root)
}

await step('project files, permissions, fonts and artwork', () => checkFiles(ROOT))
// If the projects already fail, every copy with a removal would fail for that reason instead.
if (!process.exitCode) {
  await step('the check above notices removals', () => checkRemovalsAreNoticed(checkFiles, folder))
}

await step('settings that a release needs', () => checkReleaseSettings(folder))
await step('the libraries’ lines that workarounds rely on', checkWorkarounds)

for (const platform of ['android', 'ios']) {
  const libraries = linkedLibraries(autolinking, platform)
  const bundling = makeBundle(platform, folder)

  await step(`${platform}: release bundle`, async () => checkBundle(await bundling))
  await step(`${platform}: autolinking`, async () => checkLinking(libraries, await bundling))
  await step(`${platform}: codegen`, () => checkCodegen(autolinking, platform, folder))
}
