const { availableParallelism } = require('os')
const aliases = require('./aliases')

module.exports = {
  // With one id, the suites share one cache of compiled files.
  id: 'spatial-mixer',
  rootDir: '..',
  maxWorkers: availableParallelism(),
  // Only to end a test that hangs.
  testTimeout: 240000,
  transform: { '\\.(js|ts|tsx)$': '<rootDir>/configs/jest-transform.js' },
  testEnvironment: '<rootDir>/configs/jest-environment.js',
  moduleNameMapper: {
    ...Object.fromEntries(Object.entries(aliases).map(([alias, folder]) => [`^${alias}($|/.*)`, `${folder}$1`])),
    '^playwright-core$': '<rootDir>/test/support/shared-playwright.js'
  },
  // Looking up a global is slow in jest's sandbox, and measuring sound does it for every sample.
  sandboxInjectedGlobals: ['Math']
}
