const fs = require('fs')
const path = require('path')
const { parseSync, traverse } = require('@babel/core')
const { GLOBALS, MISSING_METHODS } = require('./hermes')

const ROOT = path.resolve(__dirname, '../..')
// The browser's own, and uilib-native, which is installed but not linked.
const BARRED_PACKAGES = /^(uilib-native|react-native-web|react-dom|canvaskit-wasm|@soundtouchjs\/.*|@zip\.js\/.*|@mediabunny\/aac-encoder)$/
const NOT_FOR_PHONES = /^(web|test|e2e|scripts)\/|\.(test|driver)\.js$/

const packageOf = file => file.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1]
const hasPhoneTwin = file => fs.existsSync(path.join(ROOT, file.replace(/\.js$/, '.native.js')))
const isBarred = file => packageOf(file) ? BARRED_PACKAGES.test(packageOf(file)) : NOT_FOR_PHONES.test(file) || hasPhoneTwin(file)

// A library holds much that the app never calls, so there only what runs unconditionally on loading counts.
const runsOnLoad = node => !node.findParent(parent =>
  parent.isFunction() || parent.isClassProperty() || parent.isConditional() || parent.isLogicalExpression() ||
  parent.isTryStatement() || parent.isUnaryExpression({ operator: 'typeof' }))

function findMissingFeatures (code, isLibrary) {
  const ast = parseSync(code, { babelrc: false, configFile: false, sourceType: 'unambiguous', parserOpts: { plugins: ['jsx'] } })
  const found = new Set()
  traverse(ast, {
    ReferencedIdentifier (node) {
      const { name } = node.node
      if (!GLOBALS.has(name) && !node.scope.hasBinding(name, { noGlobals: true }) && (!isLibrary || runsOnLoad(node))) found.add(name)
    },
    'MemberExpression|OptionalMemberExpression' ({ node: { property, computed } }) {
      if (!computed && MISSING_METHODS.has(property.name)) found.add(`.${property.name}()`)
    }
  })
  return [...found]
}

// Takes a bundle's source map, and gives a line for each fault. Libraries made for React are trusted to suit Hermes.
function inspectBundle ({ sources, sourcesContent }) {
  return sources.flatMap((source, index) => {
    const file = path.relative(ROOT, source).replaceAll(path.sep, '/')
    const library = packageOf(file)
    if (!/\.[cm]?js$/.test(file)) return []
    if (isBarred(file)) return [`${file} is not for phones`]
    if (library && /react|^metro/.test(library)) return []
    return findMissingFeatures(sourcesContent[index], Boolean(library)).map(name => `${file} uses ${name}, which a phone lacks`)
  })
}

module.exports = { inspectBundle }
