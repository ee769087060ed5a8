module.exports = {
  project: { ios: { automaticPodsInstallation: true } },
  // Each platform has its own photo picker; docs/phones.md says why.
  dependencies: {
    '@react-native-documents/picker': { platforms: { ios: null } },
    'react-native-image-picker': { platforms: { android: null } }
  }
}
