/* eslint-env jest */
import path from 'path'
import { signal, useWavs } from '@test/support/signals'
import { openHost } from '../../../scripts/host'
import { CENTRES_HZ, EXTREME_SETTINGS, FLAT, centreErrorDb, levelDb } from '../../support/equaliser-response'
import { mountScene } from '../../../scripts/render/renderer'

const ZIGZAG = [12, -12, 7.5, -9, 4]

const wav = useWavs()
// Each note fits a tenth of a second a whole number of times.
const chord = signal(10, sec => CENTRES_HZ.reduce((sum, centreHz) => sum + 0.03 * Math.sin(2 * Math.PI * centreHz * sec), 0))
const chordFile = wav(chord)

let host
beforeAll(async () => { host = await openHost({ entry: path.join(__dirname, 'long-runs.driver.js') }) })
afterAll(() => host.close())

async function playStages (files, stages) {
  const { tracks: [track] } = await mountScene(host, { durationMs: 1, tracks: [{ files, repeat: true }] })
  return host.call('playStages', track, stages)
}

const hold = (seconds, setting) => ({ seconds, settings: [setting] })
const drag = seconds => ({ seconds, settings: [...EXTREME_SETTINGS, FLAT], intervalMs: 30 })
const errorDb = (setting, { left }) => centreErrorDb(setting, centreHz => levelDb(left, centreHz) - levelDb(chord.subarray(0, left.length), centreHz))

// `seconds` is a multiple of 20.
export function testLongRuns (seconds) {
  test('at zero no filter is made, and a bypass disconnects the ones that were', async () => {
    const [flat, shaped, bypassed] = await playStages([chordFile], [hold(1, FLAT), hold(1, ZIGZAG), hold(1, FLAT)])
    expect(flat.size.filters).toBe(0)
    expect(shaped.size.filters).toBe(7)
    // The spare filters keep their joins to each other, and their gate its keep-awake input.
    expect(bypassed.size.connections).toBe(flat.size.connections + shaped.size.filters + 1)
  })

  test(`after ${seconds} s of silence the response is the same`, async () => {
    const silence = new Array(seconds / 20).fill(wav(new Float32Array(20 * 44100)))
    const [before, during, after] = await playStages([chordFile, ...silence, chordFile], [hold(2, ZIGZAG), hold(seconds, ZIGZAG), hold(12, ZIGZAG)])
    expect(errorDb(ZIGZAG, before)).toBeLessThan(0.1)
    expect(Math.max(...during.left.map(Math.abs))).toBeLessThan(1e-20)
    expect(errorDb(ZIGZAG, after)).toBeLessThan(0.1)
  })

  test(`${seconds} s more of dragging leave the graph no bigger, and the last value wins`, async () => {
    const [, early, , late] = await playStages([chordFile], [drag(20), hold(1, ZIGZAG), drag(seconds), hold(1, ZIGZAG)])
    expect(late.size).toEqual(early.size)
    expect(errorDb(ZIGZAG, late)).toBeLessThan(0.1)
  })
}
