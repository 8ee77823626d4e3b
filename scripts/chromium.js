const fs = require('fs')
const path = require('path')

// The headless shell starts in half the time of the whole browser.
const PROGRAM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

// Chromium calls home unless told not to.
const QUIET_FLAGS = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync'
]

function findProgram (...names) {
  return process.env.PATH.split(path.delimiter)
    .flatMap(folder => names.map(name => path.join(folder, name)))
    .find(candidate => fs.existsSync(candidate))
}

const findChromium = () => process.env.CHROMIUM ?? findProgram(...PROGRAM_NAMES)

function chromiumOptions (...flags) {
  const executablePath = findChromium()
  if (!executablePath) throw new Error('Chromium was not found: install it, or set CHROMIUM to its path')
  return { executablePath, args: [...QUIET_FLAGS, '--disable-gpu', ...flags] }
}

module.exports = { chromiumOptions, findChromium, findProgram }
