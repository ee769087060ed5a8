export default {
  entry: [
    'index.js',
    'web/main.js',
    'react-native.config.cjs',
    'demo/pretendPosition.js',
    // The spec asks for it, though nothing calls it.
    'src/device/Notifier.js',
    // Metro and Vite pick these by platform, under the plain name.
    'src/**/*.{android,web}.{js,jsx}'
  ],
  vite: { config: 'web/vite.config.js' }
}
