// Tests on rendered audio. AUDIO_ENGINE says whose: browser (the default) or phone.
module.exports = {
  displayName: 'sound',
  rootDir: '..',
  roots: ['src', 'scripts'],
  testMatch: ['**/*.sound.test.js'],
  testTimeout: 240000
}
