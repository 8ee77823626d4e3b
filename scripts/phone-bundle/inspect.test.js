/* eslint-env jest */
const path = require('path')
const { inspectBundle } = require('./inspect')

const inspect = (file, code = '') => inspectBundle({ sources: [path.resolve(__dirname, '../..', file)], sourcesContent: [code] })

test.each([
  ['src/a.js', 'export const copy = value => structuredClone(value)', 'uses structuredClone'],
  ['src/a.js', 'export const sorted = list => list?.toSorted()', 'uses .toSorted()'],
  ['src/a.js', 'export const Title = () => <>{document.title}</>', 'uses document'],
  ['node_modules/parser/index.js', 'const decoder = new TextDecoder()', 'uses TextDecoder'],
  ['node_modules/react-native-web/dist/index.js', '', 'is not for phones'],
  ['src/platform/storage/files.js', '', 'is not for phones'],
  ['test/doubles/react-native-fs.js', '', 'is not for phones']
])('refuses %s: %s', (file, code, fault) => {
  expect(inspect(file, code)).toEqual([expect.stringContaining(`${file} ${fault}`)])
})

test.each([
  ['src/a.js', 'export const count = document => document.scenes.at(-1) ?? new Map()'],
  ['src/platform/storage/files.native.js', ''],
  ['node_modules/parser/index.js', 'const decoder = typeof TextDecoder === "undefined" ? null : new TextDecoder()'],
  ['node_modules/parser/index.js', 'export const fromStream = () => new ReadableStream()']
])('accepts %s: %s', (file, code) => {
  expect(inspect(file, code)).toEqual([])
})
