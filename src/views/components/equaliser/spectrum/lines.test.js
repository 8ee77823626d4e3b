/* eslint-env jest */
import { NO_LINES, linesOf } from './lines'

const levels = (gainDb, cutDb = 0) => {
  const beforeDb = [-30, -20, -40].map(db => db + gainDb)
  return { beforeDb, afterDb: beforeDb.map(db => db - cutDb), peakDb: gainDb - 20 }
}

test('a quiet sound is drawn as tall as a loud one', () => {
  expect(linesOf(levels(-50))).toEqual(linesOf(levels(0)))
})

test('a cut lowers the line for after, and leaves the scale alone', () => {
  const [plain, cut] = [0, 12].map(cutDb => linesOf(levels(0, cutDb)))
  expect(cut.before).toEqual(plain.before)
  expect(cut.after).toEqual(plain.after.map(y => y + 24))
})

test('the largest boost stays in view, and two tracks at no volume draw nothing', () => {
  expect(Math.min(...linesOf(levels(0, -12)).after)).toBeGreaterThan(0)
  expect(linesOf(levels(-Infinity))).toBe(NO_LINES)
})
