// The long runs, of which the other suites each keep a short version.
const SOAK = { testMatch: ['**/*.soak.test.js'], testPathIgnorePatterns: [] }

// A project's folder is found from here, and the limits are the whole run's.
const project = ({ maxWorkers, testTimeout, ...config }) =>
  ({ ...config, ...SOAK, id: config.displayName, rootDir: require('path').resolve(__dirname, '..') })

module.exports = {
  rootDir: '..',
  projects: [
    project({ ...require('./jest.base'), displayName: 'sound', roots: ['test', 'e2e'] }),
    project({ ...require('./jest.unit'), displayName: 'store', roots: ['src'] })
  ],
  // Several keep time by the wall clock, and would starve each other.
  maxWorkers: 2,
  testTimeout: 2 * 60 * 60 * 1000
}
