import { defineConfig } from 'vite'

import { countriesNamed } from './countries.js'

const IN_VIEW = ['Denmark', 'Germany', 'Netherlands', 'Norway', 'Poland', 'Sweden']

// Bundles a few coastlines in place of the world's 3.6 MB.
const countries = {
  name: 'countries',
  resolveId: id => (id === 'virtual:countries' ? '\0countries' : null),
  load(id) {
    if (id !== '\0countries') return null
    const toMetres = (_, value) => (typeof value === 'number' ? Number(value.toFixed(4)) : value)
    return `export default ${JSON.stringify(countriesNamed(IN_VIEW), toMetres)}`
  }
}

export default defineConfig({
  plugins: [countries],
  logLevel: 'warn',
  envDir: '..',
  envPrefix: 'OPERATOR_',
  define: { global: 'globalThis', __DEV__: 'false' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions: ['.web.jsx', '.web.js', '.jsx', '.mjs', '.js', '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // Metro picks an image's density by itself; a browser gets a sharp one.
      { find: /(\/markers\/\w+)\.png$/, replacement: '$1@3x.png' }
    ]
  },
  build: {
    // The HEIC decoder is that large, and loads only when a photo needs it.
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false } }
  }
})
