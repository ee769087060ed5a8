import assert from 'node:assert/strict'
import path from 'node:path'

import { minifySync } from 'vite'

import { APPEARANCES } from '../../rules/status.js'

import { compileToBytecode } from './hermes.js'
import { reactNative, readText, ROOT } from './project.js'

const MAX_BYTES = 3_000_000

const PHONE_FILE =
  /^(index\.js$|package\.json$|(assets|common|legal|rules|src)\/)(?!.*\.(web|spec)\.)/
const BROWSER_PACKAGES = ['heic-to', 'leaflet', 'react-dom', 'react-native-web', 'world-atlas']
const SERVER_PACKAGES = Object.keys(JSON.parse(readText(ROOT, 'package.json')).dependencies)

const packageOf = file => file.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1]

/** Makes the bundle that a release hands to Hermes, unminified, and lists what went into it. */
export async function makeBundle(platform, folder) {
  const file = path.join(folder, `${platform}.js`)
  await reactNative(
    ...['bundle', '--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
    ...['--minify', 'false', '--bundle-output', file, '--sourcemap-output', `${file}.map`],
    ...['--assets-dest', path.join(folder, `${platform}-assets`)]
  )

  const sources = JSON.parse(readText(`${file}.map`))
    .sources.filter(source => path.isAbsolute(source))
    .map(source => path.relative(ROOT, source).replaceAll(path.sep, '/'))

  return {
    file,
    ownFiles: sources.filter(source => !packageOf(source)),
    packages: [...new Set(sources.map(packageOf).filter(Boolean))]
  }
}

function checkContents({ ownFiles, packages }) {
  const strays = [
    ...ownFiles.filter(file => !PHONE_FILE.test(file)),
    ...packages.filter(name => [...BROWSER_PACKAGES, ...SERVER_PACKAGES].includes(name))
  ]
  assert.ok(strays.length === 0, `Not for a phone: ${strays.join(', ')}`)

  for (const marker of APPEARANCES.map(name => `assets/markers/${name}.png`)) {
    assert.ok(ownFiles.includes(marker), `${marker} is not in the bundle`)
  }
}

export async function checkBundle(bundle) {
  checkContents(bundle)

  const { code, errors } = minifySync(bundle.file, readText(bundle.file))
  assert.deepEqual(errors, [])
  const size = Buffer.byteLength(code)
  assert.ok(size <= MAX_BYTES, `Minified, the bundle is ${size} bytes; the limit is ${MAX_BYTES}`)

  await compileToBytecode(bundle.file)
  return `${(size / 1e6).toFixed(2)} MB minified`
}
