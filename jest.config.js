import { availableParallelism } from 'node:os'

// The zone of the app's users, with its two changes of the clock. Workers inherit it.
process.env.TZ = 'Europe/Copenhagen'

// Libraries that ship only ES modules or untranspiled React Native code.
const NEEDS_BABEL = [
  '@react-native[^/]*',
  '@react-navigation',
  'react-native[^/]*',
  'react-error-boundary',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'content-disposition',
  'p-limit',
  'yocto-queue'
]

// Reading a global is slow in Jest's sandbox, so each module is handed the busiest ones.
const BUSY_GLOBALS = 'Array JSON Map Math Number Object Reflect Set String Symbol WeakMap'

const swc = parser => [
  '@swc/jest',
  {
    jsc: {
      parser,
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false }
    }
  }
]

const shared = {
  sandboxInjectedGlobals: BUSY_GLOBALS.split(' '),
  // The app is compiled by Babel, as for a phone. SWC does the rest in a fraction of the time.
  transform: {
    '^(?!.*/node_modules/).*/src/.*\\.jsx?$': 'babel-jest',
    '\\.jsx?$': swc({ syntax: 'flow', jsx: true, all: true, enums: true, components: true }),
    '\\.tsx?$': swc({ syntax: 'typescript', tsx: true })
  },
  transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${NEEDS_BABEL.join('|')})/)`]
}

// Specs that depend on the platform. These run as iOS too, and all others only as Android.
const PLATFORM_SPECS = ['device/**/*', '**/*.platform']

const phone = (platform, specs) => ({
  ...shared,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  transform: {
    ...shared.transform,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  setupFiles: ['<rootDir>/test/phone/speedUps.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  testMatch: specs.map(name => `<rootDir>/src/${name}.spec.{js,jsx}`)
})

export default {
  testTimeout: 60_000,
  // One worker more than there are cores, since the tests spend a quarter of their time waiting.
  maxWorkers: availableParallelism() + 1,
  projects: [
    { ...shared, displayName: 'rules', testMatch: ['<rootDir>/{rules,common}/**/*.spec.js'] },
    { ...shared, displayName: 'server', testMatch: ['<rootDir>/server/**/*.spec.js'] },
    phone('android', ['**/*']),
    phone('ios', PLATFORM_SPECS)
  ]
}
