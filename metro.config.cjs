const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const ICONS = '@react-native-vector-icons/material-design-icons'

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Paper imports the icons' main entry, which would ship a second copy of the 1.3 MB font.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, name === ICONS ? `${ICONS}/static` : name, platform)
  }
})
