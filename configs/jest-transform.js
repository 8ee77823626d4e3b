// Babel takes minutes over the libraries that a view loads, so it gets only the files that esbuild cannot compile.
const { createHash } = require('crypto')
const fs = require('fs')
const path = require('path')
const { createTransformer } = require('babel-jest')
const esbuild = require('esbuild')

const LIBRARY_FOLDER = path.resolve(__dirname, '../node_modules')
const FLOW_LIBRARIES = /node_modules[\\/](react-native|@react-native)[\\/]/
// Under jest these run as in a browser, where their own worklets are plain functions.
const PLAIN_WORKLET_LIBRARIES = /node_modules[\\/](react-native-(reanimated|worklets)|@shopify)[\\/]/

const hashOf = (...parts) => createHash('sha256').update(parts.join('\0')).digest('hex').slice(0, 32)
const SETUP_FILES = [__filename, './aliases', '../babel.config', '@react-native/babel-preset/package.json', 'react-native-worklets/package.json']
const SETUP_HASH = hashOf(esbuild.version, ...SETUP_FILES.map(file => fs.readFileSync(require.resolve(file))))

const babel = createTransformer()

const needsBabel = (source, file) =>
  FLOW_LIBRARIES.test(file) ||
  /@flow|jest\.mock\(/.test(source) ||
  (/['"]worklet['"]|react-native-(reanimated|gesture-handler)/.test(source) && !PLAIN_WORKLET_LIBRARIES.test(file))

module.exports = {
  // Checkouts share compiled libraries. Our own files they cannot share, as Babel writes full paths into them.
  getCacheKey: (source, file, { instrument }) => hashOf(SETUP_HASH, file.replace(LIBRARY_FOLDER, ''), source, instrument),

  process: (source, file, options) => needsBabel(source, file)
    ? babel.process(source, file, { ...options, instrument: false })
    : esbuild.transformSync(source, {
      sourcefile: file,
      loader: { '.ts': 'ts', '.tsx': 'tsx' }[path.extname(file)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      sourcemap: true
    })
}
