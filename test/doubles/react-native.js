// What the engine needs of React Native when it runs on the phone's audio core outside jest.
module.exports = { Platform: { OS: 'android', select: choices => choices.android ?? choices.default }, NativeModules: {} }
