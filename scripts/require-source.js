const { compileFunction } = require('vm')
const esbuild = require('esbuild')
const aliases = require('../configs/aliases')

// Gives a Node script the exports of one of the app's modules, such as '@engine/track-fields'.
function requireSource (name) {
  const { outputFiles: [{ text }] } = esbuild.buildSync({
    stdin: { contents: `export * from '${name}'`, resolveDir: __dirname },
    alias: aliases,
    bundle: true,
    format: 'cjs',
    write: false
  })
  const loaded = {}
  compileFunction(text, ['module'])(loaded)
  return loaded.exports
}

module.exports = { requireSource }
