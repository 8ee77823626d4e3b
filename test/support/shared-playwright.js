// The worker's one copy: see configs/jest-environment.js.
module.exports = globalThis.loadPlaywright()
