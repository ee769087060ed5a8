import { constants } from 'node:zlib'

import { defineConfig } from 'vite'
import { compression, defineAlgorithm } from 'vite-plugin-compression2'

import { countriesNamed } from './countries.js'
import { fontsCss, GLYPH_MAP, iconsInUse } from './fonts.js'

const IN_VIEW = ['Denmark', 'Germany', 'Netherlands', 'Norway', 'Poland', 'Sweden']

const virtualModule = (name, makeSource) => ({
  name,
  resolveId: id => (id === `virtual:${name}` ? `\0${name}` : null),
  load: id => (id === `\0${name}` ? makeSource() : null)
})

// Bundles a few coastlines in place of the world's 3.6 MB.
function countriesModule() {
  const toMetres = (_, value) => (typeof value === 'number' ? Number(value.toFixed(4)) : value)
  return `export default ${JSON.stringify(countriesNamed(IN_VIEW), toMetres)}`
}

// Brotli's top quality would take far longer than the rest of the build.
const BROTLI = defineAlgorithm('brotli', { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } })

export default defineConfig({
  plugins: [
    virtualModule('countries', countriesModule),
    virtualModule('fonts.css', fontsCss),
    // The names of the 7,000 icons that the font no longer has would be a tenth of the bundle.
    { name: 'glyph-map', load: id => (id === GLYPH_MAP ? JSON.stringify(iconsInUse()) : null) },
    compression({ algorithms: ['gzip', BROTLI], include: /\.(css|js)$/ })
  ],
  logLevel: 'warn',
  envDir: '..',
  envPrefix: 'OPERATOR_',
  define: { global: 'globalThis', __DEV__: 'false' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions: ['.web.jsx', '.web.js', '.jsx', '.mjs', '.js', '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // Paper imports the icons together with their whole font.
      { find: /material-design-icons$/, replacement: 'material-design-icons/static' },
      // Metro picks an image's density by itself; a browser gets a sharp one. It stays a file, since
      // many style rules name it.
      { find: /(\/markers\/\w+)\.png$/, replacement: '$1@3x.png?no-inline' }
    ]
  },
  build: {
    // The HEIC decoder is that large, and loads only when a photo needs it.
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false } }
  }
})
