module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Bundles only those of Paper's components that the app imports.
  plugins: ['react-native-paper/babel']
}
