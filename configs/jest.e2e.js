// The production build, in Chromium.
module.exports = {
  ...require('./jest.base'),
  displayName: 'e2e',
  roots: ['e2e'],
  testPathIgnorePatterns: ['\\.soak\\.test\\.js$']
}
