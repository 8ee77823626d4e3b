module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: require('./configs/aliases') }],
    'react-native-worklets/plugin' // must be last
  ]
}
