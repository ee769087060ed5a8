import assert from 'node:assert/strict'
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { assertSameMembers, filesUnder, reactNative, readText, ROOT } from './project.js'

const isNativeModule = name =>
  name !== 'react-native' &&
  readdirSync(path.join(ROOT, 'node_modules', name)).some(file => file.endsWith('.podspec'))

export const linkedLibraries = (autolinking, platform) =>
  Object.values(autolinking.dependencies).filter(library => library.platforms[platform])

/** The native code in the app must be exactly what its JavaScript calls. */
export function checkLinking(libraries, bundle) {
  assertSameMembers(
    'Linked libraries',
    libraries.map(library => library.name),
    bundle.packages.filter(isNativeModule)
  )
  return `${libraries.length} libraries`
}

export async function checkCodegen(autolinking, platform, folder) {
  const output = path.join(folder, `${platform}-codegen`)

  // Codegen skips react-native.config.cjs. It reads this file, which `pod install` writes.
  const autolinkingFolder = path.join(output, 'build/generated/autolinking')
  mkdirSync(autolinkingFolder, { recursive: true })
  writeFileSync(path.join(autolinkingFolder, 'autolinking.json'), JSON.stringify(autolinking))

  await reactNative('codegen', '--platform', platform, '--outputPath', output)

  const generated = filesUnder(output).map(file => path.basename(file))
  const specs = linkedLibraries(autolinking, platform)
    .map(library => JSON.parse(readText(library.root, 'package.json')).codegenConfig)
    .filter(spec => spec && spec.type !== 'components' && !spec.includesGeneratedCode)
  for (const { name } of specs) {
    assert.ok(generated.includes(`${name}JSI.h`), `Codegen made nothing for ${name}`)
  }
}
