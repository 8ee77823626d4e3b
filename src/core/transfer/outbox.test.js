/* eslint-env jest */
import fc from 'fast-check'
import { SCENE_NAME_MAX_LENGTH } from '@core/scenes'
import { outboxPath } from '.'

test.each([
  ['雨 #1 100% 🌧', '雨 #1 100% 🌧'],
  ['../../media/x', 'media x'],
  ['.hidden.', 'hidden'],
  ['???', 'export']
])('a file made for %j is called %j', (title, name) => {
  expect(outboxPath('export', title, 'm4a')).toBe(`temp/export/${name}.m4a`)
})

test('any scene name gives one visible file in the outbox, which fits a file system and an address', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'./\\:*? \n\0', '\ud83c', '\udf27'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })
  )
  fc.assert(fc.property(fc.string({ unit, maxLength: SCENE_NAME_MAX_LENGTH }), title => {
    const name = outboxPath('export', title, 'm4a').slice('temp/export/'.length)
    expect(name).toMatch(/^[^./\\:*?\0\n][^/\\:*?\0\n]*\.m4a$/)
    expect(Buffer.byteLength(name)).toBeLessThan(256)
    expect(decodeURIComponent(encodeURIComponent(name))).toBe(name)
  }), { seed: 4, numRuns: 500 })
})
