import { readdirSync } from 'node:fs'

import js from '@eslint/js'
import imports from 'eslint-plugin-import-x'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

// Each layer may import those after it, never those before it.
const APP_LAYERS = [
  ['src/screens'],
  ['src/ui', 'src/store'],
  ['src/device'],
  ['src/styles', 'src/i18n', 'src/data'],
  ['src/tools', 'legal'],
  ['rules', 'common']
]
const SERVER_LAYERS = [
  ['server/commands'],
  ['server/routes'],
  ['server/services'],
  ['server/storage'],
  ['rules', 'common']
]

const oneWay = layers =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }))

const SCREENS = readdirSync(new URL('src/screens', import.meta.url))

const ZONES = [
  ...oneWay(APP_LAYERS),
  ...oneWay(SERVER_LAYERS),
  ...SCREENS.map(name => ({
    target: `src/screens/${name}`,
    from: 'src/screens',
    except: [...new Set([name, 'components', 'hooks'])]
  })),
  { target: 'src/ui', from: 'src/store' },
  { target: 'src/store', from: 'src/ui' },
  { target: 'src', from: ['server', 'test', 'demo'] },
  { target: 'server', from: ['src', 'test', 'demo'] },
  { target: 'demo', from: ['test', 'e2e'] },
  { target: 'legal', from: '.', except: ['legal', 'rules'] },
  { target: 'common', from: '.', except: ['common'] },
  { target: 'rules', from: '.', except: ['rules'] }
]

const DEVICE_LIBRARIES = [
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'leaflet',
  'react-native-blob-util',
  'react-native-config',
  'react-native-image-picker',
  'react-native-maps',
  'react-native-nitro-image',
  'react-native-permissions',
  'react-native-quick-base64',
  'react-native-quick-crypto'
]

const UNGUARDED = [
  { name: 'react-native', importNames: ['Modal', 'Pressable', 'TouchableOpacity'] },
  { name: 'react-native-paper', importNames: ['Button', 'IconButton', 'TouchableRipple'] }
].map(path => ({ ...path, message: 'Take it from src/ui, which guards against double taps.' }))

// Only what both React Native and browsers provide, so a browser-only global fails the lint.
const PHONE_GLOBALS = Object.fromEntries(
  [
    '__DEV__',
    'AbortController',
    'clearInterval',
    'clearTimeout',
    'fetch',
    'performance',
    'queueMicrotask',
    'setInterval',
    'setTimeout'
  ].map(name => [name, 'readonly'])
)

// These work in Node and in browsers, but Hermes may lack them.
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] }
].map(builtIn => ({ ...builtIn, message: 'It may fail in Hermes.' }))

const SPECS = ['**/*.spec.{js,jsx}', 'test/**']
const EXTENSIONS = ['.js', '.jsx']
const RESOLVED_EXTENSIONS = [...EXTENSIONS, '.ios.js', '.ios.jsx']

export default [
  { ignores: ['android', 'ios', 'vendor', '*/dist', 'test-results'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { 'import-x': imports },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [imports.createNodeResolver({ extensions: RESOLVED_EXTENSIONS })]
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error'
    }
  },
  {
    files: ['{src,server,rules,common,legal,demo}/**/*.{js,jsx}'],
    ignores: SPECS,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: ZONES }] }
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/device/**', ...SPECS],
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }] }
  },
  {
    files: ['src/screens/**/*.{js,jsx}'],
    ignores: SPECS,
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES, paths: UNGUARDED }] }
  },
  {
    files: ['{src,test,web}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error'
    }
  },
  {
    files: ['{src,rules,common,legal}/**/*.{js,jsx}'],
    ignores: ['**/*.web.*', ...SPECS],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] }
  },
  { files: ['src/**'], languageOptions: { globals: PHONE_GLOBALS } },
  {
    ignores: ['src/**', 'rules/**', 'common/**', 'legal/**'],
    languageOptions: { globals: globals.node }
  },
  {
    files: ['**/*.web.{js,jsx}', '{web,e2e,demo,bench}/**'],
    languageOptions: { globals: globals.browser }
  },
  {
    files: SPECS,
    plugins: { jest },
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'fc.assert', '*.findBy*', 'app.see', 'app.expect*'] }
      ],
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error'
    }
  }
]
