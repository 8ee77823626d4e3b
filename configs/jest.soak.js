// The long runs, of which the other suites each keep a short version.
module.exports = {
  ...require('./jest.base'),
  displayName: 'soak',
  roots: ['test', 'e2e'],
  testMatch: ['**/*.soak.test.js'],
  // Several keep time by the wall clock, and would starve each other.
  maxWorkers: 2,
  testTimeout: 2 * 60 * 60 * 1000
}
