/* eslint-env jest */
const notices = require('../../assets/notices.json')
const { dependencies } = require('../../package.json')

const textFor = name => notices.find(({ names }) => names.split(', ').includes(name))?.text ?? ''

test('every library that the app depends on has a whole licence text', () => {
  expect(Object.keys(dependencies).filter(name => textFor(name).length < 500)).toEqual([])
})

test.each([
  ['FFmpeg', /LESSER GENERAL PUBLIC LICENSE\s+Version 2\.1/],
  ['codec-parser', /LESSER GENERAL PUBLIC LICENSE\s+Version 3/],
  ['Roboto', /SIL OPEN FONT LICENSE/],
  ['Skia', /Google Inc[^<]*Redistribution and use/]
])('%s comes with its own licence', (name, words) => expect(textFor(name)).toMatch(words))
