export default {
  entry: [
    'web/main.js',
    'react-native.config.cjs',
    'demo/pretendPosition.js',
    // Kept for push notifications, which nothing sends yet.
    'src/device/Notifier.js',
    // Metro and Vite pick these by platform, under the plain name.
    'src/**/*.{android,ios,web}.{js,jsx}'
  ],
  // These exist only under a platform's name.
  ignoreUnresolved: [/\/(gallery|locationAccess|TimePicker)$/],
  // Jest hands these to the app in place of a library.
  ignoreIssues: { 'test/phone/{maps.jsx,nitroImage.js}': ['exports'] },
  ignoreDependencies: [
    // Babel's output imports it.
    '@babel/runtime',
    // Read through createRequire, in web/countries.js.
    'world-atlas'
  ],
  vite: { config: 'web/vite.config.js' }
}
