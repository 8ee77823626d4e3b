module.exports = {
  dependencies: {
    // A peer of react-native-ui-lib that the app never calls. Linked, it stops Android from compiling.
    'uilib-native': { platforms: { ios: null, android: null } }
  }
}
