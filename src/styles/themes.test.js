/* eslint-env jest */
import { THEMES } from './themes'

const GROUNDS = ['well', 'background', 'surface', 'raised', 'tint']

// Relative luminance and contrast, as WCAG 2 defines them.
function luminance (colour) {
  const [red, green, blue] = colour.match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(level => level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast (...colours) {
  const [lighter, darker] = colours.map(luminance).sort((a, b) => b - a)
  return (lighter + 0.05) / (darker + 0.05)
}

test('there are four themes, each with its own name, ground and accent', () => {
  expect(Object.keys(THEMES)).toEqual(['t1', 't2', 't3', 't4'])
  for (const key of ['name', 'background', 'accent']) {
    expect(new Set(Object.values(THEMES).map(theme => theme[key])).size).toBe(4)
  }
})

describe.each(Object.values(THEMES))('$name', theme => {
  const groundsBelow = (ratio, ink) => GROUNDS.filter(ground => contrast(theme[ink], theme[ground]) < ratio)

  test.each(['text', 'muted', 'accent', 'danger'])('%s reaches 4.5:1 on every ground', ink => {
    expect(groundsBelow(4.5, ink)).toEqual([])
  })

  test.each(['accent', 'danger'])('a label on %s reaches 4.5:1', fill => {
    expect(contrast(theme.onAccent, theme[fill])).toBeGreaterThanOrEqual(4.5)
  })

  test.each(['outline', 'rail'])("a control's %s reaches 3:1 on every ground", ink => {
    expect(groundsBelow(3, ink)).toEqual([])
  })
})
