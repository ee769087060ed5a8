import assert from 'node:assert/strict'
import path from 'node:path'

import {
  assertExists,
  assertSameMembers,
  elements,
  filesUnder,
  readText,
  readXml
} from './project.js'

const MAIN = 'android/app/src/main'

const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE'
].map(name => `android.permission.${name}`)

const APPLICATION = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  // React Native's Gradle plugin makes this false in a release build.
  'android:usesCleartextTraffic': '${usesCleartextTraffic}'
}

const nameOf = element => element.getAttribute('android:name')

function libraryManifests(libraries) {
  return libraries
    .flatMap(({ platforms }) => filesUnder(platforms.android.sourceDir))
    .filter(file => /[\\/]main[\\/]AndroidManifest\w*\.xml$/.test(file))
    .map(file => readXml(file))
}

function checkPermissions(manifest, libraries) {
  const own = elements(manifest, 'uses-permission')
  const removed = own.filter(use => use.getAttribute('tools:node') === 'remove').map(nameOf)
  const granted = uses => uses.map(nameOf).filter(name => !removed.includes(name))
  const added = libraryManifests(libraries).flatMap(xml => elements(xml, 'uses-permission'))

  assertSameMembers('The manifest', granted(own), PERMISSIONS)
  assertSameMembers('With the libraries', granted([...own, ...added]), PERMISSIONS)
}

function checkApplication(root, manifest) {
  const [application] = elements(manifest, 'application')
  for (const [attribute, value] of Object.entries(APPLICATION)) {
    assert.equal(application.getAttribute(attribute), value, `${attribute} must be ${value}`)
  }
  assertSameMembers('Meta-data', elements(application, 'meta-data').map(nameOf), [
    'com.google.android.geo.API_KEY'
  ])

  const [, namespace] = readText(root, 'android/app/build.gradle').match(/namespace = "(.+)"/)
  for (const component of [application, ...elements(application, 'activity')]) {
    assertExists(root, MAIN, 'java', `${(namespace + nameOf(component)).replaceAll('.', '/')}.kt`)
  }
}

function resourcesDefinedIn(file) {
  const [type] = path.basename(path.dirname(file)).split('-')
  const xml = file.endsWith('.xml') && readXml(file)
  if (type !== 'values') return [`@${type}/${path.parse(file).name}`]

  return [...xml.documentElement.children].map(
    value => `@${value.tagName}/${value.getAttribute('name')}`
  )
}

function checkResources(root) {
  const defined = filesUnder(path.join(root, MAIN, 'res')).flatMap(resourcesDefinedIn)

  for (const file of filesUnder(path.join(root, MAIN)).filter(file => file.endsWith('.xml'))) {
    // Names that start with abc_ belong to AppCompat.
    for (const [reference] of readText(file).matchAll(/@\w+\/(?!abc_)\w+/g)) {
      assert.ok(defined.includes(reference), `${reference}, named in ${file}, is missing`)
    }
  }
}

export function checkAndroidProject(root, libraries) {
  const manifest = readXml(root, MAIN, 'AndroidManifest.xml')
  checkPermissions(manifest, libraries)
  checkApplication(root, manifest)
  checkResources(root)
}
