import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import path from 'node:path'

import plist from 'plist'
import xcode from 'xcode'

import {
  assertExists,
  assertSameMembers,
  elements,
  filesUnder,
  readText,
  readXml
} from './project.js'

// The second is never shown, but the App Store demands it of any app that links Photos.
const USAGE_TEXTS = ['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription']
const FORBIDDEN_KEYS = ['NSAppTransportSecurity', 'UIBackgroundModes']
const COLLECTED_DATA = ['OtherUserContent', 'PhotosorVideos', 'PreciseLocation', 'UserID']

const unquote = text => text.replace(/^"|"$/g, '')
const namesOf = (files, ending) =>
  files.filter(file => file.endsWith(ending)).map(file => path.basename(file))

/** Checks that the files which the project names exist, and returns those that it builds. */
function checkProjectFile(ios) {
  const project = xcode.project(path.join(ios, 'Ulvekort.xcodeproj/project.pbxproj')).parseSync()
  const { objects } = project.hash.project
  const all = section => Object.values(objects[section]).filter(object => object.isa)

  const built = [...all('PBXSourcesBuildPhase'), ...all('PBXResourcesBuildPhase')]
    .flatMap(phase => phase.files)
    .map(({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path)
  const configured = all('XCBuildConfiguration').flatMap(({ buildSettings }) => [
    buildSettings.INFOPLIST_FILE ?? [],
    buildSettings.SWIFT_OBJC_BRIDGING_HEADER ?? []
  ])
  const scripts = all('PBXShellScriptBuildPhase').flatMap(
    ({ shellScript }) => shellScript.match(/(?<=\$SRCROOT\/)[\w/.-]+/g) ?? []
  )

  for (const file of [built, configured, scripts].flat(2)) assertExists(ios, unquote(file))
  assertSameMembers(
    'Script phases',
    namesOf(scripts, '.sh'),
    namesOf(filesUnder(path.join(ios, 'scripts')), '.sh')
  )
  return built.map(unquote)
}

function checkInfo(info) {
  const usageTexts = Object.keys(info).filter(key => key.endsWith('UsageDescription') && info[key])
  assertSameMembers('Usage texts', usageTexts, USAGE_TEXTS)
  FORBIDDEN_KEYS.forEach(key => assert.ok(!(key in info), `Info.plist must not hold ${key}`))
  assert.equal(info.CFBundleDevelopmentRegion, 'da', 'The app must be Danish')
  assert.ok(info.RCTAsyncStorageExcludeFromBackup, 'Storage must stay out of iCloud')
}

function checkFonts(root, info, built, libraries) {
  const own = filesUnder(path.join(root, 'assets/fonts'))
  const fromPods = libraries
    .map(library => path.join(library.root, 'fonts'))
    .filter(existsSync)
    .flatMap(filesUnder)

  assertSameMembers('Bundled fonts', namesOf(built, '.ttf'), namesOf(own, '.ttf'))
  assertSameMembers('UIAppFonts', info.UIAppFonts, namesOf([...own, ...fromPods], '.ttf'))
}

function checkPictures(app, info) {
  const catalogue = path.join(app, 'Images.xcassets')
  for (const contents of filesUnder(catalogue).filter(file => file.endsWith('Contents.json'))) {
    const { images = [] } = JSON.parse(readText(contents))
    images.forEach(({ filename }) => assertExists(path.dirname(contents), filename))
  }

  const launchScreen = readXml(app, `${info.UILaunchStoryboardName}.storyboard`)
  for (const image of elements(launchScreen, 'image')) {
    assertExists(catalogue, `${image.getAttribute('name')}.imageset`)
  }
}

function checkPrivacyManifest(manifest) {
  assert.equal(manifest.NSPrivacyTracking, false, 'The app must not track')
  assertSameMembers(
    'Collected data',
    manifest.NSPrivacyCollectedDataTypes.map(data => data.NSPrivacyCollectedDataType),
    COLLECTED_DATA.map(type => `NSPrivacyCollectedDataType${type}`)
  )
}

export function checkIosProject(root, libraries) {
  const ios = path.join(root, 'ios')
  const app = path.join(ios, 'Ulvekort')
  const info = plist.parse(readText(app, 'Info.plist'))
  const built = checkProjectFile(ios)

  for (const ending of ['.swift', '.storyboard', '.xcprivacy']) {
    assertSameMembers('Built files', namesOf(built, ending), namesOf(filesUnder(app), ending))
  }
  assert.match(
    readText(ios, 'Podfile'),
    /^setup_permissions\(\['LocationAccuracy', 'LocationWhenInUse'\]\)$/m,
    'The Podfile must set up LocationAccuracy, LocationWhenInUse and no other permission'
  )
  checkInfo(info)
  checkFonts(root, info, built, libraries)
  checkPictures(app, info)
  checkPrivacyManifest(plist.parse(readText(app, 'PrivacyInfo.xcprivacy')))
}
