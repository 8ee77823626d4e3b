const fs = require('fs')
const path = require('path')
const esbuild = require('esbuild')
const aliases = require('../../configs/aliases')

const ROOT = path.resolve(__dirname, '../..')
const PHONE_DOUBLES = ['react-native', 'react-native-fs', 'react-native-quick-base64']

const build = options => esbuild.build({ bundle: true, absWorkingDir: ROOT, logLevel: 'silent', ...options })

function bundleForBrowser (entry, folder) {
  return build({
    entryPoints: { entry, 'queue-worklet': 'src/platform/audio/queue-worklet.js' },
    outdir: folder,
    format: 'esm',
    splitting: true,
    alias: aliases
  })
}

function phoneEnginePath () {
  const folder = process.env.PHONE_ENGINE
  if (!folder || !fs.existsSync(folder)) throw new Error("Set PHONE_ENGINE to the folder of the phone's audio core")
  return path.resolve(process.env.INIT_CWD ?? '', folder)
}

function bundleForPhone (entry, folder) {
  const externals = {
    'react-native-audio-api': phoneEnginePath(),
    ...Object.fromEntries(PHONE_DOUBLES.map(name => [name, path.join(ROOT, 'test/doubles', name)]))
  }
  return build({
    entryPoints: { entry },
    outdir: folder,
    platform: 'node',
    // Metro's choices, so that libraries resolve to the files that a phone gets.
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    resolveExtensions: ['.native.js', '.js', '.json'],
    alias: aliases,
    plugins: [{
      name: 'phone-libraries',
      setup: ({ onResolve }) => onResolve({ filter: /^react-native/ }, ({ path: name }) =>
        externals[name] && { path: externals[name], external: true })
    }]
  })
}

module.exports = { bundleForBrowser, bundleForPhone, phoneEnginePath }
