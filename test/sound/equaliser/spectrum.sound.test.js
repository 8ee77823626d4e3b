/* eslint-env jest */
import FFT from 'fft.js'
import path from 'path'
import { rmsDb } from '@test/support/measure'
import { useRenderer } from '@test/support/render'
import { RATE_HZ, noise, useWavs } from '@test/support/signals'
import { openHost } from '../../../scripts/host'
import { mountScene } from '../../../scripts/render/renderer'
import { CENTRES_HZ, FLAT, SPEECH_FILE, clickSlot, measureResponses } from '../../support/equaliser-response'

const COLUMNS_HZ = Array.from({ length: 61 }, (_, column) => 20 * 1000 ** (column / 60))
const MIDDLE = 2

const wav = useWavs()
const renderer = useRenderer()
let host
beforeAll(async () => { host = await openHost({ entry: path.join(__dirname, 'spectrum.driver.js') }) })
afterAll(() => host.close())

async function run (name, tracks, ...rest) {
  const scene = await mountScene(host, { durationMs: 1, tracks: tracks.map(track => ({ repeat: true, ...track })) })
  return host.call(name, scene.tracks, ...rest)
}

// Six seconds that loop without a join, exactly pink between the two frequencies.
function pinkNoise (lowHz, highHz, levelDb, seed = 1) {
  const fft = new FFT(2 ** 18)
  const [bins, wave] = [fft.createComplexArray(), fft.createComplexArray()]
  const phases = noise(fft.size / RATE_HZ, Math.PI, seed)
  for (let bin = Math.ceil(lowHz * fft.size / RATE_HZ); bin < highHz * fft.size / RATE_HZ; bin++) {
    bins[2 * bin] = Math.cos(phases[bin]) / Math.sqrt(bin)
    bins[2 * bin + 1] = Math.sin(phases[bin]) / Math.sqrt(bin)
  }
  fft.completeSpectrum(bins)
  fft.inverseTransform(wave, bins)
  const samples = Float32Array.from(fft.fromComplexArray(wave))
  const gain = 10 ** ((levelDb - rmsDb(samples)) / 20)
  return samples.map(sample => gain * sample)
}

const octaveOf = (band, levelDb) =>
  ({ files: [wav(pinkNoise(CENTRES_HZ[band] / Math.SQRT2, CENTRES_HZ[band] * Math.SQRT2, levelDb))] })

// A sentence, and then a pause with a little hiss in it.
const speech = pauseSec => ({ files: [SPEECH_FILE, wav(noise(pauseSec, 0.002))] })

const marksIn = looks => [...new Set(looks.map(({ covered }) => JSON.stringify(covered)))].map(text => JSON.parse(text))

test.each([0, 1, 2, 3])('noise in band %i over speech marks that band and no other', async band => {
  const [looks] = await run('analyse', [octaveOf(band, -18), speech(1)], [{ seconds: 5 }])
  expect(marksIn(looks)).toEqual([null, [band]])
})

test('hiss marks the top band over a sound that reaches that far, and nothing over a voice that does not', async () => {
  const marksOver = async other => marksIn((await run('analyse', [octaveOf(4, -18), other], [{ seconds: 4 }]))[0])
  expect(await marksOver({ files: [wav(pinkNoise(20, 20000, -20))] })).toEqual([null, [4]])
  expect(await marksOver(speech(1))).toEqual([null, []])
})

test('a cut that uncovers the voice clears the mark at once, as do the volume and distance of either track', async () => {
  const changes = [
    [{ own: { eq: FLAT.with(MIDDLE, -12) } }, []],
    [{ other: { distance: 5 } }, [MIDDLE]],
    [{ other: { eq: FLAT.with(MIDDLE, 12), volume: 2 } }, []],
    [{ own: { eq: FLAT, volume: 2 } }, [MIDDLE]],
    [{ own: { volume: 0 } }, []]
  ]
  const stages = [{ seconds: 6 }, ...changes.map(([change]) => ({ ...change, seconds: 0.5 }))]
  const [start, ...later] = await run('analyse', [octaveOf(MIDDLE, -26), speech(1)], stages)
  expect(start.at(-1).covered).toEqual([MIDDLE])
  expect(later.map(marksIn)).toEqual(changes.map(([, covered]) => [covered]))
})

test('the pauses of a voice are left out, so noise that is under it is never marked', async () => {
  const stages = [{ seconds: 22 }, { seconds: 0, own: { volume: 2 }, other: { volume: 0.7 } }]
  const [under, over] = await run('analyse', [octaveOf(MIDDLE, -34), speech(14)], stages)
  expect(marksIn(under)).toEqual([null, []])
  expect(marksIn(over)).toEqual([[MIDDLE]])
})

describe('pink noise', () => {
  const [lowHz, highHz, levelDb] = [8, 22000, -30]
  const columnDb = levelDb + 10 * Math.log10(Math.log(COLUMNS_HZ[1] / COLUMNS_HZ[0]) / Math.log(highHz / lowHz))
  const wide = { files: [wav(pinkNoise(lowHz, highHz, levelDb, 1), pinkNoise(lowHz, highHz, levelDb, 2))] }
  const mean = values => values.reduce((sum, value) => sum + value) / values.length

  test('after the equaliser follows the measured response within 1.5 dB', async () => {
    const settings = [[12, -12, 7.5, -9, 4], [0, -1.5, -12, -3, 0]]
    const responses = await measureResponses(renderer, wav(clickSlot()), settings)
    const stages = await run('analyse', [wide, wide], settings.map(eq => ({ seconds: 6, own: { eq } })))
    stages.forEach((looks, index) => {
      const errorsDb = looks.at(-1).afterDb.map((db, column) => db - columnDb - responses[index](COLUMNS_HZ[column]))
      expect(Math.max(...errorsDb.map(Math.abs))).toBeLessThan(1.5)
    })
  })

  test('that is wide stands at its full level in stereo mode, and 3 dB lower once folded to mono', async () => {
    const [looks] = await run('analyse', [wide, { ...wide, mode: 'spatial' }], [{ seconds: 6 }])
    expect(mean(looks.at(-1).beforeDb)).toBeCloseTo(columnDb, 0)
    expect(mean(looks.at(-1).otherDb)).toBeCloseTo(columnDb - 3, 0)
  })
})

test('meters that are closed leave nothing running', async () => {
  const [idle, ...later] = await run('watchAndClose', [octaveOf(MIDDLE, -20)], 2)
  const watched = { tapCount: 2, isRead: true, tickMs: 40 }
  expect(idle).toMatchObject({ tapCount: 0, isRead: false })
  expect(later).toEqual([watched, idle, watched, idle])
})
