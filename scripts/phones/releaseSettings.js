import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import path from 'node:path'

import { readText, ROOT } from './project.js'

const COMPLETE = {
  API_URL: 'https://ulvekort.example',
  OPERATOR_NAME: 'Foreningen Ulvekort',
  OPERATOR_CONTACT: 'kontakt@ulvekort.example'
}

function runIosPhase(settings, folder) {
  const defines = Object.entries(settings).map(([name, value]) => `#define ${name}  ${value}`)
  writeFileSync(path.join(folder, 'GeneratedInfoPlistDotEnv.h'), defines.join('\n'))
  return spawnSync('sh', [path.join(ROOT, 'ios/scripts/check-release-settings.sh')], {
    env: { ...process.env, CONFIGURATION: 'Release', BUILD_DIR: folder },
    encoding: 'utf8'
  })
}

// Runs the iOS build phase. Gradle cannot run without the SDK, so its file is only read.
export function checkReleaseSettings(folder) {
  assert.equal(runIosPhase(COMPLETE, folder).status, 0, 'Complete settings must pass')

  const gradle = readText(ROOT, 'android/app/build.gradle')
  for (const name of Object.keys(COMPLETE)) {
    const { status, stderr } = runIosPhase({ ...COMPLETE, [name]: '' }, folder)
    assert.ok(status === 1 && stderr.includes(name), `An iOS release must stop without ${name}`)
    assert.match(gradle, new RegExp(`if \\(!.*dotenv\\.${name}.*\\s+throw`))
  }

  const [, minSdk] = readText(ROOT, 'android/build.gradle').match(/minSdkVersion = (\d+)/)
  assert.ok(minSdk >= 26, 'Photos need Android 8 (API 26)')
}
