// Tests on rendered audio. AUDIO_ENGINE says whose: browser (the default) or phone.
module.exports = {
  ...require('./jest.base'),
  displayName: 'sound',
  roots: ['test'],
  testMatch: ['**/*.sound.test.js']
}
