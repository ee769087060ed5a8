import assert from 'node:assert/strict'
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { readText, ROOT } from './project.js'

const COPIED = ['android/app/build.gradle', 'android/app/src', 'assets'].concat(
  ['Podfile', 'scripts', 'Ulvekort', 'Ulvekort.xcodeproj'].map(name => `ios/${name}`)
)

const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const INFO = 'ios/Ulvekort/Info.plist'

// Each is a whole file, or the part of it that matches `cut`. The failure must name `missing`.
const REMOVALS = [
  { file: MANIFEST, cut: /<.*ACCESS_MEDIA_LOCATION.*>/, missing: 'ACCESS_MEDIA_LOCATION' },
  { file: MANIFEST, cut: /<.*WRITE_EXTERNAL_STORAGE.*>/, missing: 'WRITE_EXTERNAL_STORAGE' },
  { file: INFO, cut: /<key>NSLocationWhen.*\s+<string>.*/, missing: 'NSLocationWhenInUse' },
  { file: INFO, cut: /<string>MaterialDesignIcons.*/, missing: 'MaterialDesignIcons.ttf' },
  { file: 'assets/fonts/RobotoSlab-Bold.ttf' },
  { file: 'android/app/src/main/assets/fonts/RobotoMono-Bold.ttf' },
  { file: 'android/app/src/main/res/drawable/launch_screen.xml', missing: 'launch_screen' },
  { file: 'assets/markers/disputed@3x.png' }
]

/** Shows, on copies of the projects, that `checkFiles` notices each removal. */
export async function checkRemovalsAreNoticed(checkFiles, folder) {
  for (const { file, cut, missing = path.basename(file) } of REMOVALS) {
    const copy = mkdtempSync(path.join(folder, 'copy-'))
    for (const part of COPIED) {
      cpSync(path.join(ROOT, part), path.join(copy, part), { recursive: true })
    }

    if (cut) writeFileSync(path.join(copy, file), readText(copy, file).replace(cut, ''))
    else rmSync(path.join(copy, file))

    await assert.rejects(
      checkFiles(copy),
      error => error.message.includes(missing),
      `Removing ${missing} went unnoticed`
    )
  }
  return `${REMOVALS.length} removals`
}
