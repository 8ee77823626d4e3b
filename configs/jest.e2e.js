// The production build, in Chromium.
module.exports = {
  displayName: 'e2e',
  rootDir: '..',
  roots: ['e2e'],
  testTimeout: 240000
}
